import { getDistance } from "@/lib/graph/geometry";

import type { ExternalLink } from "../types";

/** Pulls the ends of each link together with its own force, which does not grow with distance. */
export function addExternalAttraction(links: ExternalLink[]): void {
  for (let index = 0; index < links.length; index++) {
    const { first, second, force } = links[index];
    const forcePerDistance = force / (getDistance(first, second) || 1);
    const forceX = (second.x - first.x) * forcePerDistance;
    const forceY = (second.y - first.y) * forcePerDistance;
    first.forceX += forceX;
    first.forceY += forceY;
    second.forceX -= forceX;
    second.forceY -= forceY;
  }
}
