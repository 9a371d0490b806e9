import Papa from "papaparse";

import {
  buildConnection,
  buildDataset,
  buildGroup,
  buildPerson,
  NETWORK_ID,
} from "@test/factories";
import { recordSharedFiles } from "@test/testFiles";
import { createTestStore } from "@test/testStore";

import { exportNetwork } from "./exportThunks";

async function exportText(records) {
  const { dispatch, services } = await createTestStore(buildDataset(records));
  const sharedFiles = recordSharedFiles(services);
  await dispatch(exportNetwork(NETWORK_ID, "shareSheet"));
  return Buffer.from(sharedFiles[0].bytes).toString();
}

async function exportRows(records) {
  return Papa.parse(await exportText(records), { header: true, skipEmptyLines: true }).data;
}

test("the file starts with a byte-order mark", async () => {
  expect(await exportText({ people: [buildPerson("Ana")] })).toMatch(/^\uFEFF"ID","Name",/);
});

test.each(["x;=2+2;y", "x\t=2+2\ty"])(
  "every cell is quoted, as the note %j needs",
  async (notes) => {
    const text = await exportText({ people: [buildPerson("Ana", { notes })] });

    expect(text.split("\r\n")[1]).toBe(`"P1","Ana","","","","","","${notes}"${',""'.repeat(13)}`);
  },
);

test("a cell that a spreadsheet would evaluate starts with an apostrophe", async () => {
  const people = [buildPerson("=Ana", { phone: "0113", groupIds: ["=2+2"] })];

  const [row] = await exportRows({ people, groups: [buildGroup("=2+2")] });

  expect(row).toMatchObject({ Name: "'=Ana", Phone: "'0113", Groups: "'=2+2" });
});

test("a person's row has the job title, the email and the mark for me", async () => {
  const people = [buildPerson("Ana", { jobTitle: "Chef", email: "ana@example.com", isMe: true })];

  const [row] = await exportRows({ people });

  expect(row).toMatchObject({ "Job title": "Chef", Email: "ana@example.com", Me: "yes" });
});

test("a person's groups keep their order", async () => {
  const people = [buildPerson("Ana", { groupIds: ["choir", "band"] })];

  const [row] = await exportRows({ people, groups: [buildGroup("Band"), buildGroup("Choir")] });

  expect(row.Groups).toBe("Choir;Band");
});

test("a group without members has a row with its colour", async () => {
  const rows = await exportRows({ people: [buildPerson("Ana")], groups: [buildGroup("Band")] });

  expect(rows[1]).toMatchObject({ "Group name": "Band", "Group colour": "#EC4899" });
});

test.each([
  [{ role: "parent", fromPersonId: "ana" }, "Parent"],
  [{ role: "parent", fromPersonId: "ben" }, "Child"],
  [{ role: "formerPartner" }, "Ex-partner"],
  [{}, ""],
])("Role is what From is to To, for %j", async (role, expectedRole) => {
  const people = [buildPerson("Ana"), buildPerson("Ben")];

  const rows = await exportRows({ people, connections: [buildConnection("ana", "ben", role)] });

  expect(rows[2]).toMatchObject({ From: "Ana", To: "Ben", Role: expectedRole });
});
