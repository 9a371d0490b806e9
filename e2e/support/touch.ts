import type { Locator, Page } from "@playwright/test";

import type { Point } from "@/types/geometry";

const DEFAULT_STEP_COUNT = 12;
/** A pause before the fingers lift, so that the gesture does not end as a fling. */
const RELEASE_DELAY_MS = 150;

export interface Stroke {
  from: Point;
  to: Point;
}

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Moves one finger per `{ from, to }` stroke, all at once, after holding still for `holdMs`. */
export async function performTouchGesture(
  page: Page,
  strokes: Stroke[],
  { holdMs = 0, stepCount = DEFAULT_STEP_COUNT } = {},
): Promise<void> {
  const session = await page.context().newCDPSession(page);

  function dispatchTouches(type: "touchStart" | "touchMove", fraction: number) {
    const touchPoints = strokes.map(({ from, to }, id) => ({
      id,
      x: from.x + (to.x - from.x) * fraction,
      y: from.y + (to.y - from.y) * fraction,
    }));
    return session.send("Input.dispatchTouchEvent", { type, touchPoints });
  }

  await dispatchTouches("touchStart", 0);
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= stepCount; step++) {
    await dispatchTouches("touchMove", step / stepCount);
  }
  await page.waitForTimeout(RELEASE_DELAY_MS);
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await session.detach();
}
