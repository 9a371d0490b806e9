import { unzipSync } from "fflate";

import { mapPersonFields, PERSON_FIELDS } from "@/lib/model/personFields";
import { buildDataset, buildPerson } from "@test/factories";
import { createBackupBytes } from "@test/testBackups";

import { formatBackupFileName } from "./writeBackup";

const ANA = buildPerson("Ana", {
  photoUris: ["photos/a.jpg", "photos/b.jpg", "photos/c.jpg"],
  mainPhotoIndex: 2,
  sourceContactId: "C1",
});
const DATASET = buildDataset({ people: [ANA] });

function parseSinglePerson(bytes) {
  return JSON.parse(Buffer.from(unzipSync(bytes)["people.jsonl"]).toString());
}

test("the file name has the local date", () => {
  expect(formatBackupFileName(new Date(2027, 0, 9, 23, 59))).toBe("Kithmap backup 2027-01-09.zip");
});

test("sourceContactId is left out", async () => {
  const bytes = await createBackupBytes(DATASET);

  expect(parseSinglePerson(bytes)).not.toHaveProperty("sourceContactId");
});

test.each([
  ["an earlier photo keeps the main photo", "photos/a.jpg", 1],
  ["the main photo makes the first one main", "photos/c.jpg", 0],
])("leaving out %s", async (_description, missingPath, mainPhotoIndex) => {
  const readPhoto = async (path) => (path === missingPath ? undefined : Buffer.from(path));

  const bytes = await createBackupBytes(DATASET, readPhoto);

  const photoUris = ["photos/1.jpg", "photos/2.jpg"];
  expect(parseSinglePerson(bytes)).toMatchObject({ photoUris, mainPhotoIndex });
});

test("a backup with a record that Restore would refuse is not written", async () => {
  const result = createBackupBytes(buildDataset({ people: [{ ...ANA, x: NaN }] }));

  await expect(result).rejects.toMatchObject({ code: "invalidRecord" });
});

test("the longest text that the editor accepts is written whole in each field", async () => {
  const details = mapPersonFields((fieldName) => "👩‍👩‍👧".repeat(PERSON_FIELDS[fieldName].maxLength));

  const bytes = await createBackupBytes(buildDataset({ people: [buildPerson("Ana", details)] }));

  expect(parseSinglePerson(bytes)).toMatchObject(details);
});

test.each([
  ["a million combining marks", `a${"\u0301".repeat(1e6)}`, `a${"\u0301".repeat(6399)}`],
  ["a zero-width space", "\u200B", "Unnamed"],
])("a stored name of %s does not stop the backup", async (_description, name, expectedName) => {
  const bytes = await createBackupBytes(buildDataset({ people: [{ ...ANA, name }] }));

  expect(parseSinglePerson(bytes).name).toBe(expectedName);
});
