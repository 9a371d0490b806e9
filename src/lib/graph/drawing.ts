import type { Size, Viewport } from "@/types/geometry";

import { createArrowheadPath } from "./arrowheads";
import { isOverview } from "./detailLevel";
import { createDotPaths } from "./dotPaths";
import { createDrawingContext, type DrawingContext } from "./drawingContext";
import { placeEdgeLabels, type EdgeLabel } from "./edgeLabels";
import { createEdgePath } from "./edgePaths";
import type { GroupName } from "./groupNames";
import type { NodeView } from "./names";
import { placeNodeViews } from "./nodeViews";
import { createRegionPaths } from "./regionPaths";
import type { Scene, SceneNode } from "./scene";
import { isHairline, isIncidentEdge, type EdgeBatch } from "./sceneEdges";
import { getSurfaceSize, type Surface } from "./surface";
import type { BatchedPath } from "./svgPath";

/** Below this zoom, hairlines between the dots of a group would only obscure its colour. */
const MIN_GROUPED_HAIRLINE_ZOOM = 0.05;

/** What the canvas mounts for one viewport. */
export interface Drawing {
  surface: Surface;
  /** If false, `nodeViews` are markers among dots, and keep their size on screen. */
  hasAvatars: boolean;
  /** Regions, edges, arrowheads and dots, from back to front. */
  paths: BatchedPath[];
  /** From back to front. Dimmed views are first, and go behind `paths`. */
  nodeViews: NodeView[];
  /** The nodes on the surface that have no view. */
  dotNodes: SceneNode[];
  groupNames: GroupName[];
  edgeLabels: EdgeLabel[];
}

interface DrawingOptions {
  viewport: Viewport;
  canvasSize: Size;
  /** By default larger than `canvasSize`, by a margin for panning. */
  surfaceSize?: Size;
  showLabels: boolean;
  draggedNode?: SceneNode;
}

/** Returns the edges that can reach the surface, without those that the drag overlay draws. */
function listSurfaceBatches(surfaceNodeCount: number, context: DrawingContext): EdgeBatch[] {
  const { scene, zoom, outcodes, draggedNode } = context;
  const hasHairlines = zoom >= MIN_GROUPED_HAIRLINE_ZOOM || !scene.isMostlyGrouped;
  const batches = scene.edgeBatches.filter((batch) => hasHairlines || !isHairline(batch));
  const hasAllEdges = surfaceNodeCount === scene.nodes.length && !draggedNode;
  if (hasAllEdges) return batches;
  return batches.map((batch) => ({
    ...batch,
    edges: batch.edges.filter(
      (edge) =>
        (outcodes[edge.from.index] & outcodes[edge.to.index]) === 0 &&
        !isIncidentEdge(edge, draggedNode),
    ),
  }));
}

function createPaths(
  dotNodes: SceneNode[],
  edgeBatches: EdgeBatch[],
  context: DrawingContext,
): BatchedPath[] {
  const dimmedBatches = edgeBatches.filter(({ prominence }) => prominence === "dimmed");
  const otherBatches = edgeBatches.filter(({ prominence }) => prominence !== "dimmed");
  return [
    ...createRegionPaths(context),
    ...dimmedBatches.map((batch) => createEdgePath(batch, context)),
    ...createDotPaths(dotNodes, true, context),
    ...otherBatches.map((batch) => createEdgePath(batch, context)),
    ...(context.hasAvatars ? otherBatches.map((batch) => createArrowheadPath(batch, context)) : []),
    ...createDotPaths(dotNodes, false, context),
  ].filter(({ pathData }) => pathData !== "");
}

function sortBackToFront(rankedViews: NodeView[]): NodeView[] {
  const undimmedViews = rankedViews.filter(({ node }) => !node.isDimmed);
  return [...undimmedViews, ...rankedViews.filter(({ node }) => node.isDimmed)].reverse();
}

/** Computes a redraw, in time linear in the size of the scene. Names take their space first. */
export function computeDrawing(scene: Scene, options: DrawingOptions): Drawing {
  const { viewport, canvasSize, showLabels, draggedNode } = options;
  const surface = { viewport, size: options.surfaceSize ?? getSurfaceSize(canvasSize) };
  const context = createDrawingContext(scene, surface, canvasSize, draggedNode);
  const { outcodes, hasAvatars } = context;
  const surfaceNodes = scene.rankedNodes.filter(({ index }) => outcodes[index] === 0);

  const { nodeViews, groupNames } = placeNodeViews(surfaceNodes, context);
  const viewNodes = new Set(nodeViews.map(({ node }) => node));
  const dotNodes = surfaceNodes.filter((node) => node !== draggedNode && !viewNodes.has(node));
  const edgeBatches = listSurfaceBatches(surfaceNodes.length, context);
  const paths = createPaths(dotNodes, edgeBatches, context);
  const hasLabels = showLabels && !isOverview(viewport.zoom);
  const edgeLabels = hasLabels ? placeEdgeLabels(edgeBatches, context) : [];
  return {
    surface,
    hasAvatars,
    paths,
    nodeViews: sortBackToFront(nodeViews),
    dotNodes,
    groupNames,
    edgeLabels,
  };
}
