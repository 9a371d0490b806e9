import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "./IconButton";
import { BAR_FONT_SCALE_LIMIT, Text } from "./Text";

interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** Shows the back arrow of a pushed screen. */
  onBack?: () => void;
  /** Shows the close button of a modal. */
  onClose?: () => void;
  /** Actions at the right end. */
  children?: ReactNode;
}

export function Header({ title, subtitle, onBack, onClose, children }: HeaderProps) {
  return (
    <View className="min-h-14 flex-row items-center gap-1 border-b border-divider px-4">
      {onBack && <IconButton icon="arrow-back" label="Back" className="-ml-2.5" onPress={onBack} />}
      {onClose && <IconButton icon="close" label="Close" className="-ml-2.5" onPress={onClose} />}
      <View className="flex-1 py-1">
        {title !== undefined && (
          <Text
            role="heading"
            variant="title"
            className={subtitle === undefined ? undefined : "text-lg leading-6"}
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          >
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
            {subtitle}
          </Text>
        )}
      </View>
      <View className="flex-row items-center">{children}</View>
    </View>
  );
}
