import { fillField, fillSearch, swipeNetworkRow, tapButton, tapControl } from "../support/actions";

async function searchNetworks(page, query) {
  await tapButton(page, "Search all networks");
  await fillSearch(page, query);
}

export const networkStates = [
  { name: "search", enterState: (page) => searchNetworks(page, "") },
  { name: "search-results", enterState: (page) => searchNetworks(page, "ac") },
  { name: "search-no-results", enterState: (page) => searchNetworks(page, "zanzibar") },
  {
    name: "search-extremes",
    scenario: "extremes",
    enterState: (page) => searchNetworks(page, "w"),
  },
  { name: "networks" },
  { name: "networks-empty", scenario: "empty" },
  { name: "networks-extremes", scenario: "extremes" },
  { name: "networks-swiped", enterState: (page) => swipeNetworkRow(page, "Work") },
  {
    name: "networks-delete-confirmation",
    async enterState(page) {
      await swipeNetworkRow(page, "Work");
      await tapButton(page, "Delete Work");
    },
  },
  {
    name: "network-editor",
    async enterState(page) {
      await tapButton(page, "New network");
      await fillField(page, "Name", "Band");
      await tapControl(page, "radio", "Guitar");
    },
  },
  {
    name: "network-editor-errors",
    async enterState(page) {
      await tapButton(page, "New network");
      await fillField(page, "Or type any emoji or character", "ab");
      await tapButton(page, "Save");
    },
  },
  { name: "start-up-error", scenario: "load-fails" },
  { name: "start-up-newer-database", scenario: "newer-database" },
];
