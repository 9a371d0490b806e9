const STEP_COUNT = 12;
/** A pause before the fingers lift, so that the gesture does not end as a fling. */
const RELEASE_DELAY_MS = 150;

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Moves one finger per `{ from, to }` stroke, all at once, after holding still for `holdMs`. */
export async function performTouchGesture(page, strokes, { holdMs = 0 } = {}) {
  const session = await page.context().newCDPSession(page);

  function dispatchTouches(type, fraction) {
    const touchPoints = strokes.map(({ from, to }, id) => ({
      id,
      x: from.x + (to.x - from.x) * fraction,
      y: from.y + (to.y - from.y) * fraction,
    }));
    return session.send("Input.dispatchTouchEvent", { type, touchPoints });
  }

  await dispatchTouches("touchStart", 0);
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= STEP_COUNT; step++)
    await dispatchTouches("touchMove", step / STEP_COUNT);
  await page.waitForTimeout(RELEASE_DELAY_MS);
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await session.detach();
}
