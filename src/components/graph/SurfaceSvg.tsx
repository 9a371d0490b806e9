import type { ReactNode } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

import { ORIGIN } from "@/lib/graph/geometry";
import type { Surface } from "@/lib/graph/surface";

import { getCenteredStyle } from "./canvasStyles";

interface SurfaceSvgProps {
  surface: Surface;
  /** Lays the Svg out at this fraction of its size, which shrinks its bitmap, and enlarges it. */
  resolution?: number;
  testID?: string;
  children: ReactNode;
}

/** Places an Svg in world space, scaled so that one unit is one screen point at its zoom. */
export function SurfaceSvg(props: SurfaceSvgProps) {
  const { surface, resolution = 1, testID = "graph-surface", children } = props;
  const { x, y, zoom } = surface.viewport;
  // Svg truncates a fractional size.
  const width = Math.ceil(surface.size.width * resolution);
  const height = Math.ceil(surface.size.height * resolution);
  const viewBoxWidth = width / resolution;
  const viewBoxHeight = height / resolution;
  const viewBoxX = (surface.size.width - viewBoxWidth) / 2;
  const viewBoxY = (surface.size.height - viewBoxHeight) / 2;
  return (
    <View
      cssInterop={false}
      aria-hidden
      style={[
        getCenteredStyle(ORIGIN, width, height),
        // Layout would round `left` and `top` to pixels, and the zoom would magnify the error.
        { transform: [{ translateX: x }, { translateY: y }, { scale: 1 / (zoom * resolution) }] },
      ]}
    >
      <Svg
        testID={testID}
        width={width}
        height={height}
        viewBox={`${viewBoxX} ${viewBoxY} ${viewBoxWidth} ${viewBoxHeight}`}
        fill="none"
      >
        {children}
      </Svg>
    </View>
  );
}
