import { memo } from "react";
import type { DerivedValue } from "react-native-reanimated";

import { useTheme } from "@/context/ThemeContext";
import { GROUP_NAME_METRICS } from "@/lib/graph/metrics";
import { mixColors } from "@/lib/theme/visibleColor";
import type { Group } from "@/types/entities";
import type { Point, Size } from "@/types/geometry";

import { CanvasText } from "./CanvasText";
import { FixedSizeView } from "./FixedSizeView";
import { getCanvasButtonProps } from "./canvasButton";
import { getCenteredStyle } from "./canvasStyles";

const BACKING_TINT = 0.36;

/** The centre is in world space, and the size in screen points. */
interface RegionNameProps extends Point, Size {
  group: Group;
  text: string;
  color: string;
  counterScale: DerivedValue<number>;
  onActivate: (groupId: string) => void;
}

/** The name of a group. It is a tinted rectangle, so that it is not taken for a label's pill. */
export const RegionName = memo(function RegionName(props: RegionNameProps) {
  const { x, y, width, height, group, text, color, counterScale, onActivate } = props;
  const { colors } = useTheme();
  return (
    <FixedSizeView
      {...getCanvasButtonProps(`${group.name} group`, () => onActivate(group.id))}
      counterScale={counterScale}
      style={getCenteredStyle({ x, y }, width, height)}
    >
      <CanvasText
        text={text}
        center={{ x: width / 2, y: height / 2 }}
        metrics={GROUP_NAME_METRICS}
        scale={1}
        style={{
          color: colors.textPrimary,
          backgroundColor: mixColors(colors.background, color, BACKING_TINT),
          fontWeight: "600",
          borderRadius: 5,
        }}
      />
    </FixedSizeView>
  );
});
