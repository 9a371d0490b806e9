import { NAME_METRICS } from "./metrics";

export const MAX_NODE_VIEW_COUNT = 150;
export const MAX_LABEL_VIEW_COUNT = 150;

/** Below this zoom, connection labels and the names of dimmed people are hidden. */
const OVERVIEW_ZOOM = 0.5;
/** Below this zoom, photos and initials are illegible, so only markers show them. */
const MIN_AVATAR_ZOOM = 0.3;
/** Below this zoom, a large network has far more people on screen than can have a view. */
const MIN_LARGE_NETWORK_AVATAR_ZOOM = 0.35;
/** Below this zoom, nearly every pan starts on a node, so a drag needs a long press. */
export const MIN_DIRECT_DRAG_ZOOM = 0.3;

/** In screen points. A marker is the avatar of a named person among dots. */
export const MARKER_DIAMETER = 24;
const MIN_NAME_FONT_SIZE = 10;

export function isOverview(zoom: number): boolean {
  return zoom < OVERVIEW_ZOOM;
}

/** Returns whether people are drawn as avatars, rather than as dots with a few markers. */
export function areAvatarsShown(personCount: number, zoom: number): boolean {
  const isLargeNetwork = personCount > MAX_NODE_VIEW_COUNT;
  return zoom >= (isLargeNetwork ? MIN_LARGE_NETWORK_AVATAR_ZOOM : MIN_AVATAR_ZOOM);
}

/**
 * Returns the factor from TextMetrics to screen points. It grows more slowly than `zoom`, so that
 * zooming in frees space for any name or label.
 */
export function getTextScale(zoom: number): number {
  return Math.max(Math.sqrt(zoom), MIN_NAME_FONT_SIZE / NAME_METRICS.fontSize);
}

/**
 * Returns the factor at which views are laid out before a transform scales them back. iOS
 * rasterises text and photos at their layout size, so a view that a transform enlarges is blurred.
 * Powers of two let most redraws keep the size of a photo.
 */
export function getLayoutScale(zoom: number): number {
  return 2 ** Math.ceil(Math.log2(Math.max(zoom, OVERVIEW_ZOOM)));
}
