import AxeBuilder from "@axe-core/playwright";

import { SCREEN_STATES, showState } from "./states";
import { switchColorScheme } from "./support/actions";
import { expect, test } from "./support/fixtures";

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const state of SCREEN_STATES) {
  test(`${state.name} has no serious axe violation in either theme`, async ({ page }) => {
    await showState(page, state);

    const dark = await findSeriousViolations(page);
    await switchColorScheme(page, "light");
    const light = await findSeriousViolations(page);

    expect({ dark, light }).toEqual({ dark: [], light: [] });
  });
}
