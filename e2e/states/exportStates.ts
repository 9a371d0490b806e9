import { waitForHeading, openGraphMenuItem } from "../support/actions";
import { startExport } from "../support/export";

export const exportStates = [
  {
    name: "export",
    async enterState(page) {
      await openGraphMenuItem(page, "Export");
      await waitForHeading(page, "About the file");
    },
  },
  {
    name: "export-empty",
    scenario: "blank-network",
    async enterState(page) {
      await openGraphMenuItem(page, "Export");
      await waitForHeading(page, "Nothing to export yet");
    },
  },
  { name: "export-done", enterState: startExport },
  {
    name: "export-saved",
    enterState: (page) => startExport(page, "File saved", "Save to a folder"),
  },
  {
    name: "export-error",
    scenario: "disk-full",
    enterState: (page) => startExport(page, "Couldn't make the file"),
  },
];
