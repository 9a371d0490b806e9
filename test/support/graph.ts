import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { createGestureController } from "react-native-gesture-handler/jest-utils";
import { getAnimatedStyle } from "react-native-reanimated";

import { interpolatePoint, ORIGIN } from "@/lib/graph/geometry";

import { advanceTime, launchApp, openNetwork } from "./app";
import { parseSegments } from "./scenes";

// Every point is in screen space: points from the canvas's top left corner.

export const CANVAS_SIZE = { width: 390, height: 700 };
export const CANVAS_CENTER = { x: CANVAS_SIZE.width / 2, y: CANVAS_SIZE.height / 2 };
const CORNER_POINT = { x: 2, y: 2 };
const FRAME_MS = 17;
const GESTURE_FRAME_COUNT = 4;
/** Longer than a fling, a fit and the Auto Layout transition. */
const ANIMATION_TIMEOUT_MS = 900;

/** A redraw takes several frames: a reaction, a render and an effect. */
async function waitForRedraw() {
  await advanceTime(2 * FRAME_MS);
  await advanceTime(2 * FRAME_MS);
}

export async function waitForAnimations() {
  await advanceTime(ANIMATION_TIMEOUT_MS);
  await waitForRedraw();
}

/** The test renderer computes no layout. `testId` is the canvas's or one of its control areas'. */
export async function layOutView(testId, height) {
  const layout = { x: 0, y: 0, width: CANVAS_SIZE.width, height };
  await fireEvent(screen.getByTestId(testId), "layout", { nativeEvent: { layout } });
}

async function layOutCanvas() {
  await layOutView("graph-canvas", CANVAS_SIZE.height);
  await waitForRedraw();
}

export async function openGraph(networkName) {
  await openNetwork(networkName);
  await layOutCanvas();
}

/** Launches the App on `dataset`, opens its first network, and returns the services. */
export async function launchGraph(dataset) {
  const services = await launchApp(dataset);
  await openGraph(dataset.networks[0].name);
  return services;
}

function getWorldView() {
  return screen.getByTestId("graph-world");
}

function mergeTransforms({ transform }) {
  return Object.assign({}, ...transform);
}

export function getZoom() {
  return mergeTransforms(getAnimatedStyle(getWorldView())).scale;
}

function applyWorldTransform({ x, y }) {
  const { scale, translateX, translateY } = mergeTransforms(getAnimatedStyle(getWorldView()));
  // A view scales about its centre.
  return interpolatePoint(CANVAS_CENTER, { x: x + translateX, y: y + translateY }, scale);
}

export function getNode(name) {
  return within(getWorldView()).getByRole("button", { name });
}

/** Returns the names of the people who have a view. */
export function getNodeNames() {
  const nodes = within(getWorldView()).queryAllByRole("button");
  return nodes.map((node) => node.props["aria-label"]).sort();
}

export function getViewCenter(view) {
  const { left, top, width, height } = StyleSheet.flatten(view.props.style);
  return applyWorldTransform({ x: left + width / 2, y: top + height / 2 });
}

export function getNodePosition(name) {
  return getViewCenter(getNode(name).parent);
}

export function isNodeOnScreen(name) {
  if (!getNodeNames().includes(name)) return false;
  const { x, y } = getNodePosition(name);
  return x >= 0 && x <= CANVAS_SIZE.width && y >= 0 && y <= CANVAS_SIZE.height;
}

function formatHexColor(argb) {
  return `#${(argb & 0xffffff).toString(16).padStart(6, "0").toUpperCase()}`;
}

/** Returns `{ color, isDashed, isDimmed }` for each line in the Svg. */
export function getDrawnEdges() {
  const paths = getWorldView().queryAll(({ type }) => type === "RNSVGPath");
  return paths.flatMap(({ props }) =>
    parseSegments(props.d).map(() => ({
      color: formatHexColor(props.stroke.payload),
      isDashed: Boolean(props.strokeDasharray),
      isDimmed: props.strokeOpacity < 1,
    })),
  );
}

async function runFrame(sendEvents) {
  await act(async () => sendEvents());
  await advanceTime(FRAME_MS);
}

/** Starts a touch at `startPoint`, and returns the functions that continue the gesture. */
export async function startTouch(startPoint) {
  const pan = createGestureController("canvas-pan");
  let isPanActive = false;
  await runFrame(() => pan.begin(startPoint));

  return {
    async activateLongPress() {
      const longPress = createGestureController("canvas-long-press");
      longPress.begin(startPoint);
      await runFrame(() => longPress.activate(startPoint));
    },
    /** Takes one frame. `offset` is measured from `startPoint`. */
    async movePointer(offset) {
      if (!isPanActive) await runFrame(() => pan.activate(startPoint));
      isPanActive = true;
      const point = { x: startPoint.x + offset.x, y: startPoint.y + offset.y };
      await runFrame(() =>
        pan.update({ ...point, translationX: offset.x, translationY: offset.y }),
      );
    },
    async releasePointer(velocity = { x: 0, y: 0 }) {
      const event = { velocityX: velocity.x, velocityY: velocity.y };
      await runFrame(() => (isPanActive ? pan.end(event) : pan.fail(event)));
      await waitForRedraw();
    },
  };
}

/** Starts a pinch around `focus`, and returns the functions that continue it. */
export async function startPinch(focus = CANVAS_CENTER) {
  const pinch = createGestureController("canvas-pinch");
  pinch.begin();
  await runFrame(() => pinch.activate({ scale: 1 }));

  return {
    setScale: (scale) => runFrame(() => pinch.update({ scale, focalX: focus.x, focalY: focus.y })),
    async endPinch() {
      await runFrame(() => pinch.end());
      await waitForRedraw();
    },
  };
}

export async function pinchCanvas(scale, focus) {
  const pinch = await startPinch(focus);
  await pinch.setScale(scale);
  await pinch.endPinch();
}

async function dragPointer(startPoint, offset) {
  const touch = await startTouch(startPoint);
  for (let frame = 1; frame <= GESTURE_FRAME_COUNT; frame++) {
    await touch.movePointer(interpolatePoint(ORIGIN, offset, frame / GESTURE_FRAME_COUNT));
  }
  await touch.releasePointer();
}

/** Drags from the canvas's top left corner, which must be empty. */
export async function panCanvas(offset) {
  await dragPointer(CORNER_POINT, offset);
}

export async function dragPerson(name, offset) {
  await dragPointer(getNodePosition(name), offset);
}

export async function tapCanvas(point) {
  const touch = await startTouch(point);
  const tap = createGestureController("canvas-tap");
  tap.begin(point);
  await runFrame(() => tap.activate(point));
  await touch.releasePointer();
}

export async function tapPerson(name) {
  await tapCanvas(getNodePosition(name));
}

/** Taps the midpoint of the line, which no node or name may cover. */
export async function tapConnection(firstName, secondName) {
  await tapCanvas(interpolatePoint(getNodePosition(firstName), getNodePosition(secondName), 0.5));
}
