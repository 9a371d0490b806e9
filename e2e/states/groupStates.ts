import { chooseMenuItem, fillField, openNetwork, tapButton, tapControl } from "../support/actions";
import { applyToSelection, openPersonEditor } from "../support/people";

async function openGroups(page, networkName = "Work") {
  await openNetwork(page, networkName);
  await tapButton(page, /^(\d+ groups?|Groups)$/);
}

async function highlightGroup(page) {
  await openGroups(page);
  await tapButton(page, /^Acme, \d/);
}

async function openFromCard(page, buttonName) {
  await highlightGroup(page);
  await tapButton(page, buttonName);
}

export const groupStates = [
  { name: "groups", enterState: openGroups },
  {
    name: "groups-empty",
    scenario: "people-10",
    enterState: (page) => openGroups(page, "Everyone"),
  },
  { name: "group-card", enterState: highlightGroup },
  { name: "group-members", enterState: (page) => openFromCard(page, "Members") },
  { name: "group-add-people", enterState: (page) => openFromCard(page, "Add people") },
  { name: "group-editor", enterState: (page) => openFromCard(page, "Edit") },
  {
    name: "group-editor-error",
    async enterState(page) {
      await openGroups(page);
      await tapButton(page, "New group");
      await fillField(page, "Name", "acme");
      await tapButton(page, "Save");
    },
  },
  { name: "group-menu", enterState: (page) => applyToSelection(page, "Add to a group") },
  {
    name: "group-field",
    async enterState(page) {
      await openPersonEditor(page, "Ana Silva");
      await chooseMenuItem(page, "Add to a group", "Northwind");
      await page.getByText(/^The graph shows them/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "group-undone",
    async enterState(page) {
      await openFromCard(page, "Add people");
      await tapControl(page, "checkbox", /^Ana Silva/);
      await tapButton(page, "Save");
      await tapButton(page, /^Undo: /);
    },
  },
];
