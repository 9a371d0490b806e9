import { unzipSync } from "fflate";

import { buildDataset, buildPerson } from "@test/factories";
import { createBackupBytes } from "@test/testBackups";

import { MAX_ENTRY_BYTE_COUNT } from "./limits";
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

test("a backup that is too large to restore is not written", async () => {
  const result = createBackupBytes(DATASET, async () => new Uint8Array(MAX_ENTRY_BYTE_COUNT + 1));

  await expect(result).rejects.toMatchObject({ code: "limitExceeded" });
});

test("a backup with a record that Restore would refuse is not written", async () => {
  const result = createBackupBytes(buildDataset({ people: [{ ...ANA, x: NaN }] }));

  await expect(result).rejects.toMatchObject({ code: "invalidRecord" });
});
