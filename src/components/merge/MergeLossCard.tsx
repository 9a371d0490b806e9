import { Card } from "@/components/ui/Card";
import { CardRow } from "@/components/ui/CardRow";
import { Icon } from "@/components/ui/Icon";
import type { MergePlan } from "@/lib/merge/planMerge";
import { PERSON_FIELDS } from "@/lib/model/personFields";
import { formatConnectionCount, formatCount, formatNumber } from "@/utils/counts";
import { isWithinGraphemeLimit } from "@/utils/graphemes";

function formatDroppedCounts({ droppedPhotoPaths, droppedConnections }: MergePlan): string[] {
  const droppedCountTexts: string[] = [];
  if (droppedPhotoPaths.length > 0) {
    droppedCountTexts.push(formatCount(droppedPhotoPaths.length, "photo"));
  }
  if (droppedConnections.length > 0) {
    droppedCountTexts.push(formatConnectionCount(droppedConnections.length));
  }
  return droppedCountTexts;
}

/** Summarises what `plan` drops, and warns when the combined notes exceed their limit. */
export function MergeLossCard({ plan }: { plan: MergePlan }) {
  const droppedCountTexts = formatDroppedCounts(plan);
  const maxNotesLength = PERSON_FIELDS.notes.maxLength;
  const areNotesTooLong = !isWithinGraphemeLimit(plan.draft.notes ?? "", maxNotesLength);
  const warningIcon = <Icon name="error-outline" color="danger" />;

  return (
    <Card>
      {droppedCountTexts.length === 0 && !areNotesTooLong && (
        <CardRow
          leading={<Icon name="check-circle" color="success" />}
          title="Nothing is lost"
          subtitle="Details that differ go into the notes."
        />
      )}
      {droppedCountTexts.length > 0 && (
        <CardRow
          leading={warningIcon}
          title={`${droppedCountTexts.join(" and ")} can't be kept`}
          subtitle="See which below. Details that differ go into the notes."
        />
      )}
      {areNotesTooLong && (
        <CardRow
          leading={warningIcon}
          title="The notes are too long"
          subtitle={`Shorten them to ${formatNumber(maxNotesLength)} characters in the next step.`}
        />
      )}
    </Card>
  );
}
