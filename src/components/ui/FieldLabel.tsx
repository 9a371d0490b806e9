import { View } from "react-native";

import { Text } from "./Text";

interface FieldLabelProps {
  label: string;
  counter?: { count: number; limit: number };
}

export function FieldLabel({ label, counter }: FieldLabelProps) {
  return (
    <View className="flex-row items-center justify-between gap-3">
      <Text variant="label" className="shrink">
        {label}
      </Text>
      {counter && (
        <Text variant="caption" className={counter.count > counter.limit ? "text-danger" : ""}>
          {counter.count}/{counter.limit}
        </Text>
      )}
    </View>
  );
}
