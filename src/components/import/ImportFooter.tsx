import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { formatImportSize } from "@/lib/import/formatImportSize";
import type { ImportPlan } from "@/lib/import/types";
import { formatCount } from "@/utils/counts";

interface ImportFooterProps {
  plan: ImportPlan;
  onReview: () => void;
  onImport: () => void;
}

/** The warning count changes with the selection. Above the list, it would shift the rows. */
export function ImportFooter({
  plan: { people, connections, warnings },
  onReview,
  onImport,
}: ImportFooterProps) {
  const isEmpty = people.length === 0 && connections.length === 0;
  return (
    <View>
      {warnings.length > 0 && (
        <Button
          label={`Review ${formatCount(warnings.length, "warning")}`}
          icon="info-outline"
          variant="link"
          size="small"
          className="-mt-3"
          onPress={onReview}
        />
      )}
      <Button
        label={isEmpty ? "Import" : `Import ${formatImportSize(people.length, connections.length)}`}
        isDisabled={isEmpty}
        onPress={onImport}
      />
    </View>
  );
}
