import { View } from "react-native";
import Svg, { Line } from "react-native-svg";

import { EDGE_WIDTH, WEAK_EDGE_DASH_LENGTH } from "@/lib/graph/metrics";
import type { Strength } from "@/types/entities";

import { ConnectionLabel } from "./ConnectionLabel";

interface ConnectionLineProps {
  color: string;
  strength: Strength;
  label?: string;
}

/** A horizontal sample of a connection, as the canvas draws it. It fills the rest of its row. */
export function ConnectionLine({ color, strength, label }: ConnectionLineProps) {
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
      {label ? <ConnectionLabel label={label} color={color} /> : null}
    </View>
  );
}
