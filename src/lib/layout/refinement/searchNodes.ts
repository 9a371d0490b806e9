import { getDistance } from "@/lib/graph/geometry";
import type { Point } from "@/types/geometry";

import { areOverlapping } from "../removeOverlaps";
import type { LayoutGraph, LayoutNode, Link, Pair } from "../types";
import { getObstructionCost, getOverlapCost, getProximityCost } from "./costs";
import { countCrossingsWith } from "./crossings";
import { createShapes, updateShapeCenter, type Shape } from "./shapes";

const CROSSING_COST = 2;
/** The distance from its anchor at which a node with two links has a cost of 1. */
const ANCHOR_TOLERANCE = 110;
/** The cost of a gap of about 5 between two shapes, or of about 2 between a link and a node. */
const COLLISION_COST = 2;

/** A node of the local search, with everything that its cost depends on. */
export interface SearchNode {
  node: LayoutNode;
  /** The position that the simulation gave the node. */
  anchor: Point;
  ownShapes: Shape[];
  incidentLinks: Link[];
  otherLinks: Link[];
  allShapes: Shape[];
  allNodes: LayoutNode[];
}

function includesNode({ first, second }: Pair<LayoutNode>, node: LayoutNode): boolean {
  return first === node || second === node;
}

export function createSearchNodes(graph: LayoutGraph): SearchNode[] {
  const allShapes = createShapes(graph);
  return graph.nodes.map((node) => ({
    node,
    anchor: { x: node.x, y: node.y },
    ownShapes: allShapes.filter((shape) => includesNode(shape, node)),
    incidentLinks: graph.links.filter((link) => includesNode(link, node)),
    otherLinks: graph.links.filter((link) => !includesNode(link, node)),
    allShapes,
    allNodes: graph.nodes,
  }));
}

export function setPosition({ node, ownShapes }: SearchNode, { x, y }: Point): void {
  node.x = x;
  node.y = y;
  ownShapes.forEach(updateShapeCenter);
}

/**
 * Sums the costs that depend on the node's position, with those of costs.ts multiplied by
 * `spacingWeight`. Stops at `maxCost`, which rejects most candidate positions after little work.
 */
export function getCost(searchNode: SearchNode, spacingWeight: number, maxCost = Infinity): number {
  const { node, anchor, ownShapes, incidentLinks, otherLinks, allShapes, allNodes } = searchNode;
  // Moving a node changes the length of all its links, so the weight grows with its degree.
  const anchorWeight = (2 + incidentLinks.length) / 4;
  let cost = anchorWeight * (getDistance(node, anchor) / ANCHOR_TOLERANCE) ** 2;

  for (const shape of ownShapes) {
    if (cost >= maxCost) return cost;
    cost += spacingWeight * getOverlapCost(shape, allShapes);
  }
  // Proximity is only a preference, which must not outweigh the repair of an overlap.
  cost += Math.min(spacingWeight, 1) * getProximityCost(node, allNodes);
  for (const link of incidentLinks) {
    if (cost >= maxCost) return cost;
    cost += spacingWeight * getObstructionCost(link, allShapes);
    cost += CROSSING_COST * countCrossingsWith(link, otherLinks);
  }
  for (const link of otherLinks) {
    if (cost >= maxCost) return cost;
    cost += spacingWeight * getObstructionCost(link, ownShapes);
  }
  return cost;
}

/** Returns whether the node, its name or one of its labels touches another shape. */
export function hasOverlap({ node, ownShapes, allShapes, allNodes }: SearchNode): boolean {
  return (
    ownShapes.some((shape) => getOverlapCost(shape, allShapes) > COLLISION_COST) ||
    allNodes.some((other) => other !== node && areOverlapping(node, other))
  );
}

/** Returns whether a link between two other nodes touches the node. */
export function isObstructing({ ownShapes, otherLinks }: SearchNode): boolean {
  const circles = ownShapes.filter(({ isText }) => !isText);
  return otherLinks.some((link) => getObstructionCost(link, circles) > COLLISION_COST);
}
