import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { clearFileSystem, createFile, listFileUris } from "@test/mockFileSystem";

import { fileService } from "./fileService";

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-image", () => ({ Image: { clearDiskCache: async () => true } }));
jest.mock("expo-sharing", () => ({}));

const PICKER_DIRECTORY = Platform.select({
  ios: Paths.join(Paths.document.parentDirectory, "tmp/app.kithmap.mobile-Inbox"),
  android: "content://com.android.externalstorage.documents/document",
});

function mockPickedFile(content) {
  const file = createFile(PICKER_DIRECTORY, "people.csv", content);
  jest.spyOn(File, "pickFileAsync").mockResolvedValue({ canceled: false, result: file });
  return file;
}

beforeEach(clearFileSystem);
afterEach(() => jest.restoreAllMocks());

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

test("pickFile reads a document whose name is not a valid file name", async () => {
  const pickedFile = mockPickedFile("Name");
  const error = new Error("Source file name is not a single path segment");
  jest.spyOn(pickedFile, "copy").mockRejectedValueOnce(error);

  const file = await fileService.pickFile();

  expect(Buffer.from(await file.readBytes(0, 10)).toString()).toBe("Name");
});

describe("pickFiles", () => {
  function mockPickedFiles() {
    const files = ["nodes.csv", "edges.csv"].map((name) => createFile(PICKER_DIRECTORY, name, "A"));
    jest.spyOn(File, "pickFileAsync").mockImplementation(async ({ multipleFiles }) => ({
      canceled: false,
      result: multipleFiles ? files : files[0],
    }));
    return files;
  }

  test("resolves to each chosen file", async () => {
    mockPickedFiles();

    const files = await fileService.pickFiles();

    expect(files.map(({ name }) => name)).toEqual(["nodes.csv", "edges.csv"]);
  });

  test("resolves to no file when the user cancels", async () => {
    jest.spyOn(File, "pickFileAsync").mockResolvedValue({ canceled: true, result: null });

    expect(await fileService.pickFiles()).toEqual([]);
  });

  test("deletes the copy of the first file when the second cannot be opened", async () => {
    const [firstFile, secondFile] = mockPickedFiles();
    secondFile.delete();

    await expect(fileService.pickFiles()).rejects.toThrow();

    expect(listFileUris(Paths.cache)).toEqual([]);
    expect(firstFile.exists).toBe(Platform.OS === "android");
  });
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
