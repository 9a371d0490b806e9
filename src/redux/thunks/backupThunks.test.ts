import { CancellationError } from "@/utils/cancellation";
import { buildDataset, buildPerson } from "@test/factories";
import { recordSharedFiles } from "@test/testFiles";
import { createTestStore } from "@test/testStore";

import { createBackup } from "./backupThunks";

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

  await dispatch(createBackup("shareSheet"));

  expect(readCounts).toEqual([1, 2, 3]);
});

test("missing and unreadable photos are counted and do not stop the backup", async () => {
  const { dispatch, services } = await createTestStore(DATASET);
  recordSharedFiles(services);
  jest
    .spyOn(services.photoStore, "readPhoto")
    .mockResolvedValueOnce(undefined)
    .mockRejectedValueOnce(new Error("Input/output error"));

  const summary = await dispatch(createBackup("shareSheet"));

  expect(summary).toMatchObject({ counts: { photoCount: 1 }, missingPhotoCount: 2 });
});

test("a cancelled backup does not set lastBackupAt", async () => {
  const { dispatch, services, getDataset } = await createTestStore(DATASET);
  recordSharedFiles(services);

  const result = dispatch(createBackup("directory", { signal: AbortSignal.abort() }));

  await expect(result).rejects.toThrow(CancellationError);
  expect(getDataset().settings.lastBackupAt).toBeUndefined();
});

test("a shared backup is not recorded", async () => {
  const { dispatch, getDataset } = await createTestStore(DATASET);

  await dispatch(createBackup("shareSheet"));

  expect(getDataset().settings).toEqual(DATASET.settings);
});

test("a backup that was saved to a directory is recorded as current", async () => {
  const { dispatch, getDataset } = await createTestStore(DATASET);

  const { createdAt } = await dispatch(createBackup("directory"));

  expect(getDataset().settings).toMatchObject({ lastBackupAt: createdAt, isBackupCurrent: true });
});

test("a backup that could not be read back is not recorded", async () => {
  const { dispatch, services, getDataset } = await createTestStore(DATASET);
  services.files.saveFile.mockRejectedValueOnce(new Error("The digest differs"));

  await expect(dispatch(createBackup("directory"))).rejects.toThrow("digest");

  expect(getDataset().settings).toEqual(DATASET.settings);
});
