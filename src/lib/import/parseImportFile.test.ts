import { CancellationError } from "@/utils/cancellation";
import { buildVCard } from "@test/importFixtures";

import { parseImportFile } from "./parseImportFile";

const CARD = buildVCard("3.0", "FN:Ana");

test.each([
  ["an empty file", Buffer.from("\uFEFF \n"), "empty"],
  ["a workbook or a zip", Buffer.from("PK\x03\x04"), "Excel (.xlsx), Numbers or zip"],
  ["an older workbook", Buffer.from("d0cf11e0", "hex"), "(.xls)"],
  ["a JPEG", Buffer.from("ffd8ffe0", "hex"), "a photo"],
  ["a HEIC image", Buffer.from("\0\0\0\x18ftypheic"), "a photo"],
  ["a PDF", Buffer.from("%PDF-1.7"), "a PDF"],
  ["UTF-16", Buffer.from("\uFEFFName\nAna", "utf16le"), "CSV UTF-8"],
  ["Latin-1", Buffer.from("Name\nZoë Lee", "latin1"), "CSV UTF-8"],
  ["a table without names", Buffer.from("Table,Phone\nAna,555"), "no name column"],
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
  ["more than 50 MB", new Uint8Array(50 * 2 ** 20 + 1), "larger than 50 MB"],
  ["20,001 rows", Buffer.from(`Name${"\nAna".repeat(20_001)}`), "more than 20,000 people"],
  ["20,001 cards", Buffer.from(CARD.repeat(20_001)), "more than 20,000 people"],
])("rejects %s with a message that names the cause", async (_name, bytes, expectedMessage) => {
  await expect(parseImportFile(bytes)).rejects.toThrow(expectedMessage);
});

test("reads 20,000 multi-line rows across chunk boundaries", async () => {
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
