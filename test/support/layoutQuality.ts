import { computeFitViewport } from "@/lib/graph/fit";
import { getDistance, getDistanceToSegment } from "@/lib/graph/geometry";
import { NODE_RADIUS } from "@/lib/graph/metrics";
import { countCrossings } from "@/lib/layout/crossings";
import type { Edge, GroupIndexes } from "@/lib/layout/types";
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

/** Returns the fraction of the members of groups whose nearest node is in the same group. */
export function getSameGroupNeighborRatio(positions: Point[], groupIndexes: GroupIndexes): number {
  const memberIndexes = [...positions.keys()].filter((index) => groupIndexes[index] !== undefined);
  const matchingIndexes = memberIndexes.filter((index) => {
    const distances = positions.map((other) => getDistance(positions[index], other) || Infinity);
    return groupIndexes[distances.indexOf(Math.min(...distances))] === groupIndexes[index];
  });
  return matchingIndexes.length / memberIndexes.length;
}

/** Returns the distance, in points on a phone's screen, of the closest pair of fitted nodes. */
export function getMinScreenDistance(positions: Point[]): number {
  return getMinDistance(positions) * getFitZoom(positions);
}
