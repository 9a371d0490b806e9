import { View } from "react-native";

import { useTheme } from "@/context/ThemeContext";
import { getVisibleColor } from "@/lib/theme/visibleColor";

export function ColorDot({ color, size = 10 }: { color: string; size?: number }) {
  const backgroundColor = getVisibleColor(color, useTheme().colorScheme);
  return <View className="rounded-full" style={{ width: size, height: size, backgroundColor }} />;
}
