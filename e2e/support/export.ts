import { tapButton, waitForHeading, openGraphMenuItem } from "./actions";

export async function startExport(page, expectedHeading = "File made") {
  await openGraphMenuItem(page, "Export");
  await tapButton(page, "Export as CSV");
  await waitForHeading(page, expectedHeading);
}
