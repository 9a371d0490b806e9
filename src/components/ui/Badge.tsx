import { View } from "react-native";

import { ColorDot } from "./ColorDot";
import { CONTROL_FONT_SCALE_LIMIT, Text } from "./Text";

export function Badge({ label, dotColor }: { label: string; dotColor?: string }) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5 rounded-full border border-border px-2 py-0.5">
      {dotColor !== undefined && <ColorDot color={dotColor} size={8} />}
      <Text
        variant="caption"
        className="shrink"
        numberOfLines={1}
        maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}
      >
        {label}
      </Text>
    </View>
  );
}
