import { Card } from "@/components/ui/Card";
import { CardRow } from "@/components/ui/CardRow";
import { Icon } from "@/components/ui/Icon";
import type { MergePlan } from "@/lib/merge/planMerge";
import { formatConnectionCount, formatCount } from "@/utils/counts";

/** Says, before any scrolling, whether the merge drops something. */
export function MergeLossCard({ plan }: { plan: MergePlan }) {
  const photoCount = plan.droppedPhotoPaths.length;
  const connectionCount = plan.droppedConnections.length;
  const losses: string[] = [];
  if (photoCount > 0) losses.push(formatCount(photoCount, "photo"));
  if (connectionCount > 0) losses.push(formatConnectionCount(connectionCount));

  return (
    <Card>
      {losses.length === 0 ? (
        <CardRow
          leading={<Icon name="check-circle" color="success" />}
          title="Nothing is lost"
          subtitle="Details that differ go into the notes."
        />
      ) : (
        <CardRow
          leading={<Icon name="error-outline" color="danger" />}
          title={`${losses.join(" and ")} can't be kept`}
          subtitle="See which below. Details that differ go into the notes."
        />
      )}
    </Card>
  );
}
