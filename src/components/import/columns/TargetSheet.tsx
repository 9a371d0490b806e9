import { View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Text } from "@/components/ui/Text";
import type { ColumnSummary } from "@/lib/import/table/listColumns";
import {
  ADDRESS_TARGETS,
  CONNECTION_DETAIL_TARGETS,
  ENDPOINT_TARGETS,
  RELATION_TARGETS,
  TARGET_LABELS,
  type ColumnTarget,
} from "@/lib/import/table/targets";

import { ChoiceSheet } from "./ChoiceSheet";

const SECTIONS: { title: string; targets: readonly ColumnTarget[] }[] = [
  {
    title: "The person",
    targets: ["name", "jobTitle", "workplace", "phone", "email", "group", "notes", "leaveOut"],
  },
  { title: "Someone they're connected to", targets: [...RELATION_TARGETS, "relation"] },
  { title: "Part of the name", targets: ["firstName", "middleName", "lastName", "nickname"] },
  { title: "Part of the address", targets: ADDRESS_TARGETS },
  { title: "A list of connections", targets: [...ENDPOINT_TARGETS, ...CONNECTION_DETAIL_TARGETS] },
  { title: "Other", targets: ["id", "me", "groupColor", "nextHeading"] },
];

interface TargetSheetProps {
  column: ColumnSummary;
  selectedTarget: ColumnTarget;
  onSelect: (target: ColumnTarget) => void;
  onDismiss: () => void;
}

export function TargetSheet({ column, selectedTarget, onSelect, onDismiss }: TargetSheetProps) {
  return (
    <ChoiceSheet
      title={`“${column.title}” becomes`}
      subtitle={column.samples}
      onDismiss={onDismiss}
    >
      <View className="gap-3 px-4 py-3">
        {SECTIONS.map(({ title, targets }) => (
          <View key={title}>
            <Text variant="label">{title}</Text>
            <View className="flex-row flex-wrap gap-x-2">
              {targets.map((target) => (
                <Chip
                  key={target}
                  role="radio"
                  label={TARGET_LABELS[target]}
                  isSelected={target === selectedTarget}
                  onPress={() => onSelect(target)}
                />
              ))}
            </View>
          </View>
        ))}
      </View>
    </ChoiceSheet>
  );
}
