import type { DrawingContext } from "./drawingContext";
import { getEdgeStyle } from "./edgeStyle";
import { clipSegment, getDistance, interpolatePoint } from "./geometry";
import type { EdgeBatch, SceneEdge } from "./sceneEdges";
import { formatWorldPoint } from "./surface";
import type { BatchedPath } from "./svgPath";

function formatClippedEdge(edge: SceneEdge, context: DrawingContext, dashLength?: number): string {
  const { surface, clipBounds, zoom } = context;
  const range = clipSegment(edge, clipBounds);
  if (!range) return "";
  let { start } = range;
  if (dashLength !== undefined) {
    // Starting at a whole number of dash periods keeps the dashes in position between redraws.
    const periodFraction = (2 * dashLength) / (getDistance(edge.from, edge.to) * zoom);
    start -= start % periodFraction;
  }
  const startPoint = formatWorldPoint(interpolatePoint(edge.from, edge.to, start), surface);
  const endPoint = formatWorldPoint(interpolatePoint(edge.from, edge.to, range.end), surface);
  return `M${startPoint}L${endPoint}`;
}

export function createEdgePath(batch: EdgeBatch, context: DrawingContext): BatchedPath {
  const { zoom, nodePoints } = context;
  const style = getEdgeStyle(batch, zoom);
  const dashLength = style.strokeDasharray?.[0];
  const parts: string[] = [];
  for (let index = 0; index < batch.edges.length; index++) {
    const edge = batch.edges[index];
    const fromPoint = nodePoints[edge.from.index];
    const toPoint = nodePoints[edge.to.index];
    if (fromPoint && toPoint) parts.push("M", fromPoint, "L", toPoint);
    else parts.push(formatClippedEdge(edge, context, dashLength));
  }
  // On iOS, a mounted Path keeps its dashes when strokeDasharray becomes undefined.
  const key = dashLength === undefined ? batch.key : `${batch.key} dashed`;
  return { key, pathData: parts.join(""), style };
}
