import {
  createNetwork,
  getControl,
  getNetworkRow,
  openScenario,
  restartApp,
  swipeNetworkRow,
  tapButton,
  waitForTransitions,
} from "./support/actions";
import { expect, test } from "./support/fixtures";
import { getCenter, performTouchGesture } from "./support/touch";

const LONG_PRESS_MS = 800;

/** A trial tap only waits until its target has stopped moving. */
async function waitForStableRow(page, name) {
  await getNetworkRow(page, name).tap({ trial: true });
}

test.beforeEach(async ({ page }) => {
  await openScenario(page, "empty");
  await createNetwork(page, "Work");
});

test("a dragged network keeps its order after a restart", async ({ page }) => {
  await createNetwork(page, "Family");
  await waitForStableRow(page, "Family");
  const from = await getCenter(getNetworkRow(page, "Family"));

  await performTouchGesture(page, [{ from, to: { x: from.x, y: from.y - 100 } }], {
    holdMs: LONG_PRESS_MS,
  });
  await waitForStableRow(page, "Family");
  await restartApp(page);

  await expect(getNetworkRow(page, "(Work|Family)")).toHaveText([/Family/, /Work/]);
});

test("a swipe reveals Edit", async ({ page }) => {
  await swipeNetworkRow(page, "Work");

  await tapButton(page, "Edit Work");

  await expect(getControl(page, "textbox", "Name")).toHaveValue("Work");
});

test("a long press without a drag does not open the network", async ({ page }) => {
  const center = await getCenter(getNetworkRow(page, "Work"));

  await performTouchGesture(page, [{ from: center, to: center }], { holdMs: LONG_PRESS_MS });
  await waitForTransitions(page);

  await expect(getControl(page, "heading", "Networks")).toBeVisible();
});

test("a new network below the screen is scrolled into view", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 420 });
  await openScenario(page);

  await createNetwork(page, "Band");

  await expect(getNetworkRow(page, "Band")).toBeInViewport({ ratio: 1 });
});

test("swiping a row open closes the other one", async ({ page }) => {
  await openScenario(page);
  await swipeNetworkRow(page, "Work");

  await swipeNetworkRow(page, "Family");

  await expect(page.getByRole("button", { name: /^Delete / })).toHaveAccessibleName(
    "Delete Family",
  );
});
