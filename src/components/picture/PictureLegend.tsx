import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { useTheme } from "@/context/ThemeContext";
import {
  CAPTION_FONT,
  ENTRY_GAP,
  SECTION_GAP,
  SYMBOL_GAP,
  SYMBOL_SIZE,
} from "@/lib/picture/pictureLayout";
import type { LegendEntry } from "@/lib/picture/types";

import { FrameText } from "./FrameText";

const LINE_PATHS = {
  line: "M1.5 7H22.5",
  dashes: "M1.5 7h4m4.5 0h4m4.5 0h4",
  arrow: "M1.5 7H22m-5 -4.5l5 4.5l-5 4.5",
  slash: "M1.5 7H22.5",
};

function LegendSymbol({ entry: { symbol, color }, scale }: { entry: LegendEntry; scale: number }) {
  const { colors } = useTheme();
  const { width, height } = SYMBOL_SIZE;
  return (
    <Svg
      width={width * scale}
      height={height * scale}
      viewBox={`0 0 ${width} ${height}`}
      fill="none"
    >
      {symbol === "region" ? (
        <Rect
          x={1}
          y={1}
          width={22}
          height={12}
          rx={4}
          fill={color}
          fillOpacity={0.3}
          stroke={color}
        />
      ) : (
        <Path d={LINE_PATHS[symbol]} stroke={color} strokeWidth={2.25} strokeLinecap="round" />
      )}
      {symbol === "slash" && <Path d="M9 13L15 1" stroke={colors.textPrimary} strokeWidth={1.5} />}
    </Svg>
  );
}

export function PictureLegend({ rows, scale }: { rows: LegendEntry[][]; scale: number }) {
  const { colors } = useTheme();
  return (
    <View style={{ marginTop: SECTION_GAP * scale }}>
      <View
        className="bg-divider"
        style={{ height: scale, marginBottom: (SECTION_GAP - 1) * scale }}
      />
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} className="flex-row" style={{ gap: ENTRY_GAP * scale }}>
          {row.map((entry, index) => (
            <View key={index} className="flex-row items-center" style={{ gap: SYMBOL_GAP * scale }}>
              <LegendSymbol entry={entry} scale={scale} />
              <FrameText
                text={entry.label}
                font={CAPTION_FONT}
                scale={scale}
                style={{ color: colors.textLabel }}
              />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
