import { createSpatialGrid } from "@/utils/spatialGrid";

import { getCenteredBounds, getDistance } from "./geometry";
import { computeHull, isInsideHull, type Hull } from "./hull";
import type { SceneGroup, SceneNode } from "./scene";
import type { SceneCache } from "./sceneCache";

// In world units.
/** The distances at which members are clustered, each when the one before it has failed. */
const CLUSTER_DISTANCES = [280, 170];
/** Times the square root of the member count. Auto Layout gives a group about 420. */
const MAX_PERIMETER_FACTOR = 560;
const GRID_CELL_SIZE = 400;

/** The area of a group: one hull around each cluster of its members. */
export interface Region {
  group: SceneGroup;
  /** The hull with the most members is first. */
  hulls: Hull[];
}

interface Cluster {
  hull: Hull;
  memberCount: number;
}

/** Returns the connected components of `nodes`, where two within `maxDistance` are linked. */
function findClusters(nodes: SceneNode[], maxDistance: number): SceneNode[][] {
  const grid = createSpatialGrid<SceneNode>(2 * maxDistance);
  for (const node of nodes) grid.addItem(node);
  const remainingNodes = new Set(nodes);
  const clusters: SceneNode[][] = [];
  for (const firstNode of remainingNodes) {
    const cluster = [firstNode];
    remainingNodes.delete(firstNode);
    for (const node of cluster) {
      const searchBounds = getCenteredBounds(node, 2 * maxDistance, 2 * maxDistance);
      for (const neighbor of grid.findItemsInBounds(searchBounds)) {
        if (!remainingNodes.has(neighbor) || getDistance(node, neighbor) > maxDistance) continue;
        remainingNodes.delete(neighbor);
        cluster.push(neighbor);
      }
    }
    clusters.push(cluster);
  }
  return clusters;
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

  function encloseMembers(members: SceneNode[], group: SceneGroup, depth: number): Cluster[] {
    const hull = depth === 0 ? cache.getHull(group.group.id, members) : computeHull(members);
    const memberCount = members.length;
    const isSparse = depth === 0 && hull.perimeter > MAX_PERIMETER_FACTOR * Math.sqrt(memberCount);
    if (memberCount === 1 || !(isSparse || coversNonMember(hull, group))) {
      return [{ hull, memberCount }];
    }
    const clusters =
      depth < CLUSTER_DISTANCES.length
        ? findClusters(members, CLUSTER_DISTANCES[depth])
        : members.map((member) => [member]);
    return clusters.flatMap((cluster) => encloseMembers(cluster, group, depth + 1));
  }

  return groups
    .filter(({ members }) => members.length > 0)
    .sort((first, second) => second.members.length - first.members.length)
    .map((group) => ({
      group,
      hulls: encloseMembers(group.members, group, 0)
        .sort((first, second) => second.memberCount - first.memberCount)
        .map(({ hull }) => hull),
    }));
}
