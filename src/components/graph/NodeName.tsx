import { StyleSheet, Text, View } from "react-native";

import { useTheme } from "@/context/ThemeContext";
import type { NameMetrics } from "@/lib/graph/metrics";

interface NodeNameProps {
  name: string;
  /** In layout points, like `metrics`. */
  avatarDiameter: number;
  metrics: NameMetrics;
}

/** The name below an avatar. Its background hides the edges that pass behind it. */
export function NodeName({ name, avatarDiameter, metrics }: NodeNameProps) {
  const { colors } = useTheme();
  const textStyle = {
    color: colors.textPrimary,
    backgroundColor: colors.background,
    fontSize: metrics.fontSize,
    lineHeight: metrics.height,
    paddingHorizontal: metrics.paddingX,
    borderRadius: metrics.height / 3,
  };

  return (
    <View style={[styles.row, { top: avatarDiameter + metrics.gap, width: metrics.maxWidth }]}>
      <Text numberOfLines={1} allowFontScaling={false} style={[styles.text, textStyle]}>
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: "absolute", alignItems: "center" },
  text: { fontWeight: "500", overflow: "hidden" },
});
