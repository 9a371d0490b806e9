import { Button } from "@/components/ui/Button";
import type { ImportPlan } from "@/lib/import/types";
import { formatCount } from "@/utils/counts";

import { ListNotice } from "./ListNotice";

interface PlanNoticesProps {
  plan: ImportPlan;
  selectedIds: ReadonlySet<string>;
  onReview: () => void;
}

export function PlanNotices({ plan, selectedIds, onReview }: PlanNoticesProps) {
  const hasExistingEndpoint = plan.connections.some(({ endpoints }) =>
    endpoints.some(({ id }) => !selectedIds.has(id)),
  );
  return (
    <>
      {hasExistingEndpoint && (
        <ListNotice
          icon="link"
          message="Leave a duplicate unticked to connect the person you already have."
        />
      )}
      {plan.warnings.length > 0 && (
        <ListNotice
          icon="info-outline"
          message={`${formatCount(plan.warnings.length, "thing")} to check`}
        >
          <Button label="Review" variant="link" size="small" onPress={onReview} />
        </ListNotice>
      )}
    </>
  );
}
