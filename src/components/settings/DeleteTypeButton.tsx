import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { useDeleteConfirmation } from "@/hooks/useDeleteConfirmation";
import { useAppSelector } from "@/hooks/useStore";
import { selectTypeUsageCount } from "@/redux/selectors/relationshipTypeSelectors";
import type { RelationshipType } from "@/types/entities";
import { formatConnectionCount } from "@/utils/counts";

interface DeleteTypeButtonProps {
  type: RelationshipType;
  onDelete: () => void;
}

export function DeleteTypeButton({ type, onDelete }: DeleteTypeButtonProps) {
  const confirmDeletion = useDeleteConfirmation();
  const usageCount = useAppSelector((state) => selectTypeUsageCount(state, type.id));
  const effectText =
    usageCount === 0
      ? "No connections use this type."
      : `Its ${formatConnectionCount(usageCount)} would become Acquaintance.`;

  async function requestDeletion() {
    const isConfirmed = await confirmDeletion(`Delete “${type.name}”?`, effectText);
    if (isConfirmed) onDelete();
  }

  return (
    <View className="mt-3 gap-2">
      <Button label="Delete type" icon="delete" variant="destructive" onPress={requestDeletion} />
      <Text variant="caption" className="text-center">
        {effectText}
      </Text>
    </View>
  );
}
