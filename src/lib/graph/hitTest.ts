import type { Connection } from "@/types/entities";
import type { Point } from "@/types/geometry";

import type { Drawing } from "./drawing";
import { containsPoint, getDistanceToSegment, inflateBounds } from "./geometry";
import {
  createHitMap,
  findNearestHit,
  findNodeNear,
  findViewAt,
  listDots,
  type NodeHit,
} from "./hitMap";
import { NODE_RADIUS } from "./metrics";
import type { Scene } from "./scene";
import { isHairline } from "./sceneEdges";

// In screen points.
/** Half of the smallest touch target. */
export const TOUCH_RADIUS = 22;
const EDGE_TOUCH_DISTANCE = 16;
/** Makes the name of a group a full touch target. */
const GROUP_NAME_TOUCH_MARGIN = 14;
/** In Connect mode, a tap this far outside an avatar still picks the person. */
const CONNECT_TOUCH_MARGIN = 24;

type TapTarget =
  | { kind: "person"; personId: string }
  | { kind: "group"; groupId: string }
  | { kind: "connection"; connection: Connection };

function findNearestConnection(
  scene: Scene,
  drawing: Drawing,
  point: Point,
): Connection | undefined {
  let nearestConnection: Connection | undefined;
  let minDistance = EDGE_TOUCH_DISTANCE / drawing.surface.viewport.zoom;
  for (const batch of scene.edgeBatches) {
    // Among dots, hairlines cover the whole canvas, and would leave no background to double-tap.
    if (batch.prominence === "dimmed" || (!drawing.hasAvatars && isHairline(batch))) continue;
    for (const edge of batch.edges) {
      const distance = getDistanceToSegment(point, edge);
      if (distance > minDistance) continue;
      nearestConnection = edge.connection;
      minDistance = distance;
    }
  }
  return nearestConnection;
}

/**
 * Returns what is drawn at the world `point`, from front to back, or else what is near it. In
 * Connect mode, a nearby person takes precedence over everything else.
 */
export function findTapTarget(
  scene: Scene,
  drawing: Drawing,
  point: Point,
  isConnectModeActive: boolean,
): TapTarget | undefined {
  const { zoom } = drawing.surface.viewport;
  const hitMap = createHitMap(drawing);

  function createPersonTarget(hit: NodeHit | undefined): TapTarget | undefined {
    return hit && { kind: "person", personId: scene.nodes[hit.nodeIndex].person.id };
  }

  function createConnectionTarget(connection: Connection | undefined): TapTarget | undefined {
    return connection && { kind: "connection", connection };
  }

  function findGroup(margin: number): TapTarget | undefined {
    const name = drawing.groupNames.find(({ bounds }) =>
      containsPoint(inflateBounds(bounds, margin / zoom), point),
    );
    return name && { kind: "group", groupId: name.group.group.id };
  }

  const label = createConnectionTarget(
    drawing.edgeLabels.find(({ bounds }) => containsPoint(bounds, point))?.connection,
  );
  if (isConnectModeActive) {
    const person = createPersonTarget(
      findNodeNear(hitMap, point, NODE_RADIUS + CONNECT_TOUCH_MARGIN / zoom),
    );
    return person ?? label ?? createConnectionTarget(findNearestConnection(scene, drawing, point));
  }
  return (
    createPersonTarget(findViewAt(hitMap, point)) ??
    findGroup(0) ??
    label ??
    createPersonTarget(findNearestHit(listDots(hitMap), point, hitMap.dotRadius)) ??
    createPersonTarget(findNearestHit(hitMap.views, point, TOUCH_RADIUS / zoom)) ??
    findGroup(GROUP_NAME_TOUCH_MARGIN) ??
    createConnectionTarget(findNearestConnection(scene, drawing, point))
  );
}
