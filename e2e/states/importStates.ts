import {
  chooseMenuItem,
  fillField,
  fillSearch,
  getControl,
  openNetwork,
  tapButton,
} from "../support/actions";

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

function waitForHeading(page, name) {
  return getControl(page, "heading", name).waitFor();
}

async function openContactsImport(page) {
  await openNetwork(page, "Work");
  await chooseMenuItem(page, "Add person", "Import from Contacts");
}

export async function importAllContacts(page) {
  await openContactsImport(page);
  await tapButton(page, "Select all");
  await tapButton(page, /^Import [\d,]+ people$/);
}

async function openFileImport(page) {
  await openNetwork(page, "Work");
  await chooseMenuItem(page, "More", "Import from a file");
}

export async function chooseImportFile(page, name, content) {
  await openFileImport(page);
  const fileChooser = page.waitForEvent("filechooser");
  await tapButton(page, /^Choose a file/);
  await (await fileChooser).setFiles({ name, mimeType: "text/csv", buffer: Buffer.from(content) });
}

function choosePeopleFile(page) {
  return chooseImportFile(page, "Climbing club.csv", PEOPLE_CSV);
}

async function openPasteNames(page) {
  await openFileImport(page);
  await tapButton(page, /^Paste names/);
}

async function openExport(page) {
  await openNetwork(page, "Work");
  await chooseMenuItem(page, "More", "Export");
}

export async function startExport(page) {
  await openExport(page);
  await tapButton(page, "Export as CSV");
}

/** Returns a state that runs `steps` in order, and is on screen once `heading` is. */
function defineState({ name, scenario, steps, heading }) {
  async function enterState(page) {
    for (const runStep of steps) await runStep(page);
    await waitForHeading(page, heading);
  }
  return { name, scenario, enterState };
}

function createTapStep(buttonName) {
  return (page) => tapButton(page, buttonName);
}

export const importStates = [
  {
    name: "contacts",
    steps: [openContactsImport, createTapStep("Select all")],
    heading: "Import from Contacts",
  },
  {
    name: "contacts-limited",
    scenario: "contacts-limited",
    steps: [openContactsImport, (page) => getControl(page, "button", "Allow more").waitFor()],
    heading: "Import from Contacts",
  },
  ...[
    ["contacts-undetermined", "Bring in people you know"],
    ["contacts-denied", "No access to Contacts"],
    ["contacts-slow", "Reading your contacts…"],
    ["contacts-none", "No contacts"],
    ["contacts-fail", "Couldn't read your contacts"],
  ].map(([scenario, heading]) => ({
    name: scenario,
    scenario,
    steps: [openContactsImport],
    heading,
  })),
  {
    name: "contacts-no-results",
    steps: [openContactsImport, (page) => fillSearch(page, "xyz")],
    heading: "Nobody found",
  },
  {
    name: "contacts-progress",
    scenario: "contacts-5000",
    steps: [importAllContacts],
    heading: "Importing…",
  },
  { name: "contacts-summary", steps: [importAllContacts], heading: "Import finished" },
  { name: "file-import", steps: [openFileImport], heading: "Files that work" },
  {
    name: "file-import-progress",
    scenario: "files-slow",
    steps: [choosePeopleFile],
    heading: "Reading your file…",
  },
  { name: "file-import-people", steps: [choosePeopleFile], heading: "Choose people" },
  {
    name: "file-import-review",
    steps: [choosePeopleFile, createTapStep(/^Review/)],
    heading: "Before you import",
  },
  {
    name: "file-import-connections",
    steps: [(page) => chooseImportFile(page, "Who knows who.csv", CONNECTIONS_CSV)],
    heading: "Choose people",
  },
  {
    name: "file-import-error",
    steps: [(page) => chooseImportFile(page, "Team.xlsx", "PK\x03\x04")],
    heading: "Couldn't import this file",
  },
  {
    name: "paste-names",
    steps: [openPasteNames, (page) => fillField(page, "Names", "Ada Lindqvist\n김민지\nFinn Berg")],
    heading: "Paste names",
  },
  {
    name: "paste-names-error",
    steps: [openPasteNames, createTapStep("Continue")],
    heading: "Paste names",
  },
  { name: "export", steps: [openExport], heading: "About the file" },
  {
    name: "export-empty",
    scenario: "blank-network",
    steps: [openExport],
    heading: "Nothing to export yet",
  },
  { name: "export-done", steps: [startExport], heading: "File made" },
  {
    name: "export-error",
    scenario: "disk-full",
    steps: [startExport],
    heading: "Couldn't make the file",
  },
].map(defineState);
