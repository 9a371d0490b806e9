import { useRef } from "react";
import { scheduleOnUI } from "react-native-worklets";

import { getDistance } from "@/lib/graph/geometry";
import { scaleZoom, zoomViewport } from "@/lib/graph/viewport";
import type { Point, Size } from "@/types/geometry";

import { animateCamera, type Camera } from "./camera";

const MAX_INTERVAL_MS = 350;
/** In screen points. */
const MAX_DISTANCE = 30;
const ZOOM_FACTOR = 2;

/**
 * Zooms in when a tap on the background is followed by a second tap. A double-tap gesture would
 * delay every single tap until it fails. Points are in screen space.
 */
export function useDoubleTapZoom(camera: Camera, canvasSize: Size) {
  const backgroundTapRef = useRef<{ point: Point; time: number }>(undefined);

  function recordBackgroundTap(point: Point): void {
    backgroundTapRef.current = { point, time: Date.now() };
  }

  /** Zooms in and returns true if the tap at `point` completes a double tap. */
  function completeDoubleTap(point: Point): boolean {
    const firstTap = backgroundTapRef.current;
    backgroundTapRef.current = undefined;
    if (!firstTap || Date.now() - firstTap.time > MAX_INTERVAL_MS) return false;
    if (getDistance(firstTap.point, point) > MAX_DISTANCE) return false;
    const viewport = camera.viewport.get();
    const zoom = scaleZoom(viewport.zoom, ZOOM_FACTOR, viewport.zoom);
    scheduleOnUI(animateCamera, camera, zoomViewport(viewport, zoom, point, canvasSize));
    return true;
  }

  return { recordBackgroundTap, completeDoubleTap };
}
