import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { CancellationError } from "@/utils/cancellation";
import { clearFileSystem, createFile, listFileUris } from "@test/mockFileSystem";

import { fileService } from "./fileService";

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-image", () => ({ Image: { clearDiskCache: async () => true } }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

const outgoingFile = {
  name: "Work people.csv",
  mimeType: "text/csv",
  async writeContent(writeChunk) {
    writeChunk(Buffer.from("Name\n"));
    writeChunk(Buffer.from("Ana\n"));
  },
};

beforeEach(clearFileSystem);
afterEach(() => jest.restoreAllMocks());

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
