import { getCentroid } from "../points";
import type { LayoutNode } from "../types";

const COHESION_STRENGTH = 2.5;
/** Pulls groups towards the origin, which leaves the border to the nodes without a group. */
const CENTROID_SCALE = 0.85;

/** Pulls the members of each group towards their centroid. */
export function addCohesion(groups: LayoutNode[][]): void {
  for (const members of groups) {
    const { x, y } = getCentroid(members);
    for (const member of members) {
      member.forceX += (x * CENTROID_SCALE - member.x) * COHESION_STRENGTH;
      member.forceY += (y * CENTROID_SCALE - member.y) * COHESION_STRENGTH;
    }
  }
}
