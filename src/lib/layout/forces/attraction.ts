import { IDEAL_DISTANCE } from "../settings";
import type { Link } from "../types";

/** Pulls the ends of each link together with the force d² / k. */
export function addAttraction(links: Link[]): void {
  // This is the hottest loop, and an interpreter reads a local variable fastest.
  const { sqrt } = Math;
  const k = IDEAL_DISTANCE;
  for (let index = 0; index < links.length; index++) {
    const { first, second } = links[index];
    const deltaX = second.x - first.x;
    const deltaY = second.y - first.y;
    const forcePerDistance = sqrt(deltaX * deltaX + deltaY * deltaY) / k;
    const forceX = deltaX * forcePerDistance;
    const forceY = deltaY * forcePerDistance;
    first.forceX += forceX;
    first.forceY += forceY;
    second.forceX -= forceX;
    second.forceY -= forceY;
  }
}
