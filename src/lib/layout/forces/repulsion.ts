import { REPULSION_STRENGTH } from "../settings";
import type { LayoutNode, Pair } from "../types";

/** Pushes the nodes of each pair apart with the force k² / d, or none where they coincide. */
export function addRepulsion(pairs: Pair<LayoutNode>[]): void {
  for (let index = 0; index < pairs.length; index++) {
    const { first, second } = pairs[index];
    const deltaX = first.x - second.x;
    const deltaY = first.y - second.y;
    const forcePerDistance = REPULSION_STRENGTH / (deltaX * deltaX + deltaY * deltaY || 1);
    const forceX = deltaX * forcePerDistance;
    const forceY = deltaY * forcePerDistance;
    first.forceX += forceX;
    first.forceY += forceY;
    second.forceX -= forceX;
    second.forceY -= forceY;
  }
}
