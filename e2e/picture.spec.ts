import { readFile } from "node:fs/promises";

import { openScenario, tapButton } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { openNetworkPicture } from "./support/picture";

test.use({ deviceScaleFactor: 3 });

test("a large network is shared as a PNG of 4,096 pixels on its longer side", async ({ page }) => {
  await openScenario(page, "address-book");
  await openNetworkPicture(page, "Everyone");

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    tapButton(page, "Share picture"),
  ]);

  // A PNG has its format's name at byte 1, its width at byte 16 and its height at byte 20.
  const bytes = await readFile(await download.path());
  expect(bytes.toString("ascii", 1, 4)).toBe("PNG");
  expect(Math.max(bytes.readUInt32BE(16), bytes.readUInt32BE(20))).toBe(4096);
});
