import type { Connection } from "@/types/entities";
import type { Bounds, Point } from "@/types/geometry";

import { isOverview } from "./detailLevel";
import type { Drawing } from "./drawing";
import { containsPoint, getDistance, getDistanceToSegment } from "./geometry";
import { getMarkerBounds } from "./markers";
import { NODE_RADIUS } from "./metrics";
import type { Scene, SceneEdge, SceneNode } from "./scene";
import { getLabelBounds, getNameBounds } from "./textBounds";

// Tolerances are in screen points. Every `point` is in world space.
const MIN_NODE_TOUCH_RADIUS = 22;
const EDGE_TOUCH_DISTANCE = 16;

/** The node positions, in a form that is cheap to copy to the UI thread. */
export interface NodeHitMap {
  /** Interleaved by node index: x0, y0, x1, y1, … */
  coordinates: Float64Array;
  markers: { nodeIndex: number; bounds: Bounds }[];
}

type TapTarget =
  { kind: "person"; personId: string } | { kind: "connection"; connection: Connection };

export function createNodeHitMap(scene: Scene, { markerNodes, surface }: Drawing): NodeHitMap {
  const coordinates = new Float64Array(2 * scene.nodes.length);
  for (const { index, x, y } of scene.nodes) {
    coordinates[2 * index] = x;
    coordinates[2 * index + 1] = y;
  }
  const markers = markerNodes.map((node) => ({
    nodeIndex: node.index,
    bounds: getMarkerBounds(node, surface.viewport.zoom),
  }));
  return { coordinates, markers };
}

export function getNodePosition({ coordinates }: NodeHitMap, nodeIndex: number): Point {
  "worklet";
  return { x: coordinates[2 * nodeIndex], y: coordinates[2 * nodeIndex + 1] };
}

/** Returns the index of the marker at `point`, or else of the nearest node within touch radius. */
export function findNodeIndex(hitMap: NodeHitMap, point: Point, zoom: number): number | undefined {
  "worklet";
  const marker = hitMap.markers.find(({ bounds }) => containsPoint(bounds, point));
  if (marker) return marker.nodeIndex;

  let nearestIndex: number | undefined;
  let minDistance = Math.max(NODE_RADIUS, MIN_NODE_TOUCH_RADIUS / zoom);
  for (let index = 0; index < hitMap.coordinates.length / 2; index++) {
    const distance = getDistance(getNodePosition(hitMap, index), point);
    if (distance <= minDistance) {
      nearestIndex = index;
      minDistance = distance;
    }
  }
  return nearestIndex;
}

function findNode(scene: Scene, drawing: Drawing, point: Point): SceneNode | undefined {
  const { zoom } = drawing.surface.viewport;
  const nodeIndex = findNodeIndex(createNodeHitMap(scene, drawing), point, zoom);
  if (nodeIndex !== undefined) return scene.nodes[nodeIndex];
  if (isOverview(zoom)) return undefined;
  return drawing.avatarNodes.find((node) => containsPoint(getNameBounds(node), point));
}

function findEdge(scene: Scene, drawing: Drawing, point: Point): SceneEdge | undefined {
  const { labeledEdges, surface } = drawing;
  const labeledEdge = labeledEdges.findLast((edge) => containsPoint(getLabelBounds(edge), point));
  if (labeledEdge) return labeledEdge;

  let nearestEdge: SceneEdge | undefined;
  let minDistance = EDGE_TOUCH_DISTANCE / surface.viewport.zoom;
  for (const edge of scene.edges) {
    if (edge.prominence === "dimmed") continue;
    const distance = getDistanceToSegment(point, edge);
    if (distance <= minDistance) {
      nearestEdge = edge;
      minDistance = distance;
    }
  }
  return nearestEdge;
}

/** Tests from front to back: nodes, names, connection labels, lines. */
export function findTapTarget(scene: Scene, drawing: Drawing, point: Point): TapTarget | undefined {
  const node = findNode(scene, drawing, point);
  if (node) return { kind: "person", personId: node.person.id };
  const edge = findEdge(scene, drawing, point);
  return edge && { kind: "connection", connection: edge.connection };
}
