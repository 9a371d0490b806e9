import { getAvatarColor } from "@/lib/theme/avatarColor";
import { groupBy } from "@/utils/collections";

import { areAvatarsShown } from "./detailLevel";
import type { PathContext } from "./edgePaths";
import { NODE_DIAMETER } from "./metrics";
import type { SceneNode } from "./scene";
import { DOT_SEGMENT, type BatchedPath, type PathStyle } from "./svgPath";

export const DIMMED_NODE_OPACITY = 0.25;
const MIN_DOT_DIAMETER = 2;

export function getDotDiameter(zoom: number): number {
  "worklet";
  return Math.max(NODE_DIAMETER * zoom, MIN_DOT_DIAMETER);
}

/** Groups `nodes`, from a network of `personCount` people, by the style of their dots. */
export function batchDots(nodes: SceneNode[], personCount: number, zoom: number) {
  const hasAvatars = areAvatarsShown(personCount, zoom);

  // A dot matches the avatars beside it. Without avatars, type colours show the communities.
  function getDotColor({ person, typeColor }: SceneNode): string {
    return typeColor && !hasAvatars ? typeColor : getAvatarColor(person.id);
  }

  const nodesByKey = groupBy(nodes, (node) => `${getDotColor(node)} ${node.isDimmed}`);
  return Array.from(nodesByKey, ([key, batchedNodes]) => {
    const style: PathStyle = {
      stroke: getDotColor(batchedNodes[0]),
      strokeWidth: getDotDiameter(zoom),
      strokeOpacity: batchedNodes[0].isDimmed ? DIMMED_NODE_OPACITY : 1,
      strokeLinecap: "round",
    };
    return { key, style, nodes: batchedNodes };
  });
}

export function createDotPaths(nodes: SceneNode[], context: PathContext): BatchedPath[] {
  const { surface, nodePoints } = context;
  return batchDots(nodes, nodePoints.length, surface.viewport.zoom).map((batch) => ({
    key: batch.key,
    style: batch.style,
    pathData: batch.nodes.map(({ index }) => `M${nodePoints[index]}${DOT_SEGMENT}`).join(""),
  }));
}
