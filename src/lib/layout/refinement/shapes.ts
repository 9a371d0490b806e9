import { estimateTextWidth, LABEL_METRICS, NAME_METRICS, NODE_RADIUS } from "@/lib/graph/metrics";
import type { Point, Size } from "@/types/geometry";

import type { LayoutGraph, LayoutNode, Link, Pair } from "../types";

const NODE_SIZE: Size = { width: 2 * NODE_RADIUS, height: 2 * NODE_RADIUS };
/** Widens the shape of a text, whose corners extend beyond the shape's round ends. */
const TEXT_CORNER_MARGIN = 3;
/** The width of a name of 12 characters. */
const DEFAULT_NAME_WIDTH = 98;
const NAME_OFFSET_Y = NODE_RADIUS + NAME_METRICS.gap + NAME_METRICS.height / 2;

/**
 * The outline of something that the canvas draws: all points within `radius` of a horizontal
 * segment. Its centre (x, y) is `offsetY` below the midpoint of its two nodes, which are the same
 * node unless it is a label.
 */
export interface Shape extends Point, Pair<LayoutNode> {
  isText: boolean;
  offsetY: number;
  halfLength: number;
  radius: number;
}

export function updateShapeCenter(shape: Shape): void {
  shape.x = (shape.first.x + shape.second.x) / 2;
  shape.y = (shape.first.y + shape.second.y) / 2 + shape.offsetY;
}

function createShape(pair: Pair<LayoutNode>, size: Size, offsetY = 0): Shape {
  const { first, second } = pair;
  const isText = size !== NODE_SIZE;
  const halfLength = isText ? (size.width - size.height) / 2 + TEXT_CORNER_MARGIN : 0;
  const shape = { x: 0, y: 0, first, second, isText, offsetY, halfLength, radius: size.height / 2 };
  updateShapeCenter(shape);
  return shape;
}

function createNodeShapes(node: LayoutNode): Shape[] {
  const pair = { first: node, second: node };
  const width = node.name ? estimateTextWidth(node.name, NAME_METRICS) : DEFAULT_NAME_WIDTH;
  const nameSize = { width, height: NAME_METRICS.height };
  return [createShape(pair, NODE_SIZE), createShape(pair, nameSize, NAME_OFFSET_Y)];
}

function createLinkShapes(link: Link): Shape[] {
  if (!link.label) return [];
  const width = estimateTextWidth(link.label, LABEL_METRICS);
  return [createShape(link, { width, height: LABEL_METRICS.height })];
}

export function createShapes({ nodes, links }: LayoutGraph): Shape[] {
  return [...nodes.flatMap(createNodeShapes), ...links.flatMap(createLinkShapes)];
}
