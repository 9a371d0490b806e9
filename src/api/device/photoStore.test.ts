import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";

import { classifyStorageError } from "@/utils/storageErrors";
import { clearFileSystem, createFile, listFileUris } from "@test/mockFileSystem";

import { createPhotoStore } from "./photoStore";

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-image", () => ({}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const photoStore = createPhotoStore(Paths.document.uri);
const JPEG_END_MARKER = [0xff, 0xd9];
let isDiskFull;
let nativeObjectCount;
let peakNativeObjectCount;

function createNativeObject(methods) {
  nativeObjectCount++;
  peakNativeObjectCount = Math.max(peakNativeObjectCount, nativeObjectCount);
  return { ...methods, release: () => nativeObjectCount-- };
}

/** In these tests, an image file starts with its width in pixels. */
async function readWidth(uri) {
  return parseInt(Buffer.from(await new File(uri).bytes()).toString());
}

function saveJpeg(width) {
  const bytes = [...encodeText(String(width)), ...(isDiskFull ? [] : JPEG_END_MARKER)];
  return createFile(Paths.cache, "ImageManipulator/1.jpg", Uint8Array.from(bytes));
}

function manipulateImage(sourceUri, { maxWidth }) {
  return createNativeObject({
    async renderAsync() {
      const width = Math.min(await readWidth(sourceUri), maxWidth);
      if (Number.isNaN(width)) throw new Error("Loading bitmap failed");
      return createNativeObject({
        saveAsync: async () => saveJpeg(width),
      });
    },
  });
}

function pickImage(content, fileName = "picked.jpg") {
  return createFile(Paths.cache, `ImagePicker/${fileName}`, content).uri;
}

function encodeText(text) {
  return Uint8Array.from(Buffer.from(text));
}

function listAllFileUris() {
  return [...listFileUris(Paths.cache), ...listFileUris(Paths.document)];
}

beforeEach(() => {
  clearFileSystem();
  isDiskFull = false;
  nativeObjectCount = 0;
  peakNativeObjectCount = 0;
  ImageManipulator.manipulate.mockImplementation(manipulateImage);
});

test("importImage stores a 1024 px photo and a 256 px thumbnail", async () => {
  const photoPath = await photoStore.importImage(pickImage("4032"));

  expect(await readWidth(photoStore.getPhotoUri(photoPath))).toBe(1024);
  expect(await readWidth(photoStore.getThumbnailUri(photoPath))).toBe(256);
});

test("importImage does not enlarge a small image", async () => {
  const photoPath = await photoStore.importImage(pickImage("96"));

  expect(await readWidth(photoStore.getPhotoUri(photoPath))).toBe(96);
});

test("importImage leaves no copy in the cache", async () => {
  await photoStore.importImage(pickImage("4032"));

  expect(listFileUris(Paths.cache)).toEqual([]);
});

test("importImageBytes leaves no copy in the cache", async () => {
  await photoStore.importImageBytes(encodeText("4032"));

  expect(listFileUris(Paths.cache)).toEqual([]);
});

test("importImage keeps a source outside the cache", async () => {
  const source = createFile("content://com.android.contacts", "display_photo/7", "720");

  await photoStore.importImage(source.uri);

  expect(source.exists).toBe(true);
});

test("an undecodable image is rejected and leaves no file", async () => {
  await expect(photoStore.importImage(pickImage("corrupt"))).rejects.toThrow("bitmap failed");

  expect(listAllFileUris()).toEqual([]);
});

test("a failed thumbnail leaves no photo", async () => {
  ImageManipulator.manipulate.mockImplementationOnce(manipulateImage).mockImplementationOnce(() => {
    throw new Error("ENOSPC");
  });

  await expect(photoStore.importImage(pickImage("4032"))).rejects.toThrow("ENOSPC");

  expect(listAllFileUris()).toEqual([]);
});

test("a JPEG that Android wrote in part is rejected as a full disk", async () => {
  isDiskFull = true;

  const result = await photoStore.importImage(pickImage("4032")).catch(classifyStorageError);

  expect(result).toBe("full");
});

test("a JPEG that Android wrote in part leaves no file", async () => {
  isDiskFull = true;

  await Promise.allSettled([photoStore.importImage(pickImage("4032"))]);

  expect(listAllFileUris()).toEqual([]);
});

test("concurrent imports hold one context and one image at a time", async () => {
  const imageUris = [pickImage("4032", "1.jpg"), pickImage("800", "2.jpg")];

  await Promise.all(imageUris.map(photoStore.importImage));

  expect(peakNativeObjectCount).toBe(2);
});

test.each(["4032", "corrupt"])(
  "importing the image %p releases every native object",
  async (content) => {
    await Promise.allSettled([photoStore.importImage(pickImage(content))]);

    expect(nativeObjectCount).toBe(0);
  },
);

test.each(["800", "corrupt"])("writePhoto stores the bytes %p unchanged", async (content) => {
  const photoPath = await photoStore.writePhoto(encodeText(content));

  expect(await photoStore.readPhoto(photoPath)).toEqual(encodeText(content));
});

test("writePhoto rejects a file that Android wrote in part as a full disk", async () => {
  jest.spyOn(File.prototype, "write").mockImplementationOnce(async function (bytes) {
    this.writeSync(bytes.slice(0, -1));
  });

  expect(await photoStore.writePhoto(encodeText("800")).catch(classifyStorageError)).toBe("full");
});

test("readPhoto resolves to undefined for a missing file", async () => {
  expect(await photoStore.readPhoto("photos/missing.jpg")).toBeUndefined();
});

test("listPhotos is empty on first launch", async () => {
  expect(await photoStore.listPhotos()).toEqual([]);
});

test("listPhotos returns the paths that importImage returned", async () => {
  const photoPath = await photoStore.importImage(pickImage("4032"));

  expect(await photoStore.listPhotos()).toEqual([photoPath]);
});

test("deletePhotos skips a missing file and deletes a photo with its thumbnail", async () => {
  const photoPath = await photoStore.importImage(pickImage("4032"));

  await photoStore.deletePhotos(["photos/missing.jpg", photoPath]);

  expect(listAllFileUris()).toEqual([]);
});

test("a photo path stays valid after the document directory moves", async () => {
  const oldDirectory = new Directory(Paths.document, "old");
  const newDirectory = new Directory(Paths.document, "new");
  const photoPath = await createPhotoStore(oldDirectory.uri).importImage(pickImage("4032"));

  oldDirectory.rename(newDirectory.name);

  expect(new File(createPhotoStore(newDirectory.uri).getPhotoUri(photoPath)).exists).toBe(true);
});
