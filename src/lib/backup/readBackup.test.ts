import { strToU8, unzipSync, zipSync } from "fflate";

import { buildConnection, buildDataset, buildNetwork, buildPerson } from "@test/factories";
import { createBackupBytes, replaceEntryText, rezipArchive } from "@test/testBackups";
import { buildPickedFile } from "@test/testFiles";

import { BackupError } from "./backupError";
import { MAX_BUFFER_BYTE_COUNT, MAX_LINE_BYTE_COUNT } from "./limits";
import { pickBackup, readBackup, readBackupPhoto } from "./readBackup";

const DATASET = buildDataset({
  networks: [buildNetwork("Work"), buildNetwork("Home", { order: 1 })],
  people: [
    buildPerson("Ana", { photoUris: ["photos/ana.jpg"] }),
    buildPerson("Ben"),
    buildPerson("Mum", { networkId: "home" }),
  ],
  connections: [buildConnection("ana", "ben")],
});
const OTHER_BYTES = Uint8Array.of(1, 2, 3);
/** A shorter file has no zip header, so it is a foreign file rather than a truncated one. */
const LOCAL_HEADER_LENGTH = 30;
/** Within a central directory header. */
const FIELD_OFFSETS = { flags: 8, compressionMethod: 10, byteCount: 24 };

let backupBytes;
let expectedContent;

beforeAll(async () => {
  backupBytes = await createBackupBytes(DATASET);
  expectedContent = await readContent(backupBytes);
});

async function readContent(bytes) {
  const backup = await readBackup(buildPickedFile("backup.zip", bytes));
  const photo = await readBackupPhoto(backup, "photos/1.jpg");
  return { dataset: backup.dataset, photo };
}

function getErrorCode(bytes) {
  return readContent(bytes).catch((error) => error.code);
}

/** Overwrites a 32-bit field of the first central directory header. */
function patchDirectoryHeader(bytes, fieldName, value) {
  const patchedBytes = Buffer.from(bytes);
  patchedBytes.writeUInt32LE(value, patchedBytes.indexOf("PK\x01\x02") + FIELD_OFFSETS[fieldName]);
  return patchedBytes;
}

describe("a backup that was unzipped and zipped again", () => {
  test.each([
    [
      "Finder",
      (entries) => ({
        "My backup": { ...entries, photos: {}, ".DS_Store": OTHER_BYTES },
        __MACOSX: { "My backup": { "._kithmap.json": OTHER_BYTES } },
      }),
    ],
    ["Explorer", (entries) => ({ ...entries, photos: { "Thumbs.db": OTHER_BYTES } })],
    ["PowerShell", ({ "photos/1.jpg": photo, ...rest }) => ({ ...rest, "photos\\1.jpg": photo })],
  ])("by %s has the same content", async (_toolName, editEntries) => {
    const bytes = rezipArchive(backupBytes, editEntries);

    expect(await readContent(bytes)).toEqual(expectedContent);
  });

  test.each([
    ["CRLF line endings and blank lines", /\n/g, "\r\n\r\n"],
    ["a byte order mark", /^/, "\ufeff"],
    ["no final line ending", /\n$/, ""],
  ])("with %s has the same content", async (_description, pattern, replacement) => {
    const bytes = replaceEntryText(backupBytes, "people.jsonl", pattern, replacement);

    expect(await readContent(bytes)).toEqual(expectedContent);
  });
});

test.each([
  ["stored", (bytes) => bytes],
  ["deflated", rezipArchive],
])("a %s photo of several chunks is read unchanged", async (_method, convertArchive) => {
  const expectedPhoto = Uint8Array.from({ length: 150_000 }, (_, index) => Math.sin(index) * 1e6);
  const bytes = convertArchive(await createBackupBytes(DATASET, async () => expectedPhoto));

  const { photo } = await readContent(bytes);

  expect(Buffer.compare(photo, expectedPhoto)).toBe(0);
});

describe("a damaged backup", () => {
  test("is refused wherever it is truncated, even after a photo that is itself a zip", async () => {
    const bytes = await createBackupBytes(DATASET, async () => zipSync({ inner: OTHER_BYTES }));
    const errorCodes = new Set();

    for (let length = LOCAL_HEADER_LENGTH; length < bytes.length; length++) {
      errorCodes.add(await getErrorCode(bytes.subarray(0, length)));
    }

    expect([...errorCodes]).toEqual(["truncatedFile"]);
  });

  test("is refused or read correctly, whichever byte changed", async () => {
    const outcomes = new Set();

    for (let index = 0; index < backupBytes.length; index++) {
      const bitMask = 1 << (index % 8);
      const bytes = backupBytes.with(index, backupBytes[index] ^ bitMask);
      const outcome = await readContent(bytes).catch((error) => error);
      outcomes.add(outcome instanceof BackupError ? "refused" : JSON.stringify(outcome));
    }

    expect(outcomes).toEqual(new Set(["refused", JSON.stringify(expectedContent)]));
  });
});

test.each([
  ["an empty file", ""],
  ["a text file", "Name,Phone\nAna Silva,555 0142\nBen Okafor,555 0188"],
  ["another zip", zipSync({ "notes.txt": OTHER_BYTES })],
])("%s is a foreign file", async (_description, content) => {
  expect(await getErrorCode(content)).toBe("foreignFile");
});

