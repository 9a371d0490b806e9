import { View } from "react-native";
import Svg, { Line } from "react-native-svg";

import { IconDisc } from "@/components/ui/IconDisc";
import { BUILT_IN_TYPES } from "@/lib/model/defaults";

const [personal, professional, family, romantic] = BUILT_IN_TYPES;

const SIZE = { width: 172, height: 128 };
const HUB = { x: 86, y: 64, diameter: 60 };
const NEIGHBORS = [
  { x: 20, y: 26, diameter: 40, color: personal.colorHex },
  { x: 152, y: 20, diameter: 40, color: professional.colorHex },
  { x: 30, y: 108, diameter: 40, color: romantic.colorHex },
  { x: 142, y: 108, diameter: 40, color: family.colorHex, dashPattern: [4, 4] },
];

/** The drawing of the empty Networks and Graph screens. */
export function NetworkIllustration() {
  return (
    <View aria-hidden style={SIZE}>
      <Svg {...SIZE}>
        {NEIGHBORS.map(({ x, y, color, dashPattern }) => (
          <Line
            key={color}
            x1={HUB.x}
            y1={HUB.y}
            x2={x}
            y2={y}
            stroke={color}
            strokeWidth={2}
            strokeDasharray={dashPattern}
          />
        ))}
      </Svg>
      {[HUB, ...NEIGHBORS].map(({ x, y, diameter }) => (
        <View
          key={x}
          className="absolute"
          style={{ left: x - diameter / 2, top: y - diameter / 2 }}
        >
          <IconDisc icon="person" size={diameter} color="textSecondary" />
        </View>
      ))}
    </View>
  );
}
