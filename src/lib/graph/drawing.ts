import type { Size, Viewport } from "@/types/geometry";

import { MIN_AVATAR_ZOOM, OVERVIEW_ZOOM } from "./detailLevel";
import { createDotPaths } from "./dotPaths";
import { createEdgePaths, type PathContext } from "./edgePaths";
import { containsPoint, getMidpoint, inflateBounds } from "./geometry";
import { selectMarkerNodes } from "./markers";
import { NAME_METRICS } from "./metrics";
import { isIncidentEdge, type Scene, type SceneEdge, type SceneNode } from "./scene";
import { formatWorldPoint, getSurfaceSize, type BatchedPath, type Surface } from "./surface";
import { getWorldBounds } from "./viewport";

const MAX_NODE_VIEW_COUNT = 150;
const MAX_LABEL_VIEW_COUNT = 150;

/** What the canvas mounts for one viewport. */
export interface Drawing {
  surface: Surface;
  /** Edges, and the dots of nodes that have no view, from back to front. */
  paths: BatchedPath[];
  /** Nodes whose view scales with the zoom. */
  avatarNodes: SceneNode[];
  /** Nodes whose view keeps its size on screen. */
  markerNodes: SceneNode[];
  labeledEdges: SceneEdge[];
  /** In the overview `markerNodes` have names. Otherwise `avatarNodes` have them. */
  isOverview: boolean;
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
  for (const item of items) (isMatch(item) ? matches : others).push(item);
  return [matches, others];
}

function excludeItems<Item>(items: Item[], excludedItems: (Item | undefined)[]): Item[] {
  const excludedSet = new Set(excludedItems);
  return items.filter((item) => !excludedSet.has(item));
}

/** Keeps `maxCount` items, preferred ones first. The order, and so the stacking, is unchanged. */
function limitItems<Item>(items: Item[], maxCount: number, isPreferred: (item: Item) => boolean) {
  if (items.length <= maxCount) return items;
  const keptItems = new Set(partitionItems(items, isPreferred).flat().slice(0, maxCount));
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

function findLabeledEdges(scene: Scene, { clipBounds, draggedNode }: PathContext): SceneEdge[] {
  return scene.edges.filter(
    (edge) =>
      edge.connection.label !== undefined &&
      edge.prominence !== "dimmed" &&
      !isIncidentEdge(edge, draggedNode) &&
      containsPoint(clipBounds, getMidpoint(edge)),
  );
}

/** Computes a redraw, in time linear in the size of the scene. */
export function computeDrawing(scene: Scene, options: DrawingOptions): Drawing {
  const { viewport, canvasSize, showLabels, draggedNode } = options;
  const isOverview = viewport.zoom < OVERVIEW_ZOOM;
  const surface = { viewport, size: getSurfaceSize(canvasSize) };
  const canvasBounds = getWorldBounds(viewport, canvasSize);
  const surfaceBounds = getWorldBounds(viewport, surface.size);
  const clipBounds = inflateBounds(surfaceBounds, NAME_METRICS.maxWidth / 2);
  const nodePoints = scene.nodes.map((node) =>
    containsPoint(clipBounds, node) ? formatWorldPoint(node, surface) : undefined,
  );
  const context = { surface, clipBounds, nodePoints, draggedNode };
  const isOnSurface = (node: SceneNode) => nodePoints[node.index] !== undefined;
  const isOnCanvas = (node: SceneNode) => containsPoint(canvasBounds, node);

  const namedNodes = isOverview ? selectMarkerNodes(scene.rankedNodes, viewport.zoom) : [];
  const markerNodes = limitItems(namedNodes.filter(isOnSurface), MAX_NODE_VIEW_COUNT, isOnCanvas);
  const otherNodes = excludeItems(scene.rankedNodes.filter(isOnSurface), markerNodes);

  // In the overview, the view of a dimmed node would cover the highlighted edges that pass it.
  const canHaveAvatar = (node: SceneNode) =>
    viewport.zoom >= MIN_AVATAR_ZOOM && !(isOverview && node.isDimmed);
  const maxAvatarCount = MAX_NODE_VIEW_COUNT - markerNodes.length;
  const avatarNodes = limitItems(otherNodes.filter(canHaveAvatar), maxAvatarCount, isOnCanvas);
  const dotNodes = excludeItems(otherNodes, [...avatarNodes, draggedNode]);

  const labeledEdges = limitItems(
    showLabels && !isOverview ? findLabeledEdges(scene, context) : [],
    MAX_LABEL_VIEW_COUNT,
    (edge) => containsPoint(canvasBounds, getMidpoint(edge)),
  );
  const paths = createPaths(scene, dotNodes, context);
  return { surface, paths, avatarNodes, markerNodes, labeledEdges, isOverview };
}
