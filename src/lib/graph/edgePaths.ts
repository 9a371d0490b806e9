import type { Bounds } from "@/types/geometry";

import { getEdgeStyle } from "./edgeStyle";
import { clipSegment, interpolatePoint } from "./geometry";
import { isIncidentEdge, type EdgeBatch, type SceneEdge, type SceneNode } from "./scene";
import { formatWorldPoint, type Surface } from "./surface";
import type { BatchedPath } from "./svgPath";

export interface PathContext {
  surface: Surface;
  /** The world rectangle outside which nothing is drawn. */
  clipBounds: Bounds;
  /** The formatted position of each node inside `clipBounds`, by node index. */
  nodePoints: (string | undefined)[];
  /** The drag overlay draws this node and its edges. */
  draggedNode?: SceneNode;
}

function formatClippedEdge(edge: SceneEdge, context: PathContext, dashLength?: number): string {
  const { surface, clipBounds } = context;
  const range = clipSegment(edge, clipBounds);
  if (!range) return "";
  let { start } = range;
  if (dashLength !== undefined) {
    // Starting at a whole number of dash periods keeps the dashes in position between redraws.
    const periodFraction = (2 * dashLength) / (edge.length * surface.viewport.zoom);
    start -= start % periodFraction;
  }
  const startPoint = formatWorldPoint(interpolatePoint(edge.from, edge.to, start), surface);
  const endPoint = formatWorldPoint(interpolatePoint(edge.from, edge.to, range.end), surface);
  return `M${startPoint}L${endPoint}`;
}

function createEdgePath(batch: EdgeBatch, context: PathContext): BatchedPath {
  const { surface, nodePoints, draggedNode } = context;
  const style = getEdgeStyle(batch, surface.viewport.zoom);
  const dashLength = style.strokeDasharray?.[0];
  const segments = batch.edges.map((edge) => {
    if (isIncidentEdge(edge, draggedNode)) return "";
    const startPoint = nodePoints[edge.from.index];
    const endPoint = nodePoints[edge.to.index];
    return startPoint && endPoint
      ? `M${startPoint}L${endPoint}`
      : formatClippedEdge(edge, context, dashLength);
  });
  // On iOS, a mounted Path keeps its dashes when strokeDasharray becomes undefined.
  const key = dashLength === undefined ? batch.key : `${batch.key} dashed`;
  return { key, pathData: segments.join(""), style };
}

export function createEdgePaths(batches: EdgeBatch[], context: PathContext): BatchedPath[] {
  return batches
    .map((batch) => createEdgePath(batch, context))
    .filter(({ pathData }) => pathData !== "");
}
