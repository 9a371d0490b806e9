import { fillSearch, getControl, tapButton, waitForHeading } from "../support/actions";
import { importAllContacts, openContactsImport } from "../support/import";

async function selectAllContacts(page) {
  await openContactsImport(page);
  await tapButton(page, "Select all");
}

/** Returns the state in which `scenario` replaces the list of contacts with a status message. */
function createContactsStatusState(scenario, expectedHeading) {
  return {
    name: scenario,
    scenario,
    async enterState(page) {
      await openContactsImport(page);
      await waitForHeading(page, expectedHeading);
    },
  };
}

export const importStates = [
  { name: "contacts", enterState: selectAllContacts },
  { name: "contacts-400", scenario: "contacts-400", enterState: selectAllContacts },
  {
    name: "contacts-400-map",
    scenario: "contacts-400",
    async enterState(page) {
      await selectAllContacts(page);
      await tapButton(page, /^Import \d+ people$/);
      await page.getByText(/^Imported \d+ people/).waitFor();
    },
  },
  {
    name: "contacts-fill",
    async enterState(page) {
      await openContactsImport(page);
      await getControl(page, "switch", "Fill in missing details").click();
    },
  },
  {
    name: "contacts-storage-full",
    scenario: "save-fails",
    enterState: (page) => importAllContacts(page, "Couldn't import"),
  },
  {
    name: "contacts-limited",
    scenario: "contacts-limited",
    async enterState(page) {
      await openContactsImport(page);
      await getControl(page, "button", "Allow more").waitFor();
    },
  },
  createContactsStatusState("contacts-undetermined", "Bring in people you know"),
  createContactsStatusState("contacts-denied", "No access to Contacts"),
  createContactsStatusState("contacts-denied-once", "No access to Contacts"),
  createContactsStatusState("contacts-slow", "Reading your contacts…"),
  createContactsStatusState("contacts-none", "No contacts"),
  createContactsStatusState("contacts-fail", "Couldn't read your contacts"),
  {
    name: "contacts-no-results",
    async enterState(page) {
      await openContactsImport(page);
      await fillSearch(page, "xyz");
      await waitForHeading(page, "Nobody found");
    },
  },
  {
    name: "contacts-progress",
    scenario: "contacts-5000",
    enterState: (page) => importAllContacts(page, "Importing…"),
  },
  { name: "contacts-summary", enterState: (page) => importAllContacts(page, "Import finished") },
];
