import type { ViewStyle } from "react-native";

import type { Point } from "@/types/geometry";

export function getCircleStyle(diameter: number): ViewStyle {
  return { width: diameter, height: diameter, borderRadius: diameter / 2 };
}

/** Positions a view by its centre, about which a `scale` transform then acts. */
export function getCenteredStyle(center: Point, width: number, height = width) {
  return {
    position: "absolute",
    left: center.x - width / 2,
    top: center.y - height / 2,
    width,
    height,
    alignItems: "center",
    justifyContent: "center",
  } satisfies ViewStyle;
}
