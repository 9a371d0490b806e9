import { getControl, tapControl, waitForTransitions } from "./actions";
import { getCenter, performTouchGesture } from "./touch";

/** Half the distance between the two touches at the start of a pinch. */
const PINCH_RADIUS = 50;

export function getCanvas(page) {
  return page.getByTestId("graph-canvas");
}

export function getNode(page, name) {
  return getControl(getCanvas(page), "button", name);
}

/** Nodes and labels receive no touches themselves, so this taps the canvas where one is drawn. */
export async function tapCanvasElement(page, locator) {
  const { x, y } = await getCenter(locator);
  await page.touchscreen.tap(x, y);
}

export async function selectInConnectMode(page, ...names) {
  await tapControl(page, "switch", "Connect");
  for (const name of names) await tapCanvasElement(page, getNode(page, name));
}

export async function pinchCanvas(page, focus, scale) {
  const strokes = [-PINCH_RADIUS, PINCH_RADIUS].map((offset) => ({
    from: { x: focus.x, y: focus.y + offset },
    to: { x: focus.x, y: focus.y + offset * scale },
  }));
  await performTouchGesture(page, strokes);
  await waitForTransitions(page);
}
