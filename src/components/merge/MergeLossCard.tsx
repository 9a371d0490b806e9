import { Card } from "@/components/ui/Card";
import { CardRow } from "@/components/ui/CardRow";
import { Icon } from "@/components/ui/Icon";
import type { MergePlan } from "@/lib/merge/planMerge";
import { MAX_PHOTO_COUNT } from "@/lib/model/limits";
import { PERSON_FIELDS } from "@/lib/model/personFields";
import { formatConnectionCount, formatCount, formatNumber } from "@/utils/counts";
import { isWithinGraphemeLimit } from "@/utils/graphemes";

function listWarnings({ draft, droppedConnections, cyclicConnections }: MergePlan) {
  const maxNotesLength = PERSON_FIELDS.notes.maxLength;
  return [
    droppedConnections.length > 0 && {
      title: `${formatConnectionCount(droppedConnections.length)} can't be kept`,
      subtitle: "See which below.",
    },
    cyclicConnections.length > 0 && {
      title: `${formatCount(cyclicConnections.length, "role")} can't be kept`,
      subtitle: "See which below.",
    },
    draft.photoUris.length > MAX_PHOTO_COUNT && {
      title: `Together they have ${draft.photoUris.length} photos`,
      subtitle: `Choose the ${MAX_PHOTO_COUNT} to keep in the next step.`,
    },
    !isWithinGraphemeLimit(draft.notes ?? "", maxNotesLength) && {
      title: "The notes are too long",
      subtitle: `Shorten them to ${formatNumber(maxNotesLength)} characters in the next step.`,
    },
  ].filter((warning) => warning !== false);
}

/** Summarises what `plan` drops, and what exceeds its limit. */
export function MergeLossCard({ plan }: { plan: MergePlan }) {
  const warnings = listWarnings(plan);
  return (
    <Card>
      {warnings.length === 0 && (
        <CardRow
          leading={<Icon name="check-circle" color="success" />}
          title="Nothing is lost"
          subtitle="Details that differ go into the notes."
        />
      )}
      {warnings.map((warning) => (
        <CardRow
          key={warning.title}
          leading={<Icon name="error-outline" color="danger" />}
          {...warning}
        />
      ))}
    </Card>
  );
}
