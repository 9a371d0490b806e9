import type { Bounds, Size } from "@/types/geometry";

import { areAvatarsShown, getTextScale } from "./detailLevel";
import { inflateBounds } from "./geometry";
import { NAME_METRICS } from "./metrics";
import { createObstacles, type Obstacles } from "./obstacles";
import type { Scene, SceneNode } from "./scene";
import { formatWorldPoint, type Surface } from "./surface";
import { getWorldBounds } from "./viewport";

/** The values that the steps of one redraw share. Every rectangle is in world space. */
export interface DrawingContext {
  scene: Scene;
  surface: Surface;
  zoom: number;
  /** World units per point of TextMetrics. */
  textUnit: number;
  hasAvatars: boolean;
  canvasBounds: Bounds;
  /** Nothing is drawn outside this rectangle. */
  clipBounds: Bounds;
  /** By node index, a bit for each side of `clipBounds` that the node is beyond. 0 inside. */
  outcodes: Uint8Array;
  /** By node index, the formatted position of each node inside `clipBounds`, else "". */
  nodePoints: string[];
  /** Each step that places text avoids these, and adds its own. */
  obstacles: Obstacles;
  /** The drag overlay draws this node and its edges. */
  draggedNode: SceneNode | undefined;
}

export function createDrawingContext(
  scene: Scene,
  surface: Surface,
  canvasSize: Size,
  draggedNode: SceneNode | undefined,
): DrawingContext {
  const { viewport } = surface;
  const { zoom } = viewport;
  // The name of a node just outside the surface can overlap the surface.
  const clipBounds = inflateBounds(
    getWorldBounds(viewport, surface.size),
    NAME_METRICS.maxLineWidth / 2,
  );
  const { x: left, y: top } = clipBounds;
  const right = left + clipBounds.width;
  const bottom = top + clipBounds.height;
  const outcodes = new Uint8Array(scene.nodes.length);
  const nodePoints = scene.nodes.map((node, index) => {
    const { x, y } = node;
    const outcode =
      (x < left ? 1 : 0) | (x > right ? 2 : 0) | (y < top ? 4 : 0) | (y > bottom ? 8 : 0);
    outcodes[index] = outcode;
    return outcode === 0 ? formatWorldPoint(node, surface) : "";
  });

  return {
    scene,
    surface,
    zoom,
    textUnit: getTextScale(zoom) / zoom,
    hasAvatars: areAvatarsShown(scene.undimmedCount, zoom),
    canvasBounds: getWorldBounds(viewport, canvasSize),
    clipBounds,
    outcodes,
    nodePoints,
    obstacles: createObstacles(zoom),
    draggedNode,
  };
}
