import type { Size, Viewport } from "@/types/geometry";
import { clampNumber } from "@/utils/clampNumber";

import type { TreeLayout } from "./types";

const FIT_PADDING = 8;
/** A name is about 10 pt at this zoom, at which four generations fit a width of 390. */
const MIN_READABLE_ZOOM = 0.75;
const MAX_FIT_ZOOM = 1.25;

/** Returns the zoom at which the whole tree is visible. */
export function computeFitZoom(treeSize: Size, canvasSize: Size): number {
  return Math.min(
    (canvasSize.width - 2 * FIT_PADDING) / treeSize.width,
    (canvasSize.height - 2 * FIT_PADDING) / treeSize.height,
  );
}

/** A tree that is too high to be readable as a whole fits by its width alone, up to full size. */
function chooseZoom(treeSize: Size, canvasSize: Size): number {
  const fitZoom = computeFitZoom(treeSize, canvasSize);
  if (fitZoom >= MIN_READABLE_ZOOM) return Math.min(fitZoom, MAX_FIT_ZOOM);
  const widthZoom = computeFitZoom(treeSize, { ...canvasSize, height: Infinity });
  return clampNumber(widthZoom, MIN_READABLE_ZOOM, 1);
}

/** Returns the centre nearest to `target` that wastes no room beyond the tree's edges, on one axis. */
function clampCenter(target: number, treeLength: number, visibleLength: number): number {
  const margin = Math.min(visibleLength / 2 - FIT_PADDING, treeLength / 2);
  return clampNumber(target, margin, treeLength - margin);
}

/** Shows the whole tree if its names stay readable, or else the part around `focusId`. */
export function computeTreeViewport(
  layout: TreeLayout,
  focusId: string,
  canvasSize: Size,
): Viewport {
  const zoom = chooseZoom(layout, canvasSize);
  const { x, y } = layout.cards.find(({ personId }) => personId === focusId) ?? layout.cards[0];
  return {
    x: clampCenter(x, layout.width, canvasSize.width / zoom),
    y: clampCenter(y, layout.height, canvasSize.height / zoom),
    zoom,
  };
}
