import type { ViewStyle } from "react-native";

import type { Point } from "@/types/geometry";

export const ORIGIN: Point = { x: 0, y: 0 };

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
