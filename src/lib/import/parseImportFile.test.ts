import { zipSync } from "fflate";

import { CancellationError } from "@/utils/cancellation";
import { buildVCard } from "@test/importFixtures";
import { parseFiles } from "@test/tableFixtures";

import { parseImportFile } from "./parseImportFile";
import { readImportFiles } from "./readImportFiles";

const CARD = buildVCard("3.0", "FN:Ana");

function buildZip(path) {
  return zipSync({ [path]: new Uint8Array(1) });
}

test.each([
  ["an empty file", Buffer.from("\uFEFF \n"), "empty"],
  ["a truncated zip", Buffer.from("PK\x03\x04"), "damaged or incomplete"],
  ["a zip", buildZip("Contacts.csv"), "Unzip it in the Files app"],
  ["a backup", buildZip("kithmap.json"), "Restore in Settings"],
  ["a Numbers file", buildZip("Index/Document.iwa"), "Numbers or Pages"],
  ["an OpenDocument file", buildZip("content.xml"), "OpenDocument"],
  ["a Word file", buildZip("word/document.xml"), "Word or PowerPoint"],
  ["a binary workbook", buildZip("xl/workbook.bin"), "(.xlsb)"],
  ["a family tree", Buffer.from("\uFEFF0 HEAD\n1 GEDC"), "GEDCOM"],
  ["JSON", Buffer.from('[\n {"name": "Ana"}]'), "JSON"],
  ["GraphML", Buffer.from('<?xml version="1.0"?><graphml/>'), "XML"],
  ["rich text", Buffer.from("{\\rtf1 Ana}"), "(.rtf)"],
  ["a calendar", Buffer.from("BEGIN:VCALENDAR"), "(.ics)"],
  ["an older workbook", Buffer.from("d0cf11e0", "hex"), "(.xls)"],
  ["a JPEG", Buffer.from("ffd8ffe0", "hex"), "a photo"],
  ["a HEIC image", Buffer.from("\0\0\0\x18ftypheic"), "a photo"],
  ["a PDF", Buffer.from("%PDF-1.7"), "a PDF"],
  ["UTF-16", Buffer.from("\uFEFFName\nAna", "utf16le"), "CSV UTF-8"],
  ["Latin-1", Buffer.from("Name\nZoë Lee", "latin1"), "CSV UTF-8"],
  ["a table without names", Buffer.from("Date,Amount\n1 May,20"), "no name column"],
  ["a table above a card", Buffer.from(`Name\nBen\n${CARD}`), "text above its first contact"],
  ["a header alone", Buffer.from("Name,Phone\n,\n"), "only headings"],
  [
    "a file whose only card is truncated",
    Buffer.from(CARD.replace("END:VCARD", "")),
    "damaged (Card 1)",
  ],
  [
    "a quote that is never closed",
    Buffer.from('Name,Notes\nAna,"hi\nBen,x'),
    "Row 2 has a quotation mark",
  ],
  [
    "a quote that is closed in a later row",
    Buffer.from('Name,Notes\nAna,"hi\nBen,"x"\nCy,y'),
    "Row 2 has a quotation mark",
  ],
  [
    "an unbounded row",
    Buffer.from(`Name,Notes\nAna,"${"Ben,x\n".repeat(200_000)}`),
    "Row 2 is too long",
  ],
  ["only blank lines", Buffer.from("\r\n".repeat(100_000)), "empty"],
  ["200,001 rows", Buffer.from(`Name${"\n".repeat(200_000)}Ana`), "more than 200,000 rows"],
  ["501 columns", Buffer.from(`Name${",x".repeat(500)}`), "more than 500 columns"],
  [
    "4,000,001 cells",
    Buffer.from(`Name,Phone${`\nAna${",".repeat(400)}`.repeat(10_000)}`),
    "4,000,000 cells",
  ],
  [
    "a cell of 100,002 names",
    Buffer.from(`Name,Knows\nAna,${"Ben;".repeat(100_002)}`),
    "100,000 connections",
  ],
  ["a cell of 2,001 groups", Buffer.from(`Name,Group\nAna,${"A;".repeat(2000)}A`), "2,000 groups"],
  ["more than 50 MB", new Uint8Array(50 * 2 ** 20 + 1), "larger than 50 MB"],
  ["20,001 rows", Buffer.from(`Name${"\nAna".repeat(20_001)}`), "more than 20,000 people"],
  ["20,001 cards", Buffer.from(CARD.repeat(20_001)), "more than 20,000 people"],
])("rejects %s with a message that names the cause", async (_name, bytes, expectedMessage) => {
  await expect(parseImportFile(bytes)).rejects.toThrow(expectedMessage);
});

