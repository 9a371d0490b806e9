import type { Bounds } from "@/types/geometry";
import { addToGroup } from "@/utils/collections";

import { OVERVIEW_ZOOM } from "./detailLevel";
import { NAME_METRICS, NODE_DIAMETER } from "./metrics";
import type { SceneNode } from "./scene";

// A marker is a named person in the overview. Its size is constant, in screen points.
export const MARKER_DIAMETER = NODE_DIAMETER * OVERVIEW_ZOOM;
export const MARKER_NAME_METRICS = { fontSize: 11, height: 16, paddingX: 4, maxWidth: 108, gap: 2 };

const MARKER_HEIGHT = MARKER_DIAMETER + MARKER_NAME_METRICS.gap + MARKER_NAME_METRICS.height;
const NAME_WIDTH_RATIO = MARKER_NAME_METRICS.maxWidth / NAME_METRICS.maxWidth;
// The gap between two markers, in screen points.
const MIN_SPACING = 2;
const MAX_SPACING = 20;
/** The amount by which the gap has grown at half of OVERVIEW_ZOOM. */
const SPACING_GROWTH = 12;
/** Up to this many people, every name that fits is shown. */
const SMALL_GROUP_SIZE = 40;

function getMarkerWidth({ nameWidth }: SceneNode): number {
  return Math.max(nameWidth * NAME_WIDTH_RATIO, MARKER_DIAMETER);
}

/** Returns the world rectangle around a marker's avatar and name. */
export function getMarkerBounds(node: SceneNode, zoom: number): Bounds {
  const width = getMarkerWidth(node) / zoom;
  const y = node.y - MARKER_DIAMETER / 2 / zoom;
  return { x: node.x - width / 2, y, width, height: MARKER_HEIGHT / zoom };
}

/** A marker hides more dots at a lower zoom, so markers are spaced further apart there. */
function getSpacing(candidateCount: number, zoom: number): number {
  if (candidateCount <= SMALL_GROUP_SIZE) return MIN_SPACING;
  return Math.min(MIN_SPACING + SPACING_GROWTH * (OVERVIEW_ZOOM / zoom - 1), MAX_SPACING);
}

/**
 * Returns the ringed nodes, and the best-ranked others whose markers do not collide. It considers
 * the whole network, so that a pan never changes the selection.
 */
export function selectMarkerNodes(rankedNodes: SceneNode[], zoom: number): SceneNode[] {
  const candidates = rankedNodes.filter((node) => !node.isDimmed);
  const spacing = getSpacing(candidates.length, zoom);
  const rowHeight = (MARKER_HEIGHT + spacing) / zoom;
  const columnWidth = (MARKER_NAME_METRICS.maxWidth + spacing) / zoom;
  const nearbyMarkersByCell = new Map<string, SceneNode[]>();

  function areColliding(first: SceneNode, second: SceneNode): boolean {
    if (Math.abs(first.y - second.y) >= rowHeight) return false;
    const minDistance = (getMarkerWidth(first) + getMarkerWidth(second)) / 2 + spacing;
    return Math.abs(first.x - second.x) * zoom < minDistance;
  }

  const markerNodes: SceneNode[] = [];
  for (const node of candidates) {
    const row = Math.floor(node.y / rowHeight);
    const column = Math.floor(node.x / columnWidth);
    const nearbyMarkers = nearbyMarkersByCell.get(`${row},${column}`);
    if (!node.isRinged && nearbyMarkers?.some((marker) => areColliding(marker, node))) continue;

    markerNodes.push(node);
    // A marker is listed in all 9 surrounding cells, so that a candidate needs only one lookup.
    for (let rowOffset = -1; rowOffset <= 1; rowOffset++) {
      for (let columnOffset = -1; columnOffset <= 1; columnOffset++) {
        addToGroup(nearbyMarkersByCell, `${row + rowOffset},${column + columnOffset}`, node);
      }
    }
  }
  return markerNodes;
}
