import type { Connection } from "@/types/entities";
import type { Bounds, Size } from "@/types/geometry";

import { MAX_LABEL_VIEW_COUNT } from "./detailLevel";
import type { DrawingContext } from "./drawingContext";
import {
  containsPoint,
  getCenteredBounds,
  getDistance,
  getMidpoint,
  interpolatePoint,
} from "./geometry";
import { limitItems } from "./limitItems";
import { LABEL_METRICS } from "./metrics";
import type { EdgeBatch, SceneEdge } from "./sceneEdges";
import { layOutText, type PlacedText } from "./textLayout";

/** The positions to try along an edge, as fractions of its length. */
const EDGE_FRACTIONS = [0.5, 0.56, 0.44, 0.62, 0.38, 0.7, 0.3, 0.8, 0.2];
/** The positions to try across an edge. At ±1 a label only touches its line. */
const SIDE_SHIFTS = [0, 0.9, -0.9];

export interface EdgeLabel extends PlacedText {
  connection: Connection;
  color: string;
}

function findFreeBounds(
  { from, to }: SceneEdge,
  { width, height }: Size,
  { obstacles }: DrawingContext,
): Bounds | undefined {
  const length = getDistance(from, to);
  if (length === 0) return undefined;
  const normal = { x: (from.y - to.y) / length, y: (to.x - from.x) / length };
  const maxShift = (Math.abs(normal.x) * width + Math.abs(normal.y) * height) / 2;
  for (const shift of SIDE_SHIFTS) {
    for (const fraction of EDGE_FRACTIONS) {
      const { x, y } = interpolatePoint(from, to, fraction);
      const center = { x: x + normal.x * shift * maxShift, y: y + normal.y * shift * maxShift };
      const bounds = getCenteredBounds(center, width, height);
      if (obstacles.isFree(bounds)) return bounds;
    }
  }
  return undefined;
}

/** Places each label at the free position nearest to its edge's midpoint, and omits it without one. */
export function placeEdgeLabels(batches: EdgeBatch[], context: DrawingContext): EdgeLabel[] {
  const { clipBounds, canvasBounds, textUnit, obstacles } = context;
  const isLabeled = (edge: SceneEdge) =>
    edge.connection.label !== undefined && containsPoint(clipBounds, getMidpoint(edge));
  const candidates = batches
    .filter(({ prominence }) => prominence !== "dimmed")
    .flatMap(({ edges, color }) => edges.filter(isLabeled).map((edge) => ({ edge, color })));

  return limitItems(candidates, MAX_LABEL_VIEW_COUNT, ({ edge }) =>
    containsPoint(canvasBounds, getMidpoint(edge)),
  ).flatMap(({ edge, color }) => {
    const { text, width, height } = layOutText(edge.connection.label ?? "", LABEL_METRICS);
    const bounds = findFreeBounds(
      edge,
      { width: width * textUnit, height: height * textUnit },
      context,
    );
    if (!bounds) return [];
    obstacles.addRectangle(bounds);
    return { connection: edge.connection, color, text, bounds };
  });
}
