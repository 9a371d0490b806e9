import type { Point } from "@/types/geometry";
import { createSpatialGrid } from "@/utils/spatialGrid";

import { getDistance } from "./geometry";
import { computeHull, type Hull } from "./hull";

/** In world units, by depth: the distance within which two points stay together in a split. */
const SPLIT_DISTANCES = [280, 170];

/** The positions of some members of a group. At depth 0 it holds all of them. */
export interface Cluster {
  points: Point[];
  hull: Hull;
  depth: number;
  /** Undefined until splitCluster is called. */
  children: Cluster[] | undefined;
}

export function createCluster(points: Point[], depth = 0): Cluster {
  return { points, hull: computeHull(points), depth, children: undefined };
}

/** Returns the connected components of `points`, where two within `maxDistance` are linked. */
function findComponents(points: Point[], maxDistance: number): Point[][] {
  const grid = createSpatialGrid(maxDistance);
  points.forEach(grid.addItem);
  const remainingPoints = new Set(points);
  const components: Point[][] = [];
  for (const firstPoint of remainingPoints) {
    const component = [firstPoint];
    remainingPoints.delete(firstPoint);
    for (const point of component) {
      for (const neighbor of grid.findNearbyItems(point)) {
        if (!remainingPoints.has(neighbor) || getDistance(point, neighbor) > maxDistance) continue;
        remainingPoints.delete(neighbor);
        component.push(neighbor);
      }
    }
    components.push(component);
  }
  return components;
}

/** Divides `cluster` into closer clusters, or at the last depth into single points. Memoised. */
export function splitCluster(cluster: Cluster): Cluster[] {
  const { points, depth } = cluster;
  if (!cluster.children) {
    const components =
      depth < SPLIT_DISTANCES.length
        ? findComponents(points, SPLIT_DISTANCES[depth])
        : points.map((point) => [point]);
    cluster.children = components.map((component) => createCluster(component, depth + 1));
  }
  return cluster.children;
}
