import { computeFitViewport } from "@/lib/graph/fit";
import { getDistance, getDistanceToSegment, getMidpoint } from "@/lib/graph/geometry";
import {
  estimateTextWidth,
  LABEL_METRICS,
  NAME_CENTER_OFFSET,
  NAME_METRICS,
  NODE_RADIUS,
  type TextMetrics,
} from "@/lib/graph/metrics";
import { countCrossings } from "@/lib/layout/refinement/crossings";
import type { Edge, LayoutTexts } from "@/lib/layout/types";
import type { Point } from "@/types/geometry";

import { PHONE_FRAME } from "../../dev/samples/generatedRecords";

export function getFitZoom(positions: Point[]): number {
  return computeFitViewport(positions, PHONE_FRAME).zoom;
}

/** Returns NaN when a coordinate is NaN. */
export function getMinDistance(positions: Point[]): number {
  let minDistance = Infinity;
  positions.forEach((position, index) => {
    for (const other of positions.slice(0, index)) {
      minDistance = Math.min(minDistance, getDistance(position, other));
    }
  });
  return minDistance;
}

export function getMeanDisplacement(before: Point[], after: Point[]): number {
  const distances = before.map((position, index) => getDistance(position, after[index]));
  return distances.reduce((sum, distance) => sum + distance) / distances.length;
}

function getHopCounts(neighborLists: number[][], sourceIndex: number): Map<number, number> {
  const hopCounts = new Map([[sourceIndex, 0]]);
  // Breadth-first search: the iteration also visits the entries that it adds.
  for (const [index, hopCount] of hopCounts) {
    for (const neighborIndex of neighborLists[index]) {
      if (!hopCounts.has(neighborIndex)) hopCounts.set(neighborIndex, hopCount + 1);
    }
  }
  return hopCounts;
}

/**
 * Returns the scale-normalised stress: the mean of (scale × distance / hop count − 1)² over all
 * connected pairs, at the scale that minimises it. Lower is better.
 */
export function getStress(positions: Point[], edges: Edge[]): number {
  const neighborLists = positions.map((): number[] => []);
  for (const [firstIndex, secondIndex] of edges) {
    neighborLists[firstIndex].push(secondIndex);
    neighborLists[secondIndex].push(firstIndex);
  }
  const ratios = positions.flatMap((source, sourceIndex) =>
    [...getHopCounts(neighborLists, sourceIndex)]
      .filter(([index]) => index > sourceIndex)
      .map(([index, hopCount]) => getDistance(source, positions[index]) / hopCount),
  );
  const ratioSum = ratios.reduce((sum, ratio) => sum + ratio, 0);
  const squaredRatioSum = ratios.reduce((sum, ratio) => sum + ratio ** 2, 0);
  return 1 - ratioSum ** 2 / (squaredRatioSum * ratios.length);
}

export function countEdgeCrossings(positions: Point[], edges: Edge[]): number {
  return countCrossings(
    edges.map(([from, to]) => ({ first: positions[from], second: positions[to] })),
  );
}

export function countEdgesThroughNodes(positions: Point[], edges: Edge[]): number {
  return edges.filter((edge) => {
    const segment = { from: positions[edge[0]], to: positions[edge[1]] };
    return positions.some(
      (node, index) => !edge.includes(index) && getDistanceToSegment(node, segment) < NODE_RADIUS,
    );
  }).length;
}

interface Box extends Point {
  halfWidth: number;
  halfHeight: number;
}

function createTextBox({ x, y }: Point, text: string, metrics: TextMetrics): Box {
  return { x, y, halfWidth: estimateTextWidth(text, metrics) / 2, halfHeight: metrics.height / 2 };
}

function getGap(first: Box, second: Box): number {
  const gapX = Math.abs(first.x - second.x) - first.halfWidth - second.halfWidth;
  const gapY = Math.abs(first.y - second.y) - first.halfHeight - second.halfHeight;
  return Math.hypot(Math.max(gapX, 0), Math.max(gapY, 0));
}

/** Counts the names and labels whose rectangle touches a node, or another name or label. */
export function countCoveredTexts(
  positions: Point[],
  edges: Edge[],
  { names, labels }: Required<LayoutTexts>,
): number {
  const nameBoxes = positions.map(({ x, y }, index) =>
    createTextBox({ x, y: y + NAME_CENTER_OFFSET }, names[index], NAME_METRICS),
  );
  const labelBoxes = edges.flatMap(([from, to], index) => {
    const midpoint = getMidpoint({ from: positions[from], to: positions[to] });
    return labels[index] ? [createTextBox(midpoint, labels[index], LABEL_METRICS)] : [];
  });
  const textBoxes = [...nameBoxes, ...labelBoxes];
  const nodeCenters = positions.map(({ x, y }) => ({ x, y, halfWidth: 0, halfHeight: 0 }));

  return textBoxes.filter(
    (box) =>
      textBoxes.some((other) => other !== box && getGap(box, other) === 0) ||
      nodeCenters.some((center) => getGap(box, center) < NODE_RADIUS),
  ).length;
}
