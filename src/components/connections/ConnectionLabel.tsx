import { Text, View } from "react-native";

import { useTheme } from "@/context/ThemeContext";
import { LABEL_METRICS } from "@/lib/graph/metrics";

interface ConnectionLabelProps {
  label: string;
  color: string;
  /** Multiplies every length. */
  scale?: number;
}

/** The pill on the midpoint of a connection's line. */
export function ConnectionLabel({ label, color, scale = 1 }: ConnectionLabelProps) {
  const { colors } = useTheme();
  const { fontSize, height, maxWidth, paddingX } = LABEL_METRICS;
  return (
    <View
      style={{
        flexShrink: 1,
        height: height * scale,
        maxWidth: maxWidth * scale,
        paddingHorizontal: paddingX * scale,
        justifyContent: "center",
        borderWidth: scale,
        borderRadius: (height * scale) / 2,
        borderColor: color,
        backgroundColor: colors.background,
      }}
    >
      <Text
        numberOfLines={1}
        allowFontScaling={false}
        style={{ fontSize: fontSize * scale, fontWeight: "500", color: colors.textPrimary }}
      >
        {label}
      </Text>
    </View>
  );
}
