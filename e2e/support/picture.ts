import { chooseMenuItem, getControl, openNetwork } from "./actions";

export async function waitForPreview(page) {
  await getControl(page, "img", "Preview of the picture").waitFor();
}

/** Opens the picture of the Graph that is on screen. */
export async function openPicture(page) {
  await chooseMenuItem(page, "More", "Share as a picture");
  await waitForPreview(page);
}

export async function openNetworkPicture(page, networkName = "Work") {
  await openNetwork(page, networkName);
  await openPicture(page);
}
