import type { Point, Viewport } from "@/types/geometry";
import type { CameraRequest } from "@/types/graphView";

import { computeFitViewport, computeRevealViewport, type CanvasFrame } from "./fit";
import { NODE_RADIUS } from "./metrics";
import { convertWorldToScreen } from "./viewport";

/** In screen points: the space that a name needs around an avatar. */
const NAME_MARGIN = 28;

function isInView(
  position: Point,
  viewport: Viewport,
  { size, topInset, bottomInset, overlayInset = 0 }: CanvasFrame,
): boolean {
  const { x, y } = convertWorldToScreen(position, viewport, size);
  const margin = NODE_RADIUS * viewport.zoom + NAME_MARGIN;
  return (
    x >= margin &&
    x <= size.width - margin &&
    y >= topInset + margin &&
    y <= size.height - bottomInset - overlayInset - margin
  );
}

interface CameraContext {
  viewport: Viewport;
  frame: CanvasFrame;
  /** The positions of everyone in the network. */
  allPositions: Point[];
}

/** Returns the viewport at which the camera ends after `request`. */
export function computeRequestedViewport(
  request: CameraRequest,
  { viewport, frame, allPositions }: CameraContext,
): Viewport {
  switch (request.kind) {
    case "fit":
      if (request.positions.length === 0) return viewport;
      if (request.unlessInView && isInView(request.unlessInView, viewport, frame)) return viewport;
      return computeRevealViewport(request.positions, frame);
    case "reveal":
      return request.positions.every((position) => isInView(position, viewport, frame))
        ? viewport
        : computeFitViewport(request.positions, frame, viewport.zoom);
    case "transition":
      return request.viewport ?? computeFitViewport(allPositions, frame);
  }
}
