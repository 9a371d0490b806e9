import { buildWorkbook } from "../../dev/samples/buildWorkbook";
import { fillField, tapButton, waitForHeading } from "../support/actions";
import { chooseImportFile, openFileImport } from "../support/import";

const COLUMNS_HEADING = "Check the columns";

const STAFF_WORKBOOK = buildWorkbook({
  Staff: [
    ["Staff list"],
    [],
    ["Employee", "Position", "Contact", "Line manager", "Squad", "Desk"],
    ["Raj Mehta", "Director", "07700 900101", "Helen Park", "Platform", 4.12],
    ["Nina Okoye", "Team lead", "07700 900102", "Raj Mehta", "Payments", 4.15],
    ["Sam Carter", "Engineer", undefined, "Nina Okoye", "Payments", 3.02],
    ["Helen Park", "Chief executive"],
  ],
});

const CLUB_WORKBOOK = buildWorkbook({
  Members: [
    ["ID", "Name"],
    [1, "Ada Lindqvist"],
    [2, "Finn Berg"],
  ],
  Links: [
    ["Source", "Target", "Type", "Since"],
    [1, 2, "Climbing", 2019],
  ],
  Fees: [
    ["Year", "Amount"],
    [2026, 40],
  ],
});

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

const GOOGLE_CSV = `First Name,Last Name,Labels,Phone 1 - Label,Phone 1 - Value
Ada,Lindqvist,Climbing ::: * myContacts,Mobile,555 0101
Finn,Berg,Climbing ::: * myContacts,Home,555 0170`;

const EXTREMES_CSV = `الاسم,Which of our sessions would you like to come to this term?,전화번호,
نور الهدى عبد الرحمن الشريف,"Tuesdays and Thursdays,
and perhaps weekends 🧗",010-0000-0101,Vegan`;

/** Returns the state in which a file's columns are shown, after tapping `buttonName` if given. */
function createColumnsState(name, fileName, content, buttonName?) {
  return {
    name,
    async enterState(page) {
      await chooseImportFile(page, fileName, content, COLUMNS_HEADING);
      if (buttonName) await tapButton(page, buttonName);
    },
  };
}

async function openSelection(page, fileName, content) {
  await chooseImportFile(page, fileName, content, COLUMNS_HEADING);
  await tapButton(page, "Continue");
  await waitForHeading(page, "Choose people");
}

async function openPasteNames(page) {
  await openFileImport(page);
  await tapButton(page, /^Paste names/);
  await waitForHeading(page, "Paste names");
}

export const fileImportStates = [
  { name: "file-import", enterState: openFileImport },
  {
    name: "file-import-progress",
    scenario: "files-slow",
    enterState: (page) => chooseImportFile(page, "Club.csv", PEOPLE_CSV, "Reading your file…"),
  },
  {
    name: "file-import-error",
    enterState: (page) => chooseImportFile(page, "Tree.ged", "0 HEAD", "Couldn't import this file"),
  },
  createColumnsState("columns", "Staff list.xlsx", STAFF_WORKBOOK),
  createColumnsState("columns-target", "Staff list.xlsx", STAFF_WORKBOOK, /^Line manager,/),
  createColumnsState("columns-headings", "Staff list.xlsx", STAFF_WORKBOOK, /^Headings/),
  createColumnsState("columns-sheets", "Club.xlsx", CLUB_WORKBOOK),
  createColumnsState("columns-extremes", "Autumn term sign-up form (responses).csv", EXTREMES_CSV),
  createColumnsState("columns-no-name", "Fees.csv", "Date,Amount\n1 May,20"),
  createColumnsState("columns-no-rows", "Template.csv", "Name,Phone"),
  createColumnsState("columns-only-ids", "edges.csv", "Source,Target\n1,2\n2,3"),
  {
    name: "file-import-known-export",
    enterState: (page) => chooseImportFile(page, "contacts.csv", GOOGLE_CSV),
  },
  {
    name: "file-import-people",
    enterState: (page) => openSelection(page, "Climbing club.csv", PEOPLE_CSV),
  },
  {
    name: "file-import-review",
    async enterState(page) {
      await openSelection(page, "Climbing club.csv", PEOPLE_CSV);
      await tapButton(page, /^Review/);
      await waitForHeading(page, "Before you import");
    },
  },
  {
    name: "file-import-connections",
    enterState: (page) => openSelection(page, "Who knows who.csv", CONNECTIONS_CSV),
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
