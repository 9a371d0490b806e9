import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";

interface SectionHeaderProps {
  title: string;
  /** An action at the right end. */
  children?: ReactNode;
}

export function SectionHeader({ title, children }: SectionHeaderProps) {
  return (
    <View className="min-h-11 flex-row items-center justify-between gap-3">
      <Text role="heading" variant="section" className="shrink">
        {title}
      </Text>
      {children}
    </View>
  );
}
