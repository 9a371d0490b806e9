import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { joinLabelParts } from "@/utils/accessibilityLabel";

import { Icon } from "./Icon";
import { Text } from "./Text";

interface CardRowProps {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  /** Truncates the title and the subtitle, for rows that show the user's own text. */
  maxLineCount?: number;
  trailing?: ReactNode;
  /** Makes the whole row a button, with a chevron. */
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function CardRow({
  leading,
  title,
  subtitle,
  maxLineCount,
  trailing,
  onPress,
  accessibilityLabel = joinLabelParts(title, subtitle),
}: CardRowProps) {
  const content = (
    <View className="min-h-12 flex-row items-center gap-3 px-4 py-2.5">
      {leading}
      <View className="flex-1">
        <Text variant="row" numberOfLines={maxLineCount}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="secondary" numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {onPress && <Icon name="chevron-right" size={20} color="textSecondary" />}
    </View>
  );
  if (!onPress) return content;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      className="active:bg-inputBackground"
      onPress={() => onPress()}
    >
      {content}
    </Pressable>
  );
}