test("a newer version is reported before its unknown entries", async () => {
  const newerBytes = replaceEntryText(backupBytes, "kithmap.json", '"version": 2', '"version": 3');
  const bytes = rezipArchive(newerBytes, (entries) => ({ ...entries, "tags.jsonl": OTHER_BYTES }));

  expect(await getErrorCode(bytes)).toBe("newerVersion");
});

test.each(["../1.jpg", "/photos/1.jpg", "photos/../1.jpg", "SQLite/kithmap.db"])(
  "an entry with the path %s is refused",
  async (path) => {
    const bytes = rezipArchive(backupBytes, (entries) => ({ ...entries, [path]: OTHER_BYTES }));

    expect(await getErrorCode(bytes)).toBe("unexpectedPath");
  },
);

test.each(["photos/1.jpg", "people.jsonl", "connections.jsonl"])(
  "a backup without %s is refused",
  async (path) => {
    const bytes = rezipArchive(backupBytes, ({ [path]: _removed, ...entries }) => entries);

    expect(await getErrorCode(bytes)).toBe("missingEntry");
  },
);

test.each([
  ["a password", "flags", 1, "unsupportedZip"],
  ["an unknown compression method", "compressionMethod", 14, "unsupportedZip"],
  ["an unpacked size above the limit", "byteCount", MAX_BUFFER_BYTE_COUNT + 1, "limitExceeded"],
  ["more content than it declares", "byteCount", 10, "corruptFile"],
])("an entry with %s is refused", async (_description, fieldName, value, expectedCode) => {
  const bytes = patchDirectoryHeader(rezipArchive(backupBytes), fieldName, value);

  expect(await getErrorCode(bytes)).toBe(expectedCode);
});

test.each([
  ["a missing person", '"bId":"ben"', '"bId":"zoe"', "missingPerson"],
  ["a person of another network", '"bId":"ben"', '"bId":"mum"', "missingPerson"],
  ["the same person at both ends", '"bId":"ben"', '"bId":"ana"', "invalidRecord"],
  ["a missing type", '"personal"', '"band"', "invalidRecord"],
  ["an already connected pair", /.+\n/, "$&$&", "invalidRecord"],
])("a connection with %s is refused", async (_description, pattern, replacement, expectedCode) => {
  const bytes = replaceEntryText(backupBytes, "connections.jsonl", pattern, replacement);

  expect(await getErrorCode(bytes)).toBe(expectedCode);
});

test.each([
  ["malformed JSON", "{", "", "invalidRecord"],
  ["no name", '"name":"Ana",', "", "invalidRecord"],
  ["a repeated id", '"id":"mum"', '"id":"ben"', "invalidRecord"],
  ["a missing network", '"home"', '"club"', "invalidRecord"],
  ["a position that would overflow", '"x":0', '"x":1e308', "invalidRecord"],
  ["a main photo out of range", '"mainPhotoIndex":0', '"mainPhotoIndex":1', "invalidRecord"],
  ["a photo outside the photo directory", "photos/1.jpg", "kithmap.json", "unexpectedPath"],
])("a person with %s is refused", async (_description, pattern, replacement, expectedCode) => {
  const bytes = replaceEntryText(backupBytes, "people.jsonl", pattern, replacement);

  expect(await getErrorCode(bytes)).toBe(expectedCode);
});

test("pickBackup releases a file that it refuses", async () => {
  const file = buildPickedFile("backup.zip", "not a zip");

  await expect(pickBackup({ pickFile: async () => file })).rejects.toThrow(BackupError);

  expect(file.releaseFile).toHaveBeenCalledTimes(1);
});

test("a changed byte in a long entry is reported as damage, not as an invalid record", async () => {
  const people = Array.from({ length: 500 }, (_, index) => buildPerson(`Person ${index}`));
  const bytes = Buffer.from(await createBackupBytes(buildDataset({ people })));
  bytes[bytes.indexOf('"photoUris"')] ^= 1;

  expect(await getErrorCode(bytes)).toBe("corruptFile");
});

test("lines and characters that span several chunks are read unchanged", async () => {
  const notes = "김👩‍👩‍👧".repeat(2500);
  const people = ["Ana", "Ben", "Cy"].map((name) => buildPerson(name, { notes }));
  const bytes = await createBackupBytes(buildDataset({ people }));

  const { dataset } = await readBackup(buildPickedFile("backup.zip", bytes));

  expect(dataset.people).toEqual(people);
});

test.each([
  ["one long line", "Ana", "a".repeat(3e6)],
  ["blank lines", "\n", "\n".repeat(3e6)],
])("a small file that unpacks to %s is refused", async (_description, pattern, replacement) => {
  const bytes = replaceEntryText(backupBytes, "people.jsonl", pattern, replacement);

  expect(await getErrorCode(bytes)).toBe("limitExceeded");
});

test("an uncompressed line above the limit is refused", async () => {
  const longName = "a".repeat(2 * MAX_LINE_BYTE_COUNT);
  const entries = unzipSync(backupBytes);
  const text = Buffer.from(entries["people.jsonl"]).toString().replace("Ana", longName);
  const bytes = zipSync({ ...entries, "people.jsonl": strToU8(text) }, { level: 0 });

  expect(await getErrorCode(bytes)).toBe("limitExceeded");
});
