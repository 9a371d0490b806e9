import type { Point } from "@/types/geometry";
import { groupBy } from "@/utils/collections";

import { getEdgeStyle } from "./edgeStyle";
import { getDistance } from "./geometry";
import type { Scene, SceneNode } from "./scene";
import { isIncidentEdge } from "./sceneEdges";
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
  const neighbors = scene.edgeBatches.flatMap((batch) =>
    batch.edges
      .filter((edge) => isIncidentEdge(edge, node))
      .map(({ from, to }) => ({
        batch,
        neighbor: from === node ? to : from,
        length: getDistance(from, to),
      })),
  );
  neighbors.sort((first, second) => first.length - second.length);
  const neighborsByBatch = groupBy(
    neighbors.slice(0, MAX_DRAGGED_EDGE_COUNT),
    ({ batch }) => batch,
  );
  return Array.from(neighborsByBatch, ([batch, batchNeighbors]) => ({
    key: batch.key,
    // The overlay's low resolution would hide a hairline.
    style: getEdgeStyle({ ...batch, prominence: "regular" }, surface.viewport.zoom),
    fixedPoints: batchNeighbors.map(({ neighbor }) => formatWorldPoint(neighbor, surface)),
  }));
}

export function formatDraggedEdges(fixedPoints: string[], position: Point, surface: Surface) {
  "worklet";
  const draggedPoint = formatWorldPoint(position, surface);
  return fixedPoints.map((fixedPoint) => `M${fixedPoint}L${draggedPoint}`).join("");
}
