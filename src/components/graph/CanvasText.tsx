import { StyleSheet, Text, View, type TextStyle } from "react-native";

import type { TextMetrics } from "@/lib/graph/metrics";
import type { Point } from "@/types/geometry";

import { getCenteredStyle } from "./canvasStyles";

interface CanvasTextProps {
  /** With its line breaks. */
  text: string;
  /** In the parent's layout points. */
  center: Point;
  metrics: TextMetrics;
  /** Layout points per point of `metrics`. */
  scale: number;
  borderColor?: string;
  style: TextStyle;
}

/** Text on a rounded backing. A screen reader gets the label of the control that it belongs to. */
export function CanvasText({ text, center, metrics, scale, borderColor, style }: CanvasTextProps) {
  const { fontSize, lineHeight, paddingX, paddingY, maxLineWidth, maxLineCount } = metrics;
  const borderWidth = borderColor === undefined ? 0 : scale;
  const sizeStyle = {
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    paddingHorizontal: paddingX * scale - borderWidth,
    paddingVertical: paddingY * scale - borderWidth,
    borderWidth,
    borderColor,
    borderRadius: (lineHeight / 2 + paddingY) * scale,
  };
  // The box is larger than any text, so that a line wider than its estimate does not wrap again.
  const boxStyle = getCenteredStyle(
    center,
    2 * maxLineWidth * scale,
    (maxLineCount + 1) * lineHeight * scale,
  );

  return (
    <View cssInterop={false} aria-hidden style={boxStyle}>
      <Text cssInterop={false} allowFontScaling={false} style={[styles.text, sizeStyle, style]}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { fontWeight: "500", textAlign: "center", overflow: "hidden" },
});
