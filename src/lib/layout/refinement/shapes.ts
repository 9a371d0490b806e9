import {
  estimateTextWidth,
  LABEL_METRICS,
  NAME_CENTER_OFFSET,
  NAME_METRICS,
  NODE_RADIUS,
} from "@/lib/graph/metrics";
import type { Point, Size } from "@/types/geometry";

import type { LayoutGraph, LayoutNode, Link, Pair } from "../types";

/** Widens the shape of a text, whose corners extend beyond the shape's round ends. */
const TEXT_CORNER_MARGIN = 3;
/** The width of a name of 12 characters. */
const DEFAULT_NAME_WIDTH = 98;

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

function createCircleShape(node: LayoutNode): Shape {
  return {
    x: node.x,
    y: node.y,
    first: node,
    second: node,
    isText: false,
    offsetY: 0,
    halfLength: 0,
    radius: NODE_RADIUS,
  };
}

function createTextShape({ first, second }: Pair<LayoutNode>, size: Size, offsetY: number): Shape {
  const halfLength = (size.width - size.height) / 2 + TEXT_CORNER_MARGIN;
  const radius = size.height / 2;
  const shape = { x: 0, y: 0, first, second, isText: true, offsetY, halfLength, radius };
  updateShapeCenter(shape);
  return shape;
}

function createNodeShapes(node: LayoutNode): Shape[] {
  const width = node.name ? estimateTextWidth(node.name, NAME_METRICS) : DEFAULT_NAME_WIDTH;
  const nameSize = { width, height: NAME_METRICS.height };
  const nameShape = createTextShape({ first: node, second: node }, nameSize, NAME_CENTER_OFFSET);
  return [createCircleShape(node), nameShape];
}

function createLinkShapes(link: Link): Shape[] {
  if (!link.label) return [];
  const width = estimateTextWidth(link.label, LABEL_METRICS);
  return [createTextShape(link, { width, height: LABEL_METRICS.height }, 0)];
}

export function createShapes({ nodes, links }: LayoutGraph): Shape[] {
  return [...nodes.flatMap(createNodeShapes), ...links.flatMap(createLinkShapes)];
}
