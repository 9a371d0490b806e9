import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { abbreviateText } from "@/utils/graphemes";

import { DetailRow } from "./DetailRow";

const EXCERPT_LENGTH = 400;

/** Notes above EXCERPT_LENGTH start collapsed, to limit the scroll distance to the connections. */
export function NotesRow({ notes }: { notes: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const excerpt = abbreviateText(notes, EXCERPT_LENGTH);

  if (isExpanded || excerpt === notes) return <DetailRow label="Notes" value={notes} />;
  return (
    <DetailRow label="Notes" value={excerpt}>
      <Button
        label="Show all notes"
        variant="link"
        size="small"
        onPress={() => setIsExpanded(true)}
      />
    </DetailRow>
  );
}
