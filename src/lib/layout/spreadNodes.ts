import type { TaskGenerator } from "@/types/task";

import { getEllipseRadius, getRadiusForArea } from "./ellipse";
import { scalePoint } from "./points";
import { GROUPED_SCALE, MAX_SCALE, MIN_AREA_PER_NODE, MIN_UNSCALED_NODE_COUNT } from "./settings";
import type { LayoutGraph } from "./types";

/**
 * Moves nodes outward until each ellipse around the origin has MIN_AREA_PER_NODE for the nodes in
 * it, then enlarges a graph that is small or has groups. Links compress the centre of a graph, and
 * separating pairs of nodes would take hundreds of passes to expand it.
 */
export function* spreadNodes({ nodes, groups }: LayoutGraph): TaskGenerator {
  const entries = nodes.map((node) => ({ node, radius: getEllipseRadius(node) }));
  yield;
  entries.sort((first, second) => first.radius - second.radius);
  yield;
  const smallGraphScale = Math.min(Math.sqrt(MIN_UNSCALED_NODE_COUNT / nodes.length), MAX_SCALE);
  const scale = Math.max(smallGraphScale, groups.length > 0 ? GROUPED_SCALE : 1);
  entries.forEach(({ node, radius }, innerNodeCount) => {
    const minRadius = getRadiusForArea(innerNodeCount * MIN_AREA_PER_NODE);
    if (radius > 0) scalePoint(node, scale * Math.max(1, minRadius / radius));
  });
}
