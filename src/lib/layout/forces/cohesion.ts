import { getCentroid } from "../points";
import { COHESION_STRENGTH } from "../settings";
import type { LayoutNode } from "../types";

/** Pulls the members of a group towards their centroid, in proportion to their distance from it. */
export function addCohesion(members: LayoutNode[]): void {
  const { x, y } = getCentroid(members);
  for (let index = 0; index < members.length; index++) {
    const member = members[index];
    member.forceX += (x - member.x) * COHESION_STRENGTH;
    member.forceY += (y - member.y) * COHESION_STRENGTH;
  }
}
