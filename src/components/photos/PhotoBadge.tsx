import { View } from "react-native";

import { BAR_FONT_SCALE_LIMIT, Text } from "@/components/ui/Text";
import { mergeClassNames } from "@/utils/classNames";

/** A caption that stays readable over any photo. */
export function PhotoBadge({ label, className }: { label: string; className?: string }) {
  return (
    <View className={mergeClassNames("rounded-full bg-scrim px-2 py-1", className)}>
      <Text
        variant="caption"
        className="font-medium text-onFill"
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
      >
        {label}
      </Text>
    </View>
  );
}
