import type { Bounds, Point } from "@/types/geometry";

import { getDotDiameter } from "./dotPaths";
import type { Drawing } from "./drawing";
import { containsPoint, getDistance } from "./geometry";
import { NODE_RADIUS } from "./metrics";
import { getOuterRadius } from "./names";

/** The number of values that `HitMap.dots` holds for each dot. */
const DOT_STRIDE = 3;

/** A node by its index in `Scene.nodes`, and the position at which it is drawn. */
export interface NodeHit extends Point {
  nodeIndex: number;
}

/** The drawn nodes, in a form that is cheap to copy to the UI thread. All in world space. */
export interface HitMap {
  /** From front to back. */
  views: (NodeHit & { radius: number; nameBounds: Bounds | undefined })[];
  /** The node index, x and y of each dot. */
  dots: Float64Array;
  dotRadius: number;
}

export function createHitMap({ nodeViews, dotNodes, surface }: Drawing): HitMap {
  const { zoom } = surface.viewport;
  const dots = new Float64Array(DOT_STRIDE * dotNodes.length);
  dotNodes.forEach(({ index, x, y }, dotIndex) => {
    const offset = DOT_STRIDE * dotIndex;
    dots[offset] = index;
    dots[offset + 1] = x;
    dots[offset + 2] = y;
  });
  const views = nodeViews.map((view) => {
    const { index, x, y } = view.node;
    return { nodeIndex: index, x, y, radius: getOuterRadius(view), nameBounds: view.name?.bounds };
  });
  return {
    views: views.reverse(),
    dots,
    dotRadius: Math.max(getDotDiameter(zoom) / 2 / zoom, NODE_RADIUS),
  };
}

/** Returns the frontmost view whose avatar or name is drawn at `point`. */
export function findViewAt({ views }: HitMap, point: Point): NodeHit | undefined {
  "worklet";
  return views.find(
    (view) =>
      getDistance(view, point) <= view.radius ||
      (view.nameBounds !== undefined && containsPoint(view.nameBounds, point)),
  );
}

export function listDots({ dots }: HitMap): NodeHit[] {
  "worklet";
  const hits: NodeHit[] = [];
  for (let offset = 0; offset < dots.length; offset += DOT_STRIDE) {
    hits.push({ nodeIndex: dots[offset], x: dots[offset + 1], y: dots[offset + 2] });
  }
  return hits;
}

/** Returns the nearest of `nodes` whose centre is within `maxDistance`. */
export function findNearestHit(
  nodes: NodeHit[],
  point: Point,
  maxDistance: number,
): NodeHit | undefined {
  "worklet";
  let nearestNode: NodeHit | undefined;
  let minDistance = maxDistance;
  for (const node of nodes) {
    const distance = getDistance(node, point);
    if (distance > minDistance) continue;
    nearestNode = node;
    minDistance = distance;
  }
  return nearestNode;
}

/** Returns the node that is drawn at `point`, or else the nearest within `maxDistance`. */
export function findNodeNear(
  hitMap: HitMap,
  point: Point,
  maxDistance: number,
): NodeHit | undefined {
  "worklet";
  const dots = listDots(hitMap);
  return (
    findViewAt(hitMap, point) ??
    findNearestHit(dots, point, hitMap.dotRadius) ??
    findNearestHit(dots.concat(hitMap.views), point, maxDistance)
  );
}
