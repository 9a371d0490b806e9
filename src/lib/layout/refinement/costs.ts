import { getDistance } from "@/lib/graph/geometry";
import { NODE_RADIUS } from "@/lib/graph/metrics";

import type { LayoutNode, Link } from "../types";
import type { Shape } from "./shapes";

// Each cost is (depth / tolerance)², where depth is the amount by which a gap is too narrow.
// It grows smoothly, so that a move that only reduces an overlap is already an improvement.

const PREFERRED_GAP = 12;
const OVERLAP_TOLERANCE = 5;
const NODE_OBSTRUCTION_TOLERANCE = 7;
/** Text has an opaque background, so it stays legible when a link passes behind it. */
const TEXT_OBSTRUCTION_TOLERANCE = 65;
const PREFERRED_NODE_DISTANCE = 135;
const NODE_DISTANCE_TOLERANCE = 25;

/** The cost of the `others` that `shape` covers or nearly touches. */
export function getOverlapCost(shape: Shape, others: Shape[]): number {
  const { x, y, first, second, halfLength } = shape;
  const paddedRadius = shape.radius + PREFERRED_GAP;
  // No shape has a larger radius than a node.
  const minY = y - paddedRadius - NODE_RADIUS;
  const maxY = y + paddedRadius + NODE_RADIUS;
  let cost = 0;
  for (let index = 0; index < others.length; index++) {
    const other = others[index];
    if (other.y < minY || other.y > maxY) continue;
    // Skips `shape` itself, and the pair of a node and its own name.
    if (other.first === first && other.second === second) continue;
    const minDistance = paddedRadius + other.radius;
    const gapX = Math.abs(other.x - x) - halfLength - other.halfLength;
    if (gapX > minDistance) continue;
    const depth = minDistance - Math.hypot(Math.max(gapX, 0), other.y - y);
    if (depth > 0) cost += (depth / OVERLAP_TOLERANCE) ** 2;
  }
  return cost;
}

function isPartOfLink(shape: Shape, { first, second }: Link): boolean {
  return (
    (shape.first === first || shape.first === second) &&
    (shape.second === first || shape.second === second)
  );
}

/** The cost of the unrelated `shapes` that `link` passes through or nearly touches. */
export function getObstructionCost(link: Link, shapes: Shape[]): number {
  const { x, y } = link.first;
  const length = getDistance(link.first, link.second);
  if (length === 0) return 0;
  const directionX = (link.second.x - x) / length;
  const directionY = (link.second.y - y) / length;
  let cost = 0;
  for (let index = 0; index < shapes.length; index++) {
    const shape = shapes[index];
    const deltaX = shape.x - x;
    const deltaY = shape.y - y;
    const projection = deltaX * directionX + deltaY * directionY;
    if (projection <= 0 || projection >= length) continue;
    const minDistance = shape.radius + shape.halfLength * Math.abs(directionY) + PREFERRED_GAP;
    const distanceToLink = Math.abs(deltaY * directionX - deltaX * directionY);
    const depth = minDistance - distanceToLink;
    if (depth <= 0 || isPartOfLink(shape, link)) continue;
    cost += (depth / (shape.isText ? TEXT_OBSTRUCTION_TOLERANCE : NODE_OBSTRUCTION_TOLERANCE)) ** 2;
  }
  return cost;
}

/** The cost of the `nodes` that are too close to `node` for a link between them to be legible. */
export function getProximityCost(node: LayoutNode, nodes: LayoutNode[]): number {
  let cost = 0;
  for (const other of nodes) {
    const depth = PREFERRED_NODE_DISTANCE - getDistance(node, other);
    if (depth > 0 && other !== node) cost += (depth / NODE_DISTANCE_TOLERANCE) ** 2;
  }
  return cost;
}
