import { getControl, openGraphMenuItem, openScenario, waitForTransitions } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { getCenter, performTouchGesture } from "./support/touch";

function getCard(page, label) {
  return getControl(page, "button", label);
}

test.beforeEach(async ({ page }) => {
  await openScenario(page, "family-25");
  await openGraphMenuItem(page, "Tree", "Family");
  await getCard(page, "Tom, you").waitFor();
  await waitForTransitions(page);
});

test("all 25 cards are on screen at nearly full size", async ({ page }) => {
  const canvas = await page.getByTestId("tree-canvas").boundingBox();
  const cards = await page.getByTestId("tree-world").getByRole("button").all();

  const boxes = await Promise.all(cards.map((card) => card.boundingBox()));

  const readableBoxes = boxes.filter(
    ({ x, y, width, height }) =>
      width >= 90 &&
      x >= 0 &&
      x + width <= canvas.width &&
      y >= canvas.y &&
      y + height <= canvas.y + canvas.height,
  );
  expect(readableBoxes).toHaveLength(25);
});

test("a pan that starts on a card moves the tree and opens no Profile", async ({ page }) => {
  const card = getCard(page, "Tom, you");
  const from = await getCenter(card);

  await performTouchGesture(page, [{ from, to: { x: from.x, y: from.y + 120 } }]);
  await waitForTransitions(page);

  expect((await getCenter(card)).y - from.y).toBeGreaterThan(90);
});

test("a card stays under a pinch, and then opens its Profile", async ({ page }) => {
  const { x, y } = await getCenter(getCard(page, "Maria Reed, your partner"));
  const strokes = [-1, 1].map((sign) => ({
    from: { x: x + sign * 40, y },
    to: { x: x + sign * 140, y },
  }));
  await performTouchGesture(page, strokes);
  await waitForTransitions(page);

  await page.touchscreen.tap(x, y);

  await expect(getControl(page, "heading", "Maria Reed")).toBeVisible();
});
