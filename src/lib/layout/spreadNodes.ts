import type { TaskGenerator } from "@/types/task";
import { getEllipseRadius, getRadiusForArea } from "./ellipse";
import { scalePoint } from "./points";
import type { LayoutNode } from "./types";

/** Well above the area of a tightly packed node, which leaves gaps between communities. */
const MIN_AREA_PER_NODE = 13_500;
/** A smaller graph does not fill the screen, and is enlarged to give its labels more space. */
const MIN_UNSCALED_NODE_COUNT = 75;
const MAX_SCALE = 1.45;

/**
 * Moves nodes outward until each ellipse around the origin has MIN_AREA_PER_NODE for the nodes in
 * it, then enlarges a small graph. Links compress the centre of a graph, and separating pairs of
 * nodes would take hundreds of passes to expand it.
 */
export function* spreadNodes(nodes: LayoutNode[]): TaskGenerator {
  const entries = nodes.map((node) => ({ node, radius: getEllipseRadius(node) }));
  yield;
  entries.sort((first, second) => first.radius - second.radius);
  yield;
  entries.forEach(({ node, radius }, innerNodeCount) => {
    const minRadius = getRadiusForArea(innerNodeCount * MIN_AREA_PER_NODE);
    if (radius > 0 && radius < minRadius) scalePoint(node, minRadius / radius);
  });

  if (nodes.length < MIN_UNSCALED_NODE_COUNT) {
    const scale = Math.min(Math.sqrt(MIN_UNSCALED_NODE_COUNT / nodes.length), MAX_SCALE);
    for (const node of nodes) scalePoint(node, scale);
  }
}
