import { getAvatarColor } from "@/lib/theme/avatarColor";
import { PALETTES } from "@/lib/theme/palettes";
import { clampNumber } from "@/utils/clampNumber";
import { groupBy } from "@/utils/collections";

import { areAvatarsShown } from "./detailLevel";
import type { DrawingContext } from "./drawingContext";
import { NODE_DIAMETER } from "./metrics";
import type { Scene, SceneNode } from "./scene";
import { DOT_SEGMENT, type BatchedPath, type PathStyle } from "./svgPath";

export const DIMMED_NODE_OPACITY = 0.25;
// In screen points. Names cover larger dots only in part, which looks broken.
const MIN_DOT_DIAMETER = 2;
const MAX_DOT_DIAMETER = 9;

export function getDotDiameter(zoom: number): number {
  "worklet";
  return clampNumber(NODE_DIAMETER * zoom, MIN_DOT_DIAMETER, MAX_DOT_DIAMETER);
}

/** Groups `nodes` by the colour of their dots. */
export function batchDots(nodes: SceneNode[], scene: Scene, zoom: number, isDimmed = false) {
  const { neutralDot } = PALETTES[scene.colorScheme];
  // Beside avatars, a dot has the colour and size of the avatar that replaces it after a pan.
  const hasAvatars = areAvatarsShown(scene.undimmedCount, zoom);
  const nodesByColor = hasAvatars
    ? groupBy(nodes, (node) => getAvatarColor(node.person.id))
    : groupBy(nodes, (node) => node.dotColor ?? neutralDot);
  return Array.from(nodesByColor, ([color, batchedNodes]) => {
    const style: PathStyle = {
      stroke: color,
      strokeWidth: hasAvatars ? NODE_DIAMETER * zoom : getDotDiameter(zoom),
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
