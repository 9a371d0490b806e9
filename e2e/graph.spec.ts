import {
  fillField,
  getControl,
  openNetwork,
  openScenario,
  restartApp,
  tapButton,
  waitForTransitions,
} from "./support/actions";
import {
  getCanvas,
  getNode,
  pinchCanvas,
  selectInConnectMode,
  tapCanvasElement,
} from "./support/canvas";
import { expect, test } from "./support/fixtures";
import { getCenter, performTouchGesture } from "./support/touch";

async function getDistanceToPoint(locator, point) {
  const { x, y } = await getCenter(locator);
  return Math.hypot(x - point.x, y - point.y);
}

/** Drags across the whole canvas, from its left border where no node is. */
async function panCanvasRight(page) {
  const { x, y } = await getCenter(getCanvas(page));
  await performTouchGesture(page, [{ from: { x: 4, y }, to: { x: 2 * x - 4, y } }]);
}

test.beforeEach(async ({ page }) => {
  await openScenario(page);
  await openNetwork(page, "Work");
  await getNode(page, "Ana Silva").waitFor();
});

test("a dragged person is at the new position after a restart", async ({ page }) => {
  const from = await getCenter(getNode(page, "Ben Okafor"));
  const to = { x: from.x + 70, y: from.y - 40 };

  await performTouchGesture(page, [{ from, to }]);
  await restartApp(page);
  await openNetwork(page, "Work");

  expect(await getDistanceToPoint(getNode(page, "Ben Okafor"), to)).toBeLessThan(2);
});

test("a pinch enlarges the node at its focus without moving it", async ({ page }) => {
  const node = getNode(page, "Ana Silva");
  const focus = await getCenter(node);
  const initialWidth = (await node.boundingBox()).width;

  await pinchCanvas(page, focus, 2.5);

  // The activation threshold consumes the start of the pinch.
  expect((await node.boundingBox()).width).toBeGreaterThan(1.5 * initialWidth);
  expect(await getDistanceToPoint(node, focus)).toBeLessThan(15);
});

test("in an overview a long press starts a drag, not a pan", async ({ page }) => {
  const node = getNode(page, "Ana Silva");
  await pinchCanvas(page, await getCenter(node), 0.2);
  const from = await getCenter(node);
  const to = { x: from.x + 120, y: from.y };
  const expectedPosition = await getCenter(getNode(page, "Tom Reed"));

  await performTouchGesture(page, [{ from, to }], { holdMs: 700 });

  await expect.poll(() => getDistanceToPoint(node, to)).toBeLessThan(2);
  expect(await getDistanceToPoint(getNode(page, "Tom Reed"), expectedPosition)).toBeLessThan(2);
});

test("Recenter shows all nodes after a long pan", async ({ page }) => {
  const nodes = getCanvas(page).getByRole("button");
  const personCount = await nodes.count();
  await panCanvasRight(page);
  await panCanvasRight(page);
  await expect(nodes).toHaveCount(0);

  await tapButton(page, "Recenter");
  await waitForTransitions(page);

  await expect(nodes).toHaveCount(personCount);
  for (const node of await nodes.all()) await expect(node).toBeInViewport({ ratio: 0.99 });
});

test("two taps in Connect mode connect two people", async ({ page }) => {
  await selectInConnectMode(page, "Tom Reed", "Sofia Rossi");

  await fillField(page, "Label (optional)", "cousin");
  await tapButton(page, "Save");

  await expect(getCanvas(page).getByText("cousin")).toBeVisible();
});

test("a tap on a line opens its connection", async ({ page }) => {
  const start = await getCenter(getNode(page, "Grace Liu"));
  const end = await getCenter(getNode(page, "Hannah Berg"));

  await page.touchscreen.tap((start.x + end.x) / 2, (start.y + end.y) / 2);

  await expect(getControl(page, "button", "Delete connection")).toBeVisible();
});

test("a tap on a node opens the Profile", async ({ page }) => {
  await tapCanvasElement(page, getNode(page, "Priya Nair"));

  await expect(getControl(page, "heading", "Priya Nair")).toBeVisible();
});

test("a double tap on the background doubles the size of a node", async ({ page }) => {
  const node = getNode(page, "Tom Reed");
  const { x, y, width } = await node.boundingBox();

  await page.touchscreen.tap(x - 40, y + 40);
  await page.touchscreen.tap(x - 40, y + 40);

  await expect.poll(async () => (await node.boundingBox()).width).toBeCloseTo(2 * width, 0);
});
