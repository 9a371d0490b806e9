import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";

interface DetailRowProps {
  label: string;
  value: string;
  /** Actions beside the value, or under it when both do not fit. */
  children?: ReactNode;
}

export function DetailRow({ label, value, children }: DetailRowProps) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 px-4 py-2.5">
      <View className="max-w-full grow">
        <Text variant="caption">{label}</Text>
        <Text selectable>{value}</Text>
      </View>
      {children}
    </View>
  );
}
