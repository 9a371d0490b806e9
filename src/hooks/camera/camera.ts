import { cancelAnimation, Easing, withTiming, type SharedValue } from "react-native-reanimated";

import { isFinitePoint } from "@/lib/graph/geometry";
import { areViewportsEqual, panViewport } from "@/lib/graph/viewport";
import type { Point, Viewport } from "@/types/geometry";

const DURATIONS_MS = { fit: 300, fling: 700 };
/** In points per second. A slower release ends the pan where it is. */
const MIN_FLING_SPEED = 200;
/** A cubic ease-out starts at this multiple of its average speed. */
const INITIAL_SPEED_RATIO = 3;
/** Beyond this progress a fling looks finished. */
const FLING_END_PROGRESS = 0.98;

export interface CameraAnimation {
  kind: "fit" | "fling";
  from: Viewport;
  to: Viewport;
}

/** The live viewport. The worklets below change it on the UI thread, without a React render. */
export interface Camera {
  viewport: SharedValue<Viewport>;
  isGestureActive: SharedValue<boolean>;
  animation: SharedValue<CameraAnimation | undefined>;
  animationProgress: SharedValue<number>;
}

/** The only writer of `camera.viewport`. It ignores NaN, which in an SVG path crashes Android. */
export function writeViewport(target: Camera["viewport"], viewport: Viewport): void {
  "worklet";
  if (isFinitePoint(viewport) && Number.isFinite(viewport.zoom) && viewport.zoom > 0) {
    target.set(viewport);
  }
}

export function stopCamera(camera: Camera): void {
  "worklet";
  camera.animation.set(undefined);
  cancelAnimation(camera.animationProgress);
}

export function setCameraViewport(camera: Camera, viewport: Viewport): void {
  "worklet";
  stopCamera(camera);
  writeViewport(camera.viewport, viewport);
}

function startAnimation(camera: Camera, kind: CameraAnimation["kind"], to: Viewport): void {
  "worklet";
  camera.animationProgress.set(0);
  camera.animation.set({ kind, from: camera.viewport.get(), to });
  camera.animationProgress.set(
    withTiming(
      1,
      { duration: DURATIONS_MS[kind], easing: Easing.out(Easing.cubic) },
      (isFinished) => {
        if (!isFinished) return;
        camera.animation.set(undefined);
        writeViewport(camera.viewport, to);
      },
    ),
  );
}

export function animateCamera(camera: Camera, viewport: Viewport): void {
  "worklet";
  startAnimation(camera, "fit", viewport);
}

/** Continues a pan at `velocity`, in points per second, and slows it to a stop. */
export function flingCamera(camera: Camera, velocity: Point): void {
  "worklet";
  if (Math.hypot(velocity.x, velocity.y) < MIN_FLING_SPEED) return;
  const travelSeconds = DURATIONS_MS.fling / 1000 / INITIAL_SPEED_RATIO;
  const offset = { x: velocity.x * travelSeconds, y: velocity.y * travelSeconds };
  startAnimation(camera, "fling", panViewport(camera.viewport.get(), offset));
}

export function isCameraFlinging(camera: Camera): boolean {
  "worklet";
  return (
    camera.animation.get()?.kind === "fling" && camera.animationProgress.get() < FLING_END_PROGRESS
  );
}

/** Returns the viewport at which the camera is, or at which its animation will end. */
export function getTargetViewport(camera: Camera): Viewport {
  "worklet";
  return camera.animation.get()?.to ?? camera.viewport.get();
}

/** Animates to `newTarget`, unless the user has moved the camera away from `oldTarget`. */
export function replaceCameraTarget(
  camera: Camera,
  oldTarget: Viewport,
  newTarget: Viewport,
): void {
  "worklet";
  if (areViewportsEqual(getTargetViewport(camera), oldTarget)) animateCamera(camera, newTarget);
}
