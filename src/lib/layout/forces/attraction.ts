import type { Link } from "../types";
import { IDEAL_DISTANCE } from "./constants";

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

const EXTERNAL_LINK_FORCE = 60;

/** Pulls the ends of each link together with a constant force, too weak to split a group. */
export function addExternalAttraction(links: Link[]): void {
  for (const { first, second } of links) {
    const deltaX = second.x - first.x;
    const deltaY = second.y - first.y;
    const forcePerDistance = EXTERNAL_LINK_FORCE / (Math.hypot(deltaX, deltaY) || 1);
    first.forceX += deltaX * forcePerDistance;
    first.forceY += deltaY * forcePerDistance;
    second.forceX -= deltaX * forcePerDistance;
    second.forceY -= deltaY * forcePerDistance;
  }
}
