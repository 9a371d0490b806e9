import { readFile } from "node:fs/promises";

import { getControl, getNetworkRow, openScenario, restartApp, tapButton } from "./support/actions";
import { startExport } from "./support/export";
import { expect, test } from "./support/fixtures";
import { chooseImportFile, importAllContacts } from "./support/import";

async function downloadExport(page) {
  const [download] = await Promise.all([page.waitForEvent("download"), startExport(page)]);
  return readFile(await download.path(), "utf8");
}

test("an export that is imported into an empty network exports the same rows after a restart", async ({
  page,
}) => {
  await openScenario(page);
  const originalCsv = await downloadExport(page);
  await openScenario(page, "blank-network");

  await chooseImportFile(page, "Work.csv", originalCsv);
  await tapButton(page, /^Import \d+ people$/);
  await restartApp(page);

  const csv = await downloadExport(page);
  expect(csv.split("\r\n").sort()).toEqual(originalCsv.split("\r\n").sort());
});

test("cancelling the import of 5,000 contacts adds nobody", async ({ page }) => {
  await openScenario(page, "contacts-5000");
  const expectedLabel = await getNetworkRow(page, "Work").getAttribute("aria-label");
  await importAllContacts(page, "Importing…");

  await tapButton(page, "Cancel");
  await getControl(page, "button", "Clear all").waitFor();
  await restartApp(page);

  await expect(getNetworkRow(page, "Work")).toHaveAccessibleName(expectedLabel);
});
