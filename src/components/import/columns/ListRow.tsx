import type { ComponentProps, ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { useRowLineCount } from "@/hooks/useRowLineCount";

interface ListRowProps extends Pick<
  ComponentProps<typeof Pressable>,
  "role" | "aria-label" | "aria-checked"
> {
  title: string;
  subtitle?: string;
  onPress: () => void;
  /** Shown at the right end. */
  children: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  onPress,
  children,
  ...accessibilityProps
}: ListRowProps) {
  const lineCount = useRowLineCount();
  return (
    <Pressable
      {...accessibilityProps}
      className="min-h-12 flex-row items-center gap-3 border-b border-divider px-4 py-2 active:bg-inputBackground"
      onPress={() => onPress()}
    >
      <View className="flex-1">
        <Text variant="row" numberOfLines={lineCount}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="secondary" numberOfLines={lineCount}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </Pressable>
  );
}
