import { fillField, openSettingsItem, openTab, tapButton, tapControl } from "../support/actions";

export const settingsStates = [
  { name: "settings", enterState: (page) => openTab(page, "Settings") },
  {
    name: "settings-your-data",
    async enterState(page) {
      await openTab(page, "Settings");
      await page.getByText(/^Kithmap \d/).scrollIntoViewIfNeeded();
    },
  },
  { name: "appearance", enterState: (page) => openSettingsItem(page, /^Appearance/) },
  { name: "type-editor", enterState: (page) => openSettingsItem(page, /^Band/) },
  {
    name: "type-editor-errors",
    async enterState(page) {
      await openSettingsItem(page, "Add type");
      await fillField(page, "Name", "family");
      await fillField(page, "Hex code", "orange");
      await tapButton(page, "Save");
    },
  },
  {
    name: "type-editor-built-in-save-failed",
    scenario: "save-fails",
    async enterState(page) {
      await openSettingsItem(page, /^Family/);
      await tapControl(page, "radio", "Teal");
      await tapButton(page, "Save");
      await tapButton(page, /^Family/);
    },
  },
];
