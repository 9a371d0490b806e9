import { SCREEN_STATES, showState, switchToLightTheme } from "./states";
import { test } from "./support/fixtures";

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

for (const viewport of VIEWPORTS) {
  const outputDirectory = `screenshots/${viewport.width}x${viewport.height}`;

  test.describe(outputDirectory, () => {
    test.use({ viewport, deviceScaleFactor: 2 });

    for (const state of SCREEN_STATES) {
      test(state.name, async ({ page }) => {
        await showState(page, state);

        await page.screenshot({ path: `${outputDirectory}/${state.name}-dark.png` });
        await switchToLightTheme(page, state);
        await page.screenshot({ path: `${outputDirectory}/${state.name}-light.png` });
      });
    }
  });
}
