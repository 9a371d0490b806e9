import { fillField, fillSearch, getControl, tapButton, waitForHeading } from "../support/actions";
import {
  chooseImportFile,
  importAllContacts,
  openContactsImport,
  openFileImport,
} from "../support/import";

const PEOPLE_CSV = `Climbing club
Name,Workplace,Phone,Met at
Ada Lindqvist,Brightline,555 0101,Font trip
Carla Diaz,Northwind,555 0102,Tuesday wall
Dev Patel,,555 0107,Tuesday wall
,,,Christmas party
Elif Kaya,City Library,555 0163 (reception) or 555 0164 after six,Font trip
Finn Berg,Berg, Holm and Co,555 0170,Peak weekend
Grace Mensah,,555 0188,Peak weekend`;

const CONNECTIONS_CSV = `From,To,Type,Strength,Label
Ana Silva,Tom Reed,Climbing,Strong,belay partner
Tom Reed,Ada Lindqvist,Climbing,Weak,
Ada Lindqvist,Finn Berg,Family,Strong,cousin`;

async function choosePeopleFile(page, expectedHeading) {
  await chooseImportFile(page, "Climbing club.csv", PEOPLE_CSV, expectedHeading);
}

async function openPasteNames(page) {
  await openFileImport(page);
  await tapButton(page, /^Paste names/);
  await waitForHeading(page, "Paste names");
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

const contactsStates = [
  {
    name: "contacts",
    async enterState(page) {
      await openContactsImport(page);
      await tapButton(page, "Select all");
    },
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

const fileStates = [
  { name: "file-import", enterState: openFileImport },
  {
    name: "file-import-progress",
    scenario: "files-slow",
    enterState: (page) => choosePeopleFile(page, "Reading your file…"),
  },
  { name: "file-import-people", enterState: choosePeopleFile },
  {
    name: "file-import-review",
    async enterState(page) {
      await choosePeopleFile(page);
      await tapButton(page, /^Review/);
      await waitForHeading(page, "Before you import");
    },
  },
  {
    name: "file-import-connections",
    enterState: (page) => chooseImportFile(page, "Who knows who.csv", CONNECTIONS_CSV),
  },
  {
    name: "file-import-error",
    enterState: (page) =>
      chooseImportFile(page, "Team.xlsx", "PK\x03\x04", "Couldn't import this file"),
  },
  {
    name: "paste-names",
    async enterState(page) {
      await openPasteNames(page);
      await fillField(page, "Names", "Ada Lindqvist\n김민지\nFinn Berg");
    },
  },
  {
    name: "paste-names-error",
    async enterState(page) {
      await openPasteNames(page);
      await tapButton(page, "Continue");
      await page.getByRole("alert").waitFor();
    },
  },
];

export const importStates = [...contactsStates, ...fileStates];
