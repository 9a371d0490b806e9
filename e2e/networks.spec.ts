import { swipeNetworkRow } from "./states/networkStates";
import {
  createNetwork,
  getControl,
  getNetworkRow,
  openScenario,
  restartApp,
  tapButton,
} from "./support/actions";
import { expect, test } from "./support/fixtures";
import { getCenter, performTouchGesture } from "./support/touch";

test.beforeEach(async ({ page }) => {
  await openScenario(page, "empty");
  await createNetwork(page, "Work");
});

test("a dragged network keeps its order after a restart", async ({ page }) => {
  await createNetwork(page, "Family");
  await getNetworkRow(page, "Family").tap({ trial: true });
  const from = await getCenter(getNetworkRow(page, "Family"));

  await performTouchGesture(page, [{ from, to: { x: from.x, y: from.y - 100 } }], { holdMs: 800 });
  await getNetworkRow(page, "Family").tap({ trial: true });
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

  await performTouchGesture(page, [{ from: center, to: center }], { holdMs: 800 });

  await expect(getControl(page, "heading", "Networks")).toBeVisible();
});
