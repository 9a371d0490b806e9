import { CardRow } from "@/components/ui/CardRow";
import { ColorDot } from "@/components/ui/ColorDot";
import { Text } from "@/components/ui/Text";
import { useAppSelector } from "@/hooks/useStore";
import { selectTypeUsageCount } from "@/redux/selectors/relationshipTypeSelectors";
import type { RelationshipType } from "@/types/entities";
import { formatConnectionCount, formatNumber } from "@/utils/counts";

interface RelationshipTypeRowProps {
  type: RelationshipType;
  onPress: () => void;
}

export function RelationshipTypeRow({ type, onPress }: RelationshipTypeRowProps) {
  const usageCount = useAppSelector((state) => selectTypeUsageCount(state, type.id));
  return (
    <CardRow
      leading={<ColorDot color={type.colorHex} size={16} />}
      title={type.name}
      trailing={<Text variant="secondary">{formatNumber(usageCount)}</Text>}
      accessibilityLabel={`${type.name}, ${formatConnectionCount(usageCount)}`}
      onPress={onPress}
    />
  );
}
