import { StyleSheet, Text, View } from "react-native";

import { useTheme } from "@/context/ThemeContext";
import { LABEL_METRICS } from "@/lib/graph/metrics";

/** The pill on the midpoint of a connection's line. */
export function ConnectionLabel({ label, color }: { label: string; color: string }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { borderColor: color, backgroundColor: colors.background }]}>
      <Text
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.text, { color: colors.textPrimary }]}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    height: LABEL_METRICS.height,
    maxWidth: LABEL_METRICS.maxWidth,
    paddingHorizontal: LABEL_METRICS.paddingX,
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: LABEL_METRICS.height / 2,
  },
  text: { fontSize: LABEL_METRICS.fontSize, fontWeight: "500" },
});
