import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { clearFileSystem, createFile, listFileUris } from "@test/mockFileSystem";

import { fileService } from "./fileService";

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-image", () => ({ Image: { clearDiskCache: async () => true } }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

const PICKER_DIRECTORY = Platform.select({
  ios: Paths.join(Paths.document.parentDirectory, "tmp/app.kithmap.mobile-Inbox"),
  android: "content://com.android.externalstorage.documents/document",
});

const outgoingFile = {
  name: "Work people.csv",
  mimeType: "text/csv",
  async writeContent(writeChunk) {
    writeChunk(Buffer.from("Name\n"));
    writeChunk(Buffer.from("Ana\n"));
  },
};

function mockPickedFile(content) {
  const file = createFile(PICKER_DIRECTORY, "people.csv", content);
  jest.spyOn(File, "pickFileAsync").mockResolvedValue({ canceled: false, result: file });
  return file;
}

beforeEach(clearFileSystem);

test("pickFile resolves to undefined when the user cancels", async () => {
  jest.spyOn(File, "pickFileAsync").mockResolvedValue({ canceled: true, result: null });

  expect(await fileService.pickFile()).toBeUndefined();
});

test("pickFile reports the name and size of the file", async () => {
  mockPickedFile("0123456789");

  expect(await fileService.pickFile()).toMatchObject({ name: "people.csv", byteCount: 10 });
});

test("readBytes reads each range, up to the end of the file", async () => {
  mockPickedFile("0123456789");
  const file = await fileService.pickFile();

  const chunks = await Promise.all([file.readBytes(8, 5), file.readBytes(2, 3)]);

  expect(chunks.map((chunk) => Buffer.from(chunk).toString())).toEqual(["89", "234"]);
});

test.each([10, 2e9])(
  "releaseFile deletes the copy of a file of %d bytes, but not an Android user's document",
  async (byteCount) => {
    const pickedFile = mockPickedFile("Name");
    Object.defineProperty(pickedFile, "size", { value: byteCount });
    const file = await fileService.pickFile();

    await file.releaseFile();

    expect(listFileUris(Paths.cache)).toEqual([]);
    expect(pickedFile.exists).toBe(Platform.OS === "android");
  },
);

test("shareFile shares the written chunks under the file's name and type", async () => {
  let sharedFile;
  shareAsync.mockImplementationOnce(async (uri, { mimeType }) => {
    sharedFile = { name: new File(uri).name, mimeType, text: new File(uri).textSync() };
  });

  await fileService.shareFile(outgoingFile);

  expect(sharedFile).toEqual({
    name: "Work people.csv",
    mimeType: "text/csv",
    text: "Name\nAna\n",
  });
});

test("a shared file still exists when shareFile resolves", async () => {
  await fileService.shareFile(outgoingFile);

  expect(listFileUris(Paths.cache)).toHaveLength(1);
});

test("a shared file is deleted within ten minutes", async () => {
  await fileService.shareFile(outgoingFile);

  jest.advanceTimersByTime(10 * 60_000);

  expect(listFileUris(Paths.cache)).toEqual([]);
});

test("shareFile rejects with the error of writeContent and leaves no file", async () => {
  const error = new Error("ENOSPC");

  const sharing = fileService.shareFile({
    ...outgoingFile,
    writeContent: () => Promise.reject(error),
  });

  await expect(sharing).rejects.toBe(error);
  expect(listFileUris(Paths.cache)).toEqual([]);
});

test("clearTemporaryFiles deletes the copies in the cache and keeps the icon font", async () => {
  const font = createFile(Paths.cache, "ExponentAsset-1.ttf", "font");
  for (const directoryName of ["temporary", "ImagePicker", "ImageManipulator", "Contacts"]) {
    createFile(Paths.cache, `${directoryName}/1.jpg`, "image");
  }

  await fileService.clearTemporaryFiles();

  expect(listFileUris(Paths.cache)).toEqual([font.uri]);
});

test("clearTemporaryFiles deletes an unreleased picked file only on iOS, where it is a copy", async () => {
  const pickedFile = mockPickedFile("Name");

  await fileService.clearTemporaryFiles();

  expect(pickedFile.exists).toBe(Platform.OS === "android");
});
