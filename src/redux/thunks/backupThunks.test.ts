import { CancellationError } from "@/utils/cancellation";
import { buildDataset, buildPerson } from "@test/factories";
import { recordSharedFiles } from "@test/testFiles";
import { createTestStore } from "@test/testStore";

import { shareBackup } from "./backupThunks";

const PHOTO_PATHS = ["photos/a.jpg", "photos/b.jpg", "photos/c.jpg"];
const DATASET = buildDataset({ people: [buildPerson("Ana", { photoUris: PHOTO_PATHS })] });

test("each photo is written before the next one is read", async () => {
  const { dispatch, services } = await createTestStore(DATASET);
  const readPhoto = jest.spyOn(services.photoStore, "readPhoto");
  const readCounts = [];
  services.files.shareFile.mockImplementation(({ writeContent }) =>
    writeContent((chunk) => {
      const isPhotoContent = PHOTO_PATHS.includes(Buffer.from(chunk).toString());
      if (isPhotoContent) readCounts.push(readPhoto.mock.calls.length);
    }),
  );

  await dispatch(shareBackup());

  expect(readCounts).toEqual([1, 2, 3]);
});

test("missing and unreadable photos are counted and do not stop the backup", async () => {
  const { dispatch, services } = await createTestStore(DATASET);
  recordSharedFiles(services);
  jest
    .spyOn(services.photoStore, "readPhoto")
    .mockResolvedValueOnce(undefined)
    .mockRejectedValueOnce(new Error("Input/output error"));

  const summary = await dispatch(shareBackup());

  expect(summary).toMatchObject({ counts: { photoCount: 1 }, missingPhotoCount: 2 });
});

test("a cancelled backup does not set lastBackupAt", async () => {
  const { dispatch, services, getDataset } = await createTestStore(DATASET);
  recordSharedFiles(services);

  const result = dispatch(shareBackup({ signal: AbortSignal.abort() }));

  await expect(result).rejects.toThrow(CancellationError);
  expect(getDataset().settings.lastBackupAt).toBeUndefined();
});
