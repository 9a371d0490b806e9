import { NAME_METRICS, type NameMetrics } from "./metrics";

export const MAX_NODE_VIEW_COUNT = 150;
export const MAX_LABEL_VIEW_COUNT = 150;

/** Below this zoom, connection labels are hidden and only markers show a name. */
export const OVERVIEW_ZOOM = 0.5;
/** Below this zoom, photos and initials are illegible, so only markers show them. */
const MIN_AVATAR_ZOOM = 0.2;
/** Below this zoom, a large network has far more people on screen than can have a view. */
const MIN_LARGE_NETWORK_AVATAR_ZOOM = 0.35;
/** Below this zoom, nearly every pan starts on a node, so a drag needs a long press. */
export const MIN_DIRECT_DRAG_ZOOM = 0.3;

export function isOverview(zoom: number): boolean {
  return zoom < OVERVIEW_ZOOM;
}

/** Returns whether the nodes that are not markers are drawn as avatars rather than as dots. */
export function areAvatarsShown(personCount: number, zoom: number): boolean {
  const isLargeNetwork = personCount > MAX_NODE_VIEW_COUNT;
  return zoom >= (isLargeNetwork ? MIN_LARGE_NETWORK_AVATAR_ZOOM : MIN_AVATAR_ZOOM);
}

/**
 * Returns the factor at which views are laid out before a transform scales them back. iOS
 * rasterises text and photos at their layout size, so a view that a transform enlarges is blurred.
 * Powers of two let most redraws keep the layout.
 */
export function getLayoutScale(zoom: number): number {
  return 2 ** Math.ceil(Math.log2(Math.max(zoom, OVERVIEW_ZOOM)));
}

export function scaleNameMetrics(scale: number): NameMetrics {
  return {
    fontSize: NAME_METRICS.fontSize * scale,
    height: NAME_METRICS.height * scale,
    paddingX: NAME_METRICS.paddingX * scale,
    maxWidth: NAME_METRICS.maxWidth * scale,
    gap: NAME_METRICS.gap * scale,
  };
}
