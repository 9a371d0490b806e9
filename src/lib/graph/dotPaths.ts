import { getAvatarColor } from "@/lib/theme/avatarColor";
import type { ColorScheme } from "@/lib/theme/palettes";
import { groupBy } from "@/utils/collections";

import { areAvatarsShown } from "./detailLevel";
import type { DrawingContext } from "./drawingContext";
import { NODE_DIAMETER } from "./metrics";
import type { Scene, SceneNode } from "./scene";
import { DOT_SEGMENT, type BatchedPath, type PathStyle } from "./svgPath";

export const DIMMED_NODE_OPACITY = 0.25;
const MIN_DOT_DIAMETER = 2;
/** For a node without a `dotColor`. */
export const NEUTRAL_DOT_COLORS: Record<ColorScheme, string> = {
  dark: "#4B5563",
  light: "#B4BAC4",
};

export function getDotDiameter(zoom: number): number {
  "worklet";
  return Math.max(NODE_DIAMETER * zoom, MIN_DOT_DIAMETER);
}

/** Groups `nodes`, which are all dimmed or all not, by the colour of their dots. */
export function batchDots(nodes: SceneNode[], scene: Scene, zoom: number, isDimmed = false) {
  const neutralColor = NEUTRAL_DOT_COLORS[scene.colorScheme];
  // Beside avatars, a dot has the colour of the avatar that replaces it after a pan.
  const nodesByColor = areAvatarsShown(scene.undimmedCount, zoom)
    ? groupBy(nodes, (node) => getAvatarColor(node.person.id))
    : groupBy(nodes, (node) => node.dotColor ?? neutralColor);
  return Array.from(nodesByColor, ([color, batchedNodes]) => {
    const style: PathStyle = {
      stroke: color,
      strokeWidth: getDotDiameter(zoom),
      strokeOpacity: isDimmed ? DIMMED_NODE_OPACITY : 1,
      strokeLinecap: "round",
    };
    return { key: `dots ${color} ${isDimmed}`, style, nodes: batchedNodes };
  });
}

export function createDotPaths(
  dotNodes: SceneNode[],
  isDimmed: boolean,
  { scene, zoom, nodePoints }: DrawingContext,
): BatchedPath[] {
  const matchingNodes = dotNodes.filter((node) => node.isDimmed === isDimmed);
  return batchDots(matchingNodes, scene, zoom, isDimmed).map(({ key, style, nodes }) => {
    const points = nodes.map(({ index }) => nodePoints[index]);
    return { key, style, pathData: `M${points.join(`${DOT_SEGMENT}M`)}${DOT_SEGMENT}` };
  });
}
