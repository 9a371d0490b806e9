import { unzipSync } from "fflate";

import { buildPickedFile } from "@test/testFiles";

import { encodeDirectoryHeader, encodeEndRecords, encodeLocalHeader } from "./encodeRecords";
import { listZipEntries } from "./zipDirectory";
import { createZipWriter } from "./zipWriter";

describe("an archive of more than 65,535 entries", () => {
  const ENTRY_COUNT = 65_600;
  let bytes;

  beforeAll(async () => {
    const chunks = [];
    const zipWriter = createZipWriter((chunk) => chunks.push(chunk));
    for (let index = 1; index <= ENTRY_COUNT; index++) {
      await zipWriter.addEntry(`${index}`, Uint8Array.of(index));
    }
    await zipWriter.finishArchive();
    bytes = Buffer.concat(chunks);
  }, 60_000);

  test("is listed whole", async () => {
    const entries = await listZipEntries(buildPickedFile("backup.zip", bytes));

    expect(entries.length).toBe(ENTRY_COUNT);
  }, 60_000);

  test("opens in another zip reader", () => {
    const entries = unzipSync(bytes, { filter: ({ name }) => name === `${ENTRY_COUNT}` });

    expect([...entries[ENTRY_COUNT]]).toEqual([ENTRY_COUNT % 256]);
  });
});

test("an entry beyond 4 GiB is listed with its offset", async () => {
  const header = { path: "photos/1.jpg", modifiedAt: new Date(), headerOffset: 5e9 };
  const directory = encodeDirectoryHeader(header, { checksum: 0, byteCount: 0 });
  const extent = { entryCount: 1, offset: 6e9, length: directory.length };
  const padding = new Uint8Array(100_000);
  const tail = Buffer.concat([padding, directory, encodeEndRecords(extent)]);
  const tailOffset = extent.offset - padding.length;
  const file = {
    byteCount: tailOffset + tail.length,
    readBytes: async (offset, length) =>
      offset === 0
        ? encodeLocalHeader(header)
        : tail.subarray(offset - tailOffset).subarray(0, length),
  };

  expect(await listZipEntries(file)).toMatchObject([{ path: "photos/1.jpg", headerOffset: 5e9 }]);
});
