import { View } from "react-native";
import Svg, { Line, Polyline } from "react-native-svg";

import { useTheme } from "@/context/ThemeContext";
import { EDGE_WIDTH, WEAK_EDGE_DASH_LENGTH } from "@/lib/graph/metrics";
import { getVisibleColor } from "@/lib/theme/visibleColor";
import type { Strength } from "@/types/entities";

import { ConnectionLabel } from "./ConnectionLabel";

const ARROWHEAD_SIZE = 14;
const ARROWHEAD_POINTS = { left: "12,1 2,7 12,13", right: "2,1 12,7 2,13" };

interface ConnectionLineProps {
  color: string;
  strength: Strength;
  label?: string;
  /** The end that has an arrowhead: the child's or the direct report's. */
  arrowSide?: "left" | "right";
}

/** A horizontal sample of a connection, as the canvas draws it. It fills the rest of its row. */
export function ConnectionLine(props: ConnectionLineProps) {
  const { strength, label, arrowSide } = props;
  const color = getVisibleColor(props.color, useTheme().colorScheme);
  return (
    <View aria-hidden className="flex-1 flex-row items-center justify-center self-stretch">
      <View className="absolute inset-0 justify-center">
        <Svg width="100%" height={EDGE_WIDTH}>
          <Line
            // On iOS, a mounted element keeps its dashes when strokeDasharray becomes undefined.
            key={strength}
            x1={0}
            x2="100%"
            y1={EDGE_WIDTH / 2}
            y2={EDGE_WIDTH / 2}
            stroke={color}
            strokeWidth={EDGE_WIDTH}
            strokeDasharray={strength === "weak" ? WEAK_EDGE_DASH_LENGTH : undefined}
          />
        </Svg>
      </View>
      {arrowSide && (
        <View className="absolute inset-y-0 justify-center" style={{ [arrowSide]: -EDGE_WIDTH }}>
          <Svg width={ARROWHEAD_SIZE} height={ARROWHEAD_SIZE}>
            <Polyline
              testID={`arrowhead-${arrowSide}`}
              points={ARROWHEAD_POINTS[arrowSide]}
              fill="none"
              stroke={color}
              strokeWidth={EDGE_WIDTH}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      )}
      {label ? <ConnectionLabel label={label} color={color} /> : null}
    </View>
  );
}
