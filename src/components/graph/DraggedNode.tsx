import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import { useTheme } from "@/context/ThemeContext";
import { getTextScale } from "@/lib/graph/detailLevel";
import { ORIGIN } from "@/lib/graph/geometry";
import { NAME_GAP, NAME_METRICS, NODE_DIAMETER, RING_DIAMETER } from "@/lib/graph/metrics";
import { getFullName } from "@/lib/graph/names";
import { layOutText } from "@/lib/graph/textLayout";
import type { Person } from "@/types/entities";
import type { Point } from "@/types/geometry";

import { NodeFigure } from "./NodeFigure";
import { getCenteredStyle } from "./canvasStyles";

/** A smaller node would be hidden under the finger. */
const MIN_SCREEN_SCALE = 0.8;

interface DraggedNodeProps {
  person: Person;
  /** In world space. */
  position: SharedValue<Point>;
  zoom: number;
}

export function DraggedNode({ person, position, zoom }: DraggedNodeProps) {
  const { colors } = useTheme();
  const scale = Math.max(zoom, MIN_SCREEN_SCALE);
  const textScale = getTextScale(scale);
  const { text, height } = layOutText(getFullName(person), NAME_METRICS);
  const nameOffset = { x: 0, y: (RING_DIAMETER / 2) * scale + (NAME_GAP + height / 2) * textScale };
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = position.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: 1 / zoom }] };
  });

  return (
    <Animated.View
      aria-hidden
      style={[getCenteredStyle(ORIGIN, NODE_DIAMETER * scale), positionStyle]}
    >
      <NodeFigure
        person={person}
        isSelected
        isDimmed={false}
        backdropColor={colors.background}
        diameter={NODE_DIAMETER * scale}
        name={{ text, offset: nameOffset, scale: textScale }}
      />
    </Animated.View>
  );
}
