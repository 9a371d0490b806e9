import { computeBounds, getBoundsCenter, getDistance } from "@/lib/graph/geometry";
import type { Point } from "@/types/geometry";
import type { TaskGenerator } from "@/types/task";
import { clampNumber } from "@/utils/clampNumber";

import { countCrossings, countCrossingsWith } from "./crossings";
import { assignPoints, copyPoints } from "./points";
import { getSeparation } from "./removeOverlaps";
import {
  GROUP_SEPARATION,
  LINK_CLEARANCE,
  MIN_RELAXATION_FORCE,
  PHONE_EXTENT,
  PHONE_NODE_CAPACITY,
  RELAXATION_PASS_COUNT,
  SMALL_GRAPH_SEPARATION,
} from "./settings";
import type { LayoutNode, Link } from "./types";

/** Returns the largest distance from the origin, on each axis, that a node may have. */
function getExtent(nodeCount: number): Point {
  const scale = Math.max(1, Math.sqrt(nodeCount / PHONE_NODE_CAPACITY));
  return { x: PHONE_EXTENT.x * scale, y: PHONE_EXTENT.y * scale };
}

/** Centres `points`, and compresses each axis on which they exceed `extent`. */
function compressToExtent(points: Point[], extent: Point): void {
  const bounds = computeBounds(points);
  const center = getBoundsCenter(bounds);
  for (const point of points) {
    point.x = (point.x - center.x) * Math.min(1, (2 * extent.x) / bounds.width);
    point.y = (point.y - center.y) * Math.min(1, (2 * extent.y) / bounds.height);
  }
}

function addForce(node: LayoutNode, forceX: number, forceY: number): void {
  node.forceX += forceX;
  node.forceY += forceY;
}

/** Pushes each pair of nodes apart by the amount that it is too close. */
function addNodeSeparation(nodes: LayoutNode[]): void {
  nodes.forEach((first, firstIndex) => {
    const { y } = first;
    for (let secondIndex = 0; secondIndex < firstIndex; secondIndex++) {
      const second = nodes[secondIndex];
      const deltaY = second.y - y;
      if (deltaY > GROUP_SEPARATION || deltaY < -GROUP_SEPARATION) continue;
      const distance = getDistance(first, second);
      const depth = Math.max(getSeparation(first, second), SMALL_GRAPH_SEPARATION) - distance;
      if (depth <= 0 || distance === 0) continue;
      const forceX = ((first.x - second.x) * depth) / distance;
      const forceY = ((first.y - second.y) * depth) / distance;
      addForce(first, forceX, forceY);
      addForce(second, -forceX, -forceY);
    }
  });
}

/** Pushes `link` and each unrelated node beside it apart by the amount that they are too close. */
function addLinkClearance({ first, second }: Link, nodes: LayoutNode[]): void {
  const { x, y } = first;
  const length = getDistance(first, second);
  if (length === 0) return;
  const directionX = (second.x - x) / length;
  const directionY = (second.y - y) / length;
  for (let index = 0; index < nodes.length; index++) {
    const node = nodes[index];
    const offset = (node.y - y) * directionX - (node.x - x) * directionY;
    if (offset > LINK_CLEARANCE || offset < -LINK_CLEARANCE || node === second) continue;
    const fraction = ((node.x - x) * directionX + (node.y - y) * directionY) / length;
    if (fraction <= 0 || fraction >= 1) continue;
    const depth = (offset < 0 ? -LINK_CLEARANCE : LINK_CLEARANCE) - offset;
    const forceX = -directionY * depth;
    const forceY = directionX * depth;
    addForce(node, forceX, forceY);
    addForce(first, -forceX * (1 - fraction), -forceY * (1 - fraction));
    addForce(second, -forceX * fraction, -forceY * fraction);
  }
}

/** Applies the force on `node`, unless two of `planarLinks` would then cross. */
function moveNode(node: LayoutNode, extent: Point, planarLinks: Link[]): void {
  const { x, y, forceX, forceY } = node;
  if (forceX === 0 && forceY === 0) return;
  node.x = clampNumber(x + forceX / 2, -extent.x, extent.x);
  node.y = clampNumber(y + forceY / 2, -extent.y, extent.y);
  node.forceX = 0;
  node.forceY = 0;
  const hasCrossing = planarLinks.some(
    (link) =>
      (link.first === node || link.second === node) && countCrossingsWith(link, planarLinks) > 0,
  );
  if (hasCrossing) Object.assign(node, { x, y });
}

function hasNegligibleForce({ forceX, forceY }: LayoutNode): boolean {
  return Math.abs(forceX) < MIN_RELAXATION_FORCE && Math.abs(forceY) < MIN_RELAXATION_FORCE;
}

function* relaxNodes(nodes: LayoutNode[], links: Link[], planarLinks: Link[]): TaskGenerator {
  const extent = getExtent(nodes.length);
  for (let pass = 0; pass < RELAXATION_PASS_COUNT; pass++) {
    addNodeSeparation(nodes);
    for (const link of links) addLinkClearance(link, nodes);
    const isLastPass = nodes.every(hasNegligibleForce);
    for (const node of nodes) moveNode(node, extent, planarLinks);
    if (isLastPass) return;
    yield;
  }
}

/**
 * Spaces the nodes of a small graph evenly in an area that fits a phone's canvas, so that every
 * name has space, and moves them off `links`. Links without a crossing do not gain one.
 */
export function* fitToScreen(nodes: LayoutNode[], links: Link[]): TaskGenerator {
  compressToExtent(nodes, getExtent(nodes.length));
  const startPositions = copyPoints(nodes);
  const wasPlanar = countCrossings(links) === 0;
  // Testing each move for a crossing takes most of the time, and is rarely necessary.
  yield* relaxNodes(nodes, links, []);
  if (wasPlanar && countCrossings(links) > 0) {
    assignPoints(nodes, startPositions);
    yield* relaxNodes(nodes, links, links);
  }
}
