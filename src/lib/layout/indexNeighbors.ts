import { addToGroup } from "@/utils/collections";

import type { LayoutNode, Link } from "./types";

/** A node without links has no entry. */
export function indexNeighbors(links: Link[]): Map<LayoutNode, LayoutNode[]> {
  const neighborsByNode = new Map<LayoutNode, LayoutNode[]>();
  for (const { first, second } of links) {
    addToGroup(neighborsByNode, first, second);
    addToGroup(neighborsByNode, second, first);
  }
  return neighborsByNode;
}
