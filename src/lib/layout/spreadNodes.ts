import { ORIGIN } from "@/lib/graph/geometry";
import type { Point } from "@/types/geometry";
import type { TaskGenerator } from "@/types/task";

import { getEllipseRadius, getRadiusForArea } from "./ellipse";
import { centerPoints, getCentroid, scalePoint } from "./points";
import {
  AREA_PER_MEMBER,
  ASPECT_RATIO,
  GROUP_ASPECT_RATIO,
  GROUPED_SCALE,
  MAX_SCALE,
  MIN_AREA_PER_NODE,
  MIN_UNSCALED_NODE_COUNT,
} from "./settings";
import type { LayoutGraph } from "./types";

function sortByRadius(points: Point[], aspectRatio: number) {
  return points
    .map((point) => ({ point, radius: getEllipseRadius(point, aspectRatio) }))
    .sort((first, second) => first.radius - second.radius);
}

/**
 * Moves nodes outward until each ellipse around the origin has MIN_AREA_PER_NODE for the nodes in
 * it, then enlarges a graph that is small or has groups. Links compress the centre of a graph, and
 * separating pairs of nodes would take hundreds of passes to expand it.
 */
export function* spreadNodes({ nodes, groups }: LayoutGraph): TaskGenerator {
  const entries = sortByRadius(nodes, ASPECT_RATIO);
  yield;
  const smallGraphScale = Math.min(Math.sqrt(MIN_UNSCALED_NODE_COUNT / nodes.length), MAX_SCALE);
  const scale = Math.max(smallGraphScale, groups.length > 0 ? GROUPED_SCALE : 1);
  entries.forEach(({ point, radius }, innerNodeCount) => {
    const minRadius = getRadiusForArea(innerNodeCount * MIN_AREA_PER_NODE);
    if (radius > 0) scalePoint(point, scale * Math.max(1, minRadius / radius));
  });
}

/** Moves the members of each group along rays from its centroid, to fill an ellipse evenly. */
export function* spreadMembers({ groups }: LayoutGraph): TaskGenerator {
  for (const members of groups) {
    const centroid = getCentroid(members);
    centerPoints(members, ORIGIN);
    sortByRadius(members, GROUP_ASPECT_RATIO).forEach(({ point, radius }, innerMemberCount) => {
      const area = innerMemberCount * AREA_PER_MEMBER;
      if (radius > 0) scalePoint(point, getRadiusForArea(area, GROUP_ASPECT_RATIO) / radius);
    });
    centerPoints(members, centroid);
    yield;
  }
}
