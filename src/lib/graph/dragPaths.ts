import type { Point } from "@/types/geometry";

import { getEdgeStyle } from "./edgeStyle";
import { batchEdges, isIncidentEdge, type Scene, type SceneNode } from "./scene";
import { formatWorldPoint, type Surface } from "./surface";
import type { PathStyle } from "./svgPath";

/** Dragged edges are rasterised on every frame, so only this many, the shortest, are drawn. */
const MAX_DRAGGED_EDGE_COUNT = 200;

export interface DraggedEdgeBatch {
  key: string;
  style: PathStyle;
  /** The formatted position of the end of each edge that does not move. */
  fixedPoints: string[];
}

export function batchDraggedEdges(
  scene: Scene,
  node: SceneNode,
  surface: Surface,
): DraggedEdgeBatch[] {
  const edges = scene.edges
    .filter((edge) => isIncidentEdge(edge, node))
    .sort((first, second) => first.length - second.length)
    .slice(0, MAX_DRAGGED_EDGE_COUNT);
  return batchEdges(edges).map((batch) => ({
    key: batch.key,
    style: getEdgeStyle(batch, surface.viewport.zoom),
    fixedPoints: batch.edges.map(({ from, to }) =>
      formatWorldPoint(from === node ? to : from, surface),
    ),
  }));
}

export function formatDraggedEdges(fixedPoints: string[], position: Point, surface: Surface) {
  "worklet";
  const draggedPoint = formatWorldPoint(position, surface);
  return fixedPoints.map((fixedPoint) => `M${fixedPoint}L${draggedPoint}`).join("");
}
