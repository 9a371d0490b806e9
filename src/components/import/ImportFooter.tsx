import { useMemo, type ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { countChanges, describeChanges } from "@/lib/import/importCounts";
import type { ImportPlan } from "@/lib/import/types";
import { formatCount } from "@/utils/counts";

interface ImportFooterProps {
  plan: ImportPlan;
  verb: string;
  /** The row above the button. */
  structureRow: ReactNode;
  onReview: () => void;
  onImport: () => void;
}

/** The counts change with the selection. Above the list, they would shift the rows. */
export function ImportFooter({ plan, verb, structureRow, onReview, onImport }: ImportFooterProps) {
  const actionLabel = useMemo(
    () => describeChanges(countChanges(plan), verb, "Update"),
    [plan, verb],
  );
  return (
    <View>
      {structureRow ? (
        <View className="-mx-4 -mt-3 mb-3 border-b border-divider px-4 py-2">{structureRow}</View>
      ) : null}
      {plan.warnings.length > 0 && (
        <Button
          label={`Review ${formatCount(plan.warnings.length, "warning")}`}
          icon="info-outline"
          variant="link"
          size="small"
          className="-mt-3"
          onPress={onReview}
        />
      )}
      <Button label={actionLabel || verb} isDisabled={actionLabel === ""} onPress={onImport} />
    </View>
  );
}
