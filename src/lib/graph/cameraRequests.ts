import type { Point, Viewport } from "@/types/geometry";
import type { CameraRequest } from "@/types/graphView";

import { computeFitViewport, computeRevealViewport, type CanvasFrame } from "./fit";
import { NODE_RADIUS } from "./metrics";
import { convertWorldToScreen } from "./viewport";

function isInView(
  position: Point,
  viewport: Viewport,
  { size, topInset, bottomInset, overlayInset = 0 }: CanvasFrame,
): boolean {
  const { x, y } = convertWorldToScreen(position, viewport, size);
  const radius = NODE_RADIUS * viewport.zoom;
  return (
    x >= radius &&
    x <= size.width - radius &&
    y >= topInset + radius &&
    y <= size.height - bottomInset - overlayInset - radius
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
      return request.positions.length === 0
        ? viewport
        : computeRevealViewport(request.positions, frame);
    case "reveal":
      return request.positions.every((position) => isInView(position, viewport, frame))
        ? viewport
        : computeFitViewport(request.positions, frame, viewport.zoom);
    case "transition":
      return request.viewport ?? computeFitViewport(allPositions, frame);
  }
}
