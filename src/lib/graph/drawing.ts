import type { Bounds, Size, Viewport } from "@/types/geometry";

import {
  areAvatarsShown,
  isOverview,
  MAX_LABEL_VIEW_COUNT,
  MAX_NODE_VIEW_COUNT,
} from "./detailLevel";
import { createDotPaths } from "./dotPaths";
import { createEdgePaths, type PathContext } from "./edgePaths";
import { containsPoint, getMidpoint, inflateBounds } from "./geometry";
import { selectMarkerNodes } from "./markers";
import { NAME_METRICS } from "./metrics";
import { isIncidentEdge, type Scene, type SceneEdge, type SceneNode } from "./scene";
import { formatWorldPoint, getSurfaceSize, type Surface } from "./surface";
import type { BatchedPath } from "./svgPath";
import { getWorldBounds } from "./viewport";

/** What the canvas mounts for one viewport. */
export interface Drawing {
  surface: Surface;
  /** Edges, and the dots of nodes that have no view, from back to front. */
  paths: BatchedPath[];
  /** Nodes whose view scales with the zoom. In the overview they have no name. */
  avatarNodes: SceneNode[];
  /** The named nodes of the overview, whose view keeps its size on screen. */
  markerNodes: SceneNode[];
  labeledEdges: SceneEdge[];
}

interface DrawingOptions {
  viewport: Viewport;
  canvasSize: Size;
  showLabels: boolean;
  draggedNode?: SceneNode;
}

function partitionItems<Item>(items: Item[], isMatch: (item: Item) => boolean): [Item[], Item[]] {
  const matches: Item[] = [];
  const others: Item[] = [];
  for (const item of items) {
    if (isMatch(item)) matches.push(item);
    else others.push(item);
  }
  return [matches, others];
}

/** Keeps `maxCount` items, preferred ones first. The order, and so the stacking, is unchanged. */
function limitItems<Item>(items: Item[], maxCount: number, isPreferred: (item: Item) => boolean) {
  if (items.length <= maxCount) return items;
  const [preferredItems, otherItems] = partitionItems(items, isPreferred);
  const keptItems = new Set(preferredItems.concat(otherItems).slice(0, maxCount));
  return items.filter((item) => keptItems.has(item));
}

function createPaths(scene: Scene, dotNodes: SceneNode[], context: PathContext): BatchedPath[] {
  const [dimmedDots, otherDots] = partitionItems(dotNodes, (node) => node.isDimmed);
  const [dimmedBatches, otherBatches] = partitionItems(
    scene.edgeBatches,
    ({ edges }) => edges[0].prominence === "dimmed",
  );
  return [
    ...createEdgePaths(dimmedBatches, context),
    ...createDotPaths(dimmedDots, context),
    ...createEdgePaths(otherBatches, context),
    ...createDotPaths(otherDots, context),
  ];
}

function selectLabeledEdges(scene: Scene, context: PathContext, canvasBounds: Bounds): SceneEdge[] {
  const edges = scene.edges.filter(
    (edge) =>
      edge.connection.label !== undefined &&
      edge.prominence !== "dimmed" &&
      !isIncidentEdge(edge, context.draggedNode) &&
      containsPoint(context.clipBounds, getMidpoint(edge)),
  );
  const isOnCanvas = (edge: SceneEdge) => containsPoint(canvasBounds, getMidpoint(edge));
  return limitItems(edges, MAX_LABEL_VIEW_COUNT, isOnCanvas);
}

/** Makes each node on the surface a marker, an avatar or a dot. */
function classifyNodes({ rankedNodes }: Scene, context: PathContext, canvasBounds: Bounds) {
  const { zoom } = context.surface.viewport;
  const hasAvatars = areAvatarsShown(rankedNodes.length, zoom);
  const namedNodes = new Set(isOverview(zoom) ? selectMarkerNodes(rankedNodes, zoom) : []);
  const surfaceNodes = rankedNodes.filter(({ index }) => context.nodePoints[index] !== undefined);

  // In the overview, the view of a dimmed node would cover the highlighted edges that pass it.
  const canHaveView = (node: SceneNode) =>
    namedNodes.has(node) || (hasAvatars && !(node.isDimmed && isOverview(zoom)));
  const isOnCanvas = (node: SceneNode) => containsPoint(canvasBounds, node);
  const viewNodes = limitItems(surfaceNodes.filter(canHaveView), MAX_NODE_VIEW_COUNT, isOnCanvas);

  const [markerNodes, avatarNodes] = partitionItems(viewNodes, (node) => namedNodes.has(node));
  const drawnNodes = new Set([...viewNodes, context.draggedNode]);
  const dotNodes = surfaceNodes.filter((node) => !drawnNodes.has(node));
  return { markerNodes, avatarNodes, dotNodes };
}

/** Computes a redraw, in time linear in the size of the scene. */
export function computeDrawing(scene: Scene, options: DrawingOptions): Drawing {
  const { viewport, canvasSize, showLabels, draggedNode } = options;
  const surface = { viewport, size: getSurfaceSize(canvasSize) };
  const canvasBounds = getWorldBounds(viewport, canvasSize);
  // The name of a node just outside the surface can overlap the surface.
  const clipMargin = NAME_METRICS.maxWidth / 2;
  const clipBounds = inflateBounds(getWorldBounds(viewport, surface.size), clipMargin);
  const nodePoints = scene.nodes.map((node) =>
    containsPoint(clipBounds, node) ? formatWorldPoint(node, surface) : undefined,
  );
  const context = { surface, clipBounds, nodePoints, draggedNode };

  const { markerNodes, avatarNodes, dotNodes } = classifyNodes(scene, context, canvasBounds);
  const hasLabels = showLabels && !isOverview(viewport.zoom);
  return {
    surface,
    paths: createPaths(scene, dotNodes, context),
    avatarNodes,
    markerNodes,
    labeledEdges: hasLabels ? selectLabeledEdges(scene, context, canvasBounds) : [],
  };
}
