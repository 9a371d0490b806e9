import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { CancellationError } from "@/utils/cancellation";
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

describe("saveFile", () => {
  const directory = new Directory(Paths.document, "Chosen");

  function readDirectoryTexts() {
    return Object.fromEntries(directory.list().map((file) => [file.name, file.textSync()]));
  }

  beforeEach(() => {
    directory.create();
    jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue(directory);
    // Unlike the native modules, the library's mock does not percent-encode the name.
    jest
      .spyOn(directory, "createFile")
      .mockImplementation((name) => createFile(directory, name, ""));
    // The library's mock derives a digest from the URI instead of the content.
    jest.spyOn(File.prototype, "digest").mockImplementation(async function () {
      return this.textSync();
    });
  });

  test("writes content of several megabytes to the chosen directory", async () => {
    const text = "0123456".repeat(400_000);

    await fileService.saveFile({
      ...outgoingFile,
      writeContent: async (writeChunk) => writeChunk(Buffer.from(text)),
    });

    expect(readDirectoryTexts()).toEqual({ "Work people.csv": text });
  });

  test("keeps an existing file of the same name", async () => {
    createFile(directory, "Work people.csv", "Earlier");

    await fileService.saveFile(outgoingFile);

    expect(readDirectoryTexts()).toEqual({
      "Work people.csv": "Earlier",
      "Work people (2).csv": "Name\nAna\n",
    });
  });

  test("leaves no temporary file", async () => {
    await fileService.saveFile(outgoingFile);

    expect(listFileUris(Paths.cache)).toEqual([]);
  });

  test("rejects and deletes a file that reads back differently", async () => {
    directory.createFile.mockImplementation((name) => {
      const file = createFile(directory, name, "");
      return Object.assign(file, { open: () => ({ writeBytes: async () => {}, close() {} }) });
    });

    await expect(fileService.saveFile(outgoingFile)).rejects.toThrow("digest");

    expect(directory.list()).toEqual([]);
  });

  test("rejects with a CancellationError when the user chooses no directory", async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(new Error("The file picker was cancelled"));

    await expect(fileService.saveFile(outgoingFile)).rejects.toThrow(CancellationError);
  });
});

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
