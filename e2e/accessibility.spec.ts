import AxeBuilder from "@axe-core/playwright";

import { SCREEN_STATES, showState, switchToLightTheme } from "./states";
import { expect, test } from "./support/fixtures";

const AXE_OPTIONS = {
  // This rule asks for a tabindex, which only a browser's keyboard needs.
  rules: { "scrollable-region-focusable": { enabled: false } },
  checks: {
    // Unlike ARIA, iOS and Android give a button a selected state, which the canvas's nodes use.
    "aria-allowed-attr": { options: { button: ["aria-selected"] } },
    // An avatar has the role img, of the type "structure". Its initials are not a control's label.
    "label-content-name-mismatch": {
      options: { excludedDescendantRoleTypesFromLabel: ["widget", "composite", "structure"] },
    },
  },
};
/** The low contrast of the nodes outside a highlight is intended. */
const DIMMED_NODE_SELECTOR = '[data-testid="dimmed-node"]';

async function findSeriousViolations(page) {
  const axe = new AxeBuilder({ page }).options(AXE_OPTIONS).exclude(DIMMED_NODE_SELECTOR);
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const state of SCREEN_STATES) {
  test(`${state.name} has no serious axe violation in either theme`, async ({ page }) => {
    await showState(page, state);

    const darkViolations = await findSeriousViolations(page);
    await switchToLightTheme(page, state);
    const lightViolations = await findSeriousViolations(page);

    expect({ darkViolations, lightViolations }).toEqual({
      darkViolations: [],
      lightViolations: [],
    });
  });
}
