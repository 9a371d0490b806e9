import { CancellationError } from "@/utils/cancellation";
import { describeConnections, readFiles } from "@test/tableFixtures";

import { buildWorkbook } from "../../../../dev/samples/buildWorkbook";
import { parseImportFile } from "../parseImportFile";
import { readWorkbook } from "./readWorkbook";

const PEOPLE = [
  ["ID", "Name"],
  [1, "Ana"],
  [2, "Ben"],
];
const OVERSIZED_WORKBOOK = buildWorkbook({ People: " ".repeat(33 * 2 ** 20) });

/** Returns `bytes` with every unpacked size in the zip directory set to `byteCount`. */
function setDeclaredSizes(bytes, byteCount) {
  const buffer = Buffer.from(bytes);
  const signature = "PK\x01\x02";
  for (
    let offset = buffer.indexOf(signature);
    offset !== -1;
    offset = buffer.indexOf(signature, offset + 1)
  ) {
    buffer.writeUInt32LE(byteCount, offset + 24);
  }
  return buffer;
}

test.each([
  ["text", "Zoë & <Co>", "Zoë & <Co>"],
  ["a long number", 447700900101, "447700900101"],
  ["a date", new Date("1990-05-17"), "1990-05-17"],
  ["a date with a time", new Date("1990-05-17T12:00Z"), "1990-05-17 12:00"],
])("reads %s as text", async (_name, value, expectedText) => {
  const tables = await readWorkbook(buildWorkbook({ People: [[undefined, value]] }), {});

  expect(tables).toEqual([{ name: "People", rows: [{ number: 1, cells: ["", expectedText] }] }]);
});

test.each([
  ["00000000000", "<v>7700900101</v>", "07700900101"],
  ["00000\\ 000000", "<v>7.700900101E9</v>", "07700 900101"],
  ['0#" "##" "##" "##" "##', "<v>601020304</v>", "06 01 02 03 04"],
  ["0##########", "<v>7700900101</v>", "07700900101"],
  ["\\+0", "<v>447700900101</v>", "+447700900101"],
  ['"0"#', "<v>7700900101</v>", "07700900101"],
  ["00000", "<f>B1</f><v>2134</v>", "02134"],
  ["00000", "<v>2.5</v>", "2.5"],
  ["0.00", "<v>12</v>", "12"],
])("reads a number of the format %s and the XML %s as %s", async (format, xml, expectedText) => {
  const rows = `<row r="1"><c r="A1" s="2" t="n">${xml}</c></row>`;

  const [table] = await readWorkbook(buildWorkbook({ People: rows }, format), {});

  expect(table.rows[0].cells).toEqual([expectedText]);
});

test("keeps a text in a cell that has a number format", async () => {
  const rows = '<row r="1"><c r="A1" s="2" t="s"><v>1</v></c></row>';

  const tables = await readWorkbook(buildWorkbook({ People: PEOPLE, Other: rows }, "000"), {});

  expect(tables[1].rows[0].cells).toEqual(["Name"]);
});

test("leaves out empty sheets", async () => {
  const tables = await readWorkbook(buildWorkbook({ Empty: [], People: PEOPLE }), {});

  expect(tables).toMatchObject([{ name: "People" }]);
});

test("connects the people of one sheet by the ids in another", async () => {
  const bytes = buildWorkbook({
    Links: [
      ["From", "To"],
      [2, 1],
    ],
    People: PEOPLE,
  });

  expect(describeConnections(await parseImportFile(bytes))).toEqual(["Ben – Ana"]);
});

test("includes only the first sheet of people at first", async () => {
  const bytes = buildWorkbook({ Cover: [["Our club"]], Members: PEOPLE, Former: PEOPLE });

  const { tables } = await readFiles(bytes);

  expect(tables.map(({ isIncluded }) => isIncluded)).toEqual([false, true, false]);
});

test("reads a sheet with a formatted but empty last row", async () => {
  const rows =
    '<row r="1"><c r="A1"><v>7</v></c></row><row r="1048576"><c r="XFD1048576" s="1"/></row>';

  const [table] = await readWorkbook(buildWorkbook({ People: rows }), {});

  expect(table.rows).toEqual([{ number: 1, cells: ["7"] }]);
});

test.each([
  ["33 MB of XML", OVERSIZED_WORKBOOK, "more than 32 MB once unpacked"],
  ["33 MB of XML declared as less", setDeclaredSizes(OVERSIZED_WORKBOOK, 9), "more than 32 MB"],
  [
    "one distant cell",
    buildWorkbook({ People: '<row r="190000"><c r="SF190000"><v>1</v></c></row>' }),
    "more than 4,000,000 cells",
  ],
  [
    "an impossible row",
    buildWorkbook({ People: '<row r="9999999999"/>' }),
    "more than 200,000 rows",
  ],
  ["broken XML", buildWorkbook({ People: '<row r="2"/><row r="1"/>' }), "damaged"],
])("rejects a workbook with %s", async (_name, bytes, expectedMessage) => {
  await expect(readWorkbook(bytes, {})).rejects.toThrow(expectedMessage);
});

test("stops when cancelled", async () => {
  const task = readWorkbook(buildWorkbook({ People: PEOPLE }), { signal: AbortSignal.abort() });

  await expect(task).rejects.toThrow(CancellationError);
});
