import { readFiles } from "@test/tableFixtures";

import { setColumnTarget, setHeadingRow } from "./editMapping";
import { HEADINGS_BY_TARGET } from "./headings";
import { getHeadingKey } from "./lookUpHeading";
import { areKnownExports } from "./suggestMappings";

async function readTable(text) {
  return (await readFiles(text)).tables[0];
}

test("no heading has two targets", () => {
  const keys = Object.values(HEADINGS_BY_TARGET).join().split(",").map(getHeadingKey);

  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

test.each([
  ["Vorname;Nachname;Handy;Straße privat", ["firstName", "lastName", "phone", "address"]],
  ["Prénom,Nom de famille,Société,Courriel", ["firstName", "lastName", "workplace", "email"]],
  ["Nombre,Apellidos,TELEFONO MOVIL,Puesto", ["name", "lastName", "phone", "jobTitle"]],
  ["Pupil name,Contact name\nAna Gil,Ben Gil", ["name", "notes"]],
  ["Swimmer,Contact\nAna Gil,0113 496 0000", ["name", "phone"]],
  ["Contact,Swimmer\nana@example.com,Ana Gil", ["email", "name"]],
  ["Title,Name\nDr,Ana Gil", ["notes", "name"]],
  ["Name,Phone,Phone type,Desk", ["name", "phone", "notes", "notes"]],
  ["Name,Married to", ["name", "partner"]],
  ["Name,Role\nAna,Chef", ["name", "jobTitle"]],
  ["From,To,Since\nAna,Ben,2019", ["from", "to", "leaveOut"]],
  ["Nr,Nimi,Puhelin\n1,Ana Gil,040 123 4567", ["notes", "name", "phone"]],
  ["Ana Gil,1990-05-17,ana@example.com", ["name", "notes", "email"]],
  ["Ana\tGil\nBen\tOde", ["firstName", "lastName"]],
  ["Ana Gil;1 Elm, Leeds, UK\nBen Ode;2 Oak, York, UK", ["name", "notes"]],
])("suggests the targets of %j", async (text, expectedTargets) => {
  expect((await readTable(text)).targets).toEqual(expectedTargets);
});

test.each([
  ["Ana Gil\nBen Ode", undefined],
  ["Ana Gil,Guest\nBen Ode,Usher", undefined],
  ["Mum,0113 496 0000\nBen Ode,0113 496 0001", undefined],
  ["Traveller,Seat\nAna,Economy\nBen,First", undefined],
  ["Traveller,Seat\nAna Gil,Economy\nBen Ode,First", 0],
  ["名前,電話\n山田,03-0000-0000", 0],
  ["Our club\n\nSwimmer,Age\nAna,9", 1],
])("finds the heading row of %j at index %s", async (text, expectedIndex) => {
  expect((await readTable(text)).headingRowIndex).toBe(expectedIndex);
});

test.each([
  ["First Name,Last Name,Phone 1 - Value", true],
  ["First Name,Last Name,E-mail Display Name", true],
  ["First Name,Last Name,Connected On", true],
  ["ID,Name,From ID,From,To ID,To,Type,Type colour", true],
  ["First Name,Last Name,Phone", false],
  ["From,To,Type,Type colour", false],
])("areKnownExports for %j is %s", async (text, expectedResult) => {
  expect(areKnownExports([await readTable(text)])).toBe(expectedResult);
});

test.each([
  ["name", ["notes", "phone", "name"]],
  ["phone", ["name", "phone", "phone"]],
])("setting a second column to %s gives %j", async (target, expectedTargets) => {
  const table = await readTable("Name,Phone,Other");

  expect(setColumnTarget(table, 2, target).targets).toEqual(expectedTargets);
});

test("another heading row gets its own suggestion", async () => {
  const table = await readTable("Name,Phone\nAna,1\nEmail,Name\nben@example.com,Ben");

  expect(setHeadingRow(table, 2).targets).toEqual(["email", "name"]);
});