test("reads 20,000 multi-line rows across slice boundaries", async () => {
  const expectedNotes = Array.from({ length: 20_000 }, (_, index) => `Line,\n${index}`);
  const rows = expectedNotes.map((notes) => `Ana,"${notes}"`);

  const { people } = await parseImportFile(Buffer.from(["Name,Notes", ...rows].join("\n")));

  expect(people.map((person) => person.notes)).toEqual(expectedNotes);
});

test.each([
  ["a CSV file", "Name\nAna"],
  ["a vCard file", CARD],
])("stops reading %s when cancelled", async (_name, text) => {
  const task = parseImportFile(Buffer.from(text), { signal: AbortSignal.abort() });

  await expect(task).rejects.toThrow(CancellationError);
});

test("keeps quoted text that looks like a padded cell across slice boundaries", async () => {
  const notes = `a${', "", b\n'.repeat(9)}c`;
  const row = `\r\nAna, "${notes.replaceAll('"', '""')}"`;

  const { people } = await parseImportFile(Buffer.from(`Name, Notes${row.repeat(5000)}`));

  expect(new Set(people.map((person) => person.notes))).toEqual(new Set([notes]));
});

test("keeps an unclosed quote after a space as text in a file of several slices", async () => {
  const text = `Name, Notes\nBen, "5 foot${"\nAna, x".repeat(10_000)}`;

  const { people } = await parseImportFile(Buffer.from(text));

  expect(people[0].notes).toBe('"5 foot');
});

test("numbers rows correctly when slices end within CR LF", async () => {
  const text = `Name,Notes\r\n${"Ana,x\r\n".repeat(19_000)},x`;

  const { warnings } = await parseImportFile(Buffer.from(text));

  expect(warnings).toEqual([{ kind: "missingName", subject: "Row 19002" }]);
});

test.each([
  ["a million empty rows", `Name,Phone\nAna,1${"\n,".repeat(1_000_000)}`],
  ["16,000 empty columns", `Name,Phone${",".repeat(16_000)}\nAna,1${",".repeat(16_000)}`],
])("reads a sheet that ends in %s", async (_name, text) => {
  const { people } = await parseImportFile(Buffer.from(text));

  expect(people).toMatchObject([{ name: "Ana", phone: "1" }]);
});

test("applies a given mapping instead of the suggestion", async () => {
  const bytes = Buffer.from("Name,Notes,Phone\nAna,Ben,1");
  const { tables } = await readImportFiles([{ name: "", bytes }], {});

  const { people } = await parseImportFile({
    tables: [{ ...tables[0], targets: ["workplace", "name", "leaveOut"] }],
  });

  expect(people).toEqual([{ id: "0", name: "Ben", workplace: "Ana" }]);
});

test("reads several vCard files as one", async () => {
  const { people } = await parseFiles(CARD, buildVCard("3.0", "FN:Ben"));

  expect(people).toMatchObject([{ name: "Ana" }, { name: "Ben" }]);
});

test("rejects a vCard file beside a spreadsheet", async () => {
  await expect(parseFiles(CARD, "Name\nBen")).rejects.toThrow("not both at once");
});

test("names the one of several files that is refused", async () => {
  await expect(parseFiles("Name\nAna", "%PDF-1.7")).rejects.toThrow("2.csv: This is a PDF");
});
