import {
  chooseMenuItem,
  createNetwork,
  fillField,
  openNetwork,
  openSettingsItem,
  pickFile,
  restartApp,
  tapButton,
  waitForHeading,
} from "../support/actions";
import { tapCanvasElement } from "../support/canvas";

async function failSave(page) {
  await createNetwork(page, "Band");
  await page.getByText("Couldn't save").waitFor();
}

async function openRecovery(page) {
  await failSave(page);
  await tapButton(page, "Fix");
  await waitForHeading(page, "Your data is damaged");
}

async function openGraphAfterFailedSave(page) {
  await failSave(page);
  await openNetwork(page, "Work");
}

export const storageStates = [
  {
    name: "save-failed-retried",
    scenario: "save-fails",
    async enterState(page) {
      await failSave(page);
      await tapButton(page, "Retry");
      await page.getByText("Retry failed.").waitFor();
    },
  },
  { name: "save-failed-graph", scenario: "save-fails", enterState: openGraphAfterFailedSave },
  {
    name: "save-failed-sheet",
    scenario: "save-fails",
    async enterState(page) {
      await openGraphAfterFailedSave(page);
      await tapCanvasElement(page, page.getByText("mentor"));
      await waitForHeading(page, "Connection");
    },
  },
  {
    name: "save-failed-footer",
    scenario: "save-fails",
    async enterState(page) {
      await failSave(page);
      await openSettingsItem(page, /^Back up, /);
    },
  },
  { name: "save-failed-damaged", scenario: "database-damaged", enterState: failSave },
  { name: "recovery-readable", scenario: "database-damaged", enterState: openRecovery },
  {
    name: "recovery-repair-confirmation",
    scenario: "database-damaged",
    async enterState(page) {
      await openRecovery(page);
      await tapButton(page, "Repair");
    },
  },
  { name: "recovery-unreadable", scenario: "database-unreadable" },
  {
    name: "recovery-foreign-file",
    scenario: "database-unreadable",
    async enterState(page) {
      await pickFile(page, "Restore a backup", {
        name: "notes.txt",
        mimeType: "text/plain",
        content: "Milk",
      });
      await waitForHeading(page, "This isn't a Kithmap backup");
    },
  },
  {
    name: "recovery-started-again",
    scenario: "database-unreadable",
    async enterState(page) {
      await tapButton(page, "Start again");
      await tapButton(page, "Delete everything");
      await waitForHeading(page, "Networks");
    },
  },
  {
    name: "recovery-draft",
    async enterState(page) {
      await openNetwork(page, "Work");
      await chooseMenuItem(page, "Add person", "New person");
      await fillField(page, "Name", "Zoe Adler");
      await Promise.all([
        page.waitForEvent("filechooser"),
        chooseMenuItem(page, "Add photo", "Take a photo"),
      ]);
      await restartApp(page);
      await waitForHeading(page, "New person");
    },
  },
];
