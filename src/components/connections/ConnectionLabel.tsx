import { Text, View } from "react-native";

import { useTheme } from "@/context/ThemeContext";
import { LABEL_METRICS } from "@/lib/graph/metrics";

interface ConnectionLabelProps {
  label: string;
  color: string;
}

/** The pill on a sample of a connection's line. */
export function ConnectionLabel({ label, color }: ConnectionLabelProps) {
  const { colors } = useTheme();
  const { fontSize, lineHeight, maxLineWidth, paddingX, paddingY } = LABEL_METRICS;
  const height = lineHeight + 2 * paddingY;
  return (
    <View
      style={{
        flexShrink: 1,
        height,
        maxWidth: maxLineWidth + 2 * paddingX,
        paddingHorizontal: paddingX,
        justifyContent: "center",
        borderWidth: 1,
        borderRadius: height / 2,
        borderColor: color,
        backgroundColor: colors.background,
      }}
    >
      <Text
        numberOfLines={1}
        allowFontScaling={false}
        style={{ fontSize, fontWeight: "500", color: colors.textPrimary }}
      >
        {label}
      </Text>
    </View>
  );
}
