import type { Point } from "@/types/geometry";

import { MAX_LEAF_NODE_COUNT } from "../settings";
import type { LayoutNode, Pair } from "../types";

/** No split can divide nodes that coincide. */
const MIN_SPLIT_RADIUS = 1e-6;

/** A group of neighbouring nodes, whose centroid is (x, y). */
export interface Cell extends Point {
  nodes: LayoutNode[];
  /** Half the diagonal of the nodes' bounding box. */
  radius: number;
  isWide: boolean;
  isLeaf: boolean;
  /** Undefined until splitCell is called. */
  children: Pair<Cell> | undefined;
  /** The repulsion from distant cells on a node at the centroid. */
  forceX: number;
  forceY: number;
  /** ∂forceX/∂x, which for the force k² / d equals −∂forceY/∂y. */
  gradientXX: number;
  /** ∂forceX/∂y, which equals ∂forceY/∂x. */
  gradientXY: number;
}

export function createCell(nodes: LayoutNode[]): Cell {
  let sumX = 0;
  let sumY = 0;
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (let index = 0; index < nodes.length; index++) {
    const { x, y } = nodes[index];
    sumX += x;
    sumY += y;
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
  }
  const width = maxX - minX;
  const height = maxY - minY;
  const radius = Math.sqrt(width * width + height * height) / 2;
  return {
    x: sumX / nodes.length,
    y: sumY / nodes.length,
    nodes,
    radius,
    isWide: width > height,
    isLeaf: nodes.length <= MAX_LEAF_NODE_COUNT || radius < MIN_SPLIT_RADIUS,
    children: undefined,
    forceX: 0,
    forceY: 0,
    gradientXX: 0,
    gradientXY: 0,
  };
}

/** Divides the longer side of `cell` at its centroid, and stores the two parts as its children. */
export function splitCell(cell: Cell): Pair<Cell> {
  const { nodes, isWide, x, y } = cell;
  const firstNodes: LayoutNode[] = [];
  const secondNodes: LayoutNode[] = [];
  for (let index = 0; index < nodes.length; index++) {
    const node = nodes[index];
    if (isWide ? node.x < x : node.y < y) firstNodes.push(node);
    else secondNodes.push(node);
  }
  cell.children = { first: createCell(firstNodes), second: createCell(secondNodes) };
  return cell.children;
}
