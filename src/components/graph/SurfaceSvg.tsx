import type { ReactNode } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

import { ORIGIN } from "@/lib/graph/geometry";
import type { Surface } from "@/lib/graph/surface";

import { getCenteredStyle } from "./canvasStyles";

/** Places an Svg in world space, scaled so that one unit is one screen point at its zoom. */
export function SurfaceSvg({ surface, children }: { surface: Surface; children: ReactNode }) {
  const { x, y, zoom } = surface.viewport;
  const { width, height } = surface.size;
  return (
    <View
      aria-hidden
      style={[
        getCenteredStyle(ORIGIN, width, height),
        // Layout would round `left` and `top` to pixels, and the zoom would magnify the error.
        { transform: [{ translateX: x }, { translateY: y }, { scale: 1 / zoom }] },
      ]}
    >
      <Svg testID="graph-surface" width={width} height={height} fill="none">
        {children}
      </Svg>
    </View>
  );
}
