import {
  EXTREMES_NETWORK,
  openGraphMenuItem,
  openNetwork,
  tapButton,
  tapControl,
  waitForHeading,
} from "../support/actions";
import { openNetworkPicture, openPicture, waitForPreview } from "../support/picture";

function showMessage(heading) {
  return async (page) => {
    await openGraphMenuItem(page, "Share as a picture");
    await waitForHeading(page, heading);
  };
}

export const pictureStates = [
  { name: "picture", enterState: (page) => openNetworkPicture(page) },
  {
    name: "picture-filter",
    async enterState(page) {
      await openNetwork(page, "Work");
      await tapControl(page, "checkbox", "Strong only");
      await openPicture(page);
    },
  },
  {
    name: "picture-extremes",
    scenario: "extremes",
    enterState: (page) => openNetworkPicture(page, EXTREMES_NETWORK),
  },
  {
    name: "picture-tree",
    scenario: "family-25",
    async enterState(page) {
      await openGraphMenuItem(page, "Tree", "Family");
      await tapButton(page, "Share as a picture");
      await waitForPreview(page);
    },
  },
  {
    name: "picture-drawing",
    scenario: "capture-slow",
    enterState: showMessage("Drawing your picture…"),
  },
  {
    name: "picture-empty",
    scenario: "blank-network",
    enterState: showMessage("Nothing to draw yet"),
  },
  {
    name: "picture-error",
    scenario: "disk-full",
    async enterState(page) {
      await openNetworkPicture(page);
      await tapButton(page, "Share picture");
      await waitForHeading(page, "Couldn't share the picture");
    },
  },
].map((state) => ({ ...state, isResetByTheme: true }));
