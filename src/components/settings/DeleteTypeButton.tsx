import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/context/ServicesContext";
import { useAppSelector } from "@/hooks/useStore";
import { selectTypeUsageCount } from "@/redux/selectors/relationshipTypeSelectors";
import type { RelationshipType } from "@/types/entities";
import { formatConnectionCount } from "@/utils/counts";

interface DeleteTypeButtonProps {
  type: RelationshipType;
  onConfirmed: () => void;
}

export function DeleteTypeButton({ type, onConfirmed }: DeleteTypeButtonProps) {
  const { dialogs } = useServices();
  const usageCount = useAppSelector((state) => selectTypeUsageCount(state, type.id));
  const consequence =
    usageCount === 0
      ? "No connections use this type."
      : `Its ${formatConnectionCount(usageCount)} would become Acquaintance.`;

  async function confirmDeletion() {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Delete “${type.name}”?`,
      message: consequence,
      confirmLabel: "Delete",
      cancelLabel: "Cancel",
    });
    if (isConfirmed) onConfirmed();
  }

  return (
    <View className="mt-3 gap-2">
      <Button label="Delete type" icon="delete" variant="destructive" onPress={confirmDeletion} />
      <Text variant="caption" className="text-center">
        {consequence}
      </Text>
    </View>
  );
}
