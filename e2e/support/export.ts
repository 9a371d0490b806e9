import { tapButton, waitForHeading, openGraphMenuItem } from "./actions";

export async function startExport(
  page,
  expectedHeading = "File made",
  buttonName = "Share the file",
) {
  await openGraphMenuItem(page, "Export");
  await tapButton(page, buttonName);
  await waitForHeading(page, expectedHeading);
}
