import { createSpatialGrid } from "@/utils/spatialGrid";

import { splitCluster, type Cluster } from "./clusters";
import { isInsideHull, type Hull } from "./hull";
import type { SceneGroup, SceneNode } from "./scene";
import type { SceneCache } from "./sceneCache";

// In world units.
/** Times the square root of the member count. Auto Layout gives a group about 420. */
const MAX_PERIMETER_FACTOR = 560;
const GRID_CELL_SIZE = 400;

/** The area of a group: one hull around each cluster of its members. */
export interface Region {
  group: SceneGroup;
  /** The hull with the most members is first. */
  hulls: Hull[];
}

function isSparse({ points, hull, depth }: Cluster): boolean {
  return depth === 0 && hull.perimeter > MAX_PERIMETER_FACTOR * Math.sqrt(points.length);
}

/**
 * Returns a region for each group with members. Where one hull would be mostly empty or would cover
 * a non-member, the members are divided into ever closer clusters, and at last into single people.
 */
export function computeRegions(
  groups: SceneGroup[],
  nodes: SceneNode[],
  cache: SceneCache,
): Region[] {
  if (groups.length === 0) return [];
  const grid = createSpatialGrid<SceneNode>(GRID_CELL_SIZE);
  nodes.forEach(grid.addItem);

  function coversNonMember(hull: Hull, group: SceneGroup): boolean {
    return grid
      .findItemsInBounds(hull.bounds)
      .some(
        (node) =>
          node.group !== group &&
          isInsideHull(node, hull) &&
          !node.person.groupIds.includes(group.group.id),
      );
  }

  function createRegion(group: SceneGroup): Region {
    const clusters: Cluster[] = [];
    function addCluster(cluster: Cluster): void {
      const needsSplit =
        cluster.points.length > 1 && (isSparse(cluster) || coversNonMember(cluster.hull, group));
      if (needsSplit) splitCluster(cluster).forEach(addCluster);
      else clusters.push(cluster);
    }
    addCluster(cache.getCluster(group.group.id, group.members));
    clusters.sort((first, second) => second.points.length - first.points.length);
    return { group, hulls: clusters.map(({ hull }) => hull) };
  }

  return groups
    .filter(({ members }) => members.length > 0)
    .sort((first, second) => second.members.length - first.members.length)
    .map(createRegion);
}
