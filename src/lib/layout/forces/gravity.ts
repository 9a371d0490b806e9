import { AREA_PER_NODE, ASPECT_RATIO, REPULSION_STRENGTH } from "../settings";
import type { LayoutNode } from "../types";

// With these strengths, gravity and repulsion balance when unlinked nodes evenly fill an ellipse
// that has ASPECT_RATIO and AREA_PER_NODE.
const TOTAL_STRENGTH = (2 * Math.PI * REPULSION_STRENGTH) / AREA_PER_NODE;
const VERTICAL_STRENGTH = TOTAL_STRENGTH / (1 + ASPECT_RATIO);
const HORIZONTAL_STRENGTH = TOTAL_STRENGTH - VERTICAL_STRENGTH;

/** Pulls each node towards the origin. Without it, unlinked nodes move apart without limit. */
export function addGravity(nodes: LayoutNode[], scale = 1): void {
  const strengthX = scale * HORIZONTAL_STRENGTH;
  const strengthY = scale * VERTICAL_STRENGTH;
  for (let index = 0; index < nodes.length; index++) {
    const node = nodes[index];
    node.forceX -= node.x * strengthX;
    node.forceY -= node.y * strengthY;
  }
}
