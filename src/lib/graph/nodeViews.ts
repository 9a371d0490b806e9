import { clampNumber } from "@/utils/clampNumber";

import { isOverview, MARKER_DIAMETER, MAX_NODE_VIEW_COUNT } from "./detailLevel";
import type { DrawingContext } from "./drawingContext";
import { containsPoint, getCenteredBounds } from "./geometry";
import { placeGroupNames, type GroupName } from "./groupNames";
import { limitItems } from "./limitItems";
import { NODE_RADIUS } from "./metrics";
import {
  expandNames,
  getOuterRadius,
  placeShortestName,
  placeShortestNames,
  type NodeView,
} from "./names";
import { isPinned, type SceneNode } from "./scene";

/** Below this zoom, markers are only for what characterises the network. */
const MIN_ANY_MARKER_ZOOM = 0.17;
/** Up to this many candidates, every marker that fits is shown. */
const MAX_UNSPACED_MARKER_COUNT = 40;
/** In screen points. With more candidates, markers keep up to this distance, to leave dots visible. */
const MAX_MARKER_SPACING = 14;
const SPACING_PER_CANDIDATE = 0.15;
/** In screen points. Of many candidates, only the first in each square of this size is tried. */
const CANDIDATE_CELL_SIZE = 64;
const CELL_KEY_STRIDE = 2 ** 15;

interface NamedElements {
  /** By rank. */
  nodeViews: NodeView[];
  groupNames: GroupName[];
}

function limitViewCount(nodes: SceneNode[], { canvasBounds }: DrawingContext): SceneNode[] {
  return limitItems(nodes, MAX_NODE_VIEW_COUNT, (node) => containsPoint(canvasBounds, node));
}

/** Gives each node an avatar. People get their shortest names first, and longer ones after the groups. */
function placeAvatars(surfaceNodes: SceneNode[], context: DrawingContext): NamedElements {
  const nodeViews = limitViewCount(surfaceNodes, context).map((node): NodeView => ({
    node,
    radius: NODE_RADIUS,
  }));
  for (const view of nodeViews) context.obstacles.addCircle(view.node, getOuterRadius(view), view);
  const namedViews = isOverview(context.zoom)
    ? nodeViews.filter(({ node }) => !node.isDimmed || isPinned(node))
    : nodeViews;
  placeShortestNames(namedViews, context);
  const groupNames = placeGroupNames(context);
  expandNames(namedViews, context);
  return { nodeViews, groupNames };
}

/** The cells are fixed in world space, so that a pan keeps the same candidates. */
function keepFirstInEachCell(nodes: SceneNode[], cellSize: number): SceneNode[] {
  const cellKeys = new Set<number>();
  return nodes.filter(({ x, y }) => {
    const cellKey = Math.floor(x / cellSize) * CELL_KEY_STRIDE + Math.floor(y / cellSize);
    if (cellKeys.has(cellKey)) return false;
    cellKeys.add(cellKey);
    return true;
  });
}

/** Far out, groups stand for their members, and grey dots are named only if all dots are grey. */
function listMarkerCandidates({ scene, zoom }: DrawingContext): SceneNode[] {
  const isDistant = zoom < MIN_ANY_MARKER_ZOOM;
  if (isDistant && scene.isMostlyGrouped) return [];
  const nodes = scene.rankedNodes.slice(scene.pinnedNodes.length).filter((node) => !node.isDimmed);
  const hasColoredNode = nodes.at(0)?.dotColor !== undefined;
  const isSparse = nodes.length <= MAX_UNSPACED_MARKER_COUNT;
  return isDistant && hasColoredNode && !isSparse
    ? nodes.filter((node) => node.dotColor !== undefined)
    : nodes;
}

/** Names the pinned nodes, then the groups, then the best-ranked people whose markers fit. */
function placeMarkers(context: DrawingContext): NamedElements {
  const { scene, obstacles, outcodes, zoom } = context;
  const radius = MARKER_DIAMETER / 2 / zoom;
  const nodeViews = scene.pinnedNodes
    .filter(({ index }) => outcodes[index] === 0)
    .map((node): NodeView => ({ node, radius }));
  for (const view of nodeViews) obstacles.addCircle(view.node, getOuterRadius(view), view);
  placeShortestNames(nodeViews, context);
  const groupNames = placeGroupNames(context);

  const candidates = listMarkerCandidates(context);
  const exceedsViewLimit = candidates.length > MAX_NODE_VIEW_COUNT;
  const spacing = SPACING_PER_CANDIDATE * (candidates.length - MAX_UNSPACED_MARKER_COUNT);
  const margin = clampNumber(spacing, 0, MAX_MARKER_SPACING) / zoom;
  const extent = 2 * (radius + margin);
  const surfaceCandidates = candidates.filter(({ index }) => outcodes[index] === 0);
  const spacedCandidates = exceedsViewLimit
    ? keepFirstInEachCell(surfaceCandidates, CANDIDATE_CELL_SIZE / zoom)
    : surfaceCandidates;
  for (const node of spacedCandidates) {
    if (nodeViews.length === MAX_NODE_VIEW_COUNT) break;
    const view = { node, radius };
    if (!obstacles.isFree(getCenteredBounds(node, extent, extent))) continue;
    if (!placeShortestName(view, context, { margin })) continue;
    obstacles.addCircle(node, radius, view);
    nodeViews.push(view);
  }
  expandNames(nodeViews, context);
  return { nodeViews, groupNames };
}

/** Chooses the nodes that get a view, and places their names and those of the groups. */
export function placeNodeViews(surfaceNodes: SceneNode[], context: DrawingContext): NamedElements {
  return context.hasAvatars ? placeAvatars(surfaceNodes, context) : placeMarkers(context);
}
