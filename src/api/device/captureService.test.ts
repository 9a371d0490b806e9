import { File, Paths } from "expo-file-system";
import { PixelRatio, Platform, TurboModuleRegistry } from "react-native";

import { clearFileSystem, createFile, listFileUris } from "@test/mockFileSystem";

import { captureService } from "./captureService";
import { clearTemporaryFiles } from "./temporaryFiles";

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-image", () => ({ Image: { clearDiskCache: async () => true } }));

// jest-expo provides the mock.
const nativeModule = TurboModuleRegistry.get("RNViewShot");
const VIEW_TAG = 42;
const PIXEL_SIZE = { width: 4096, height: 3000 };

// As the native modules do, iOS returns a path, and each platform deletes only what it returned.
beforeEach(() => {
  clearFileSystem();
  const { uri } = createFile(Paths.cache, "ReactNative-snapshot-image.png", "pixels");
  const location = Platform.OS === "ios" ? uri.replace("file://", "") : uri;
  nativeModule.captureRef.mockResolvedValue(location);
  nativeModule.releaseCapture.mockImplementation((releasedLocation) => {
    if (releasedLocation === location) new File(uri).delete();
  });
});
afterEach(() => jest.restoreAllMocks());

test("captureView passes the size in points on iOS and in pixels on Android", async () => {
  jest.spyOn(PixelRatio, "get").mockReturnValue(2);

  await captureService.captureView(VIEW_TAG, PIXEL_SIZE);

  const expectedSize = Platform.OS === "ios" ? { width: 2048, height: 1500 } : PIXEL_SIZE;
  expect(nativeModule.captureRef).toHaveBeenLastCalledWith(
    VIEW_TAG,
    expect.objectContaining({ format: "png", result: "tmpfile", ...expectedSize }),
  );
});

test("readBytes returns the captured file", async () => {
  const image = await captureService.captureView(VIEW_TAG, PIXEL_SIZE);

  expect(Buffer.from(await image.readBytes()).toString()).toBe("pixels");
});

test("releaseImage leaves no file", async () => {
  const image = await captureService.captureView(VIEW_TAG, PIXEL_SIZE);

  image.releaseImage();

  expect(listFileUris(Paths.cache)).toEqual([]);
});

test("the next start-up deletes an image that was not released", async () => {
  await captureService.captureView(VIEW_TAG, PIXEL_SIZE);

  await clearTemporaryFiles();

  expect(listFileUris(Paths.cache)).toEqual([]);
});

test("a failed copy leaves no file", async () => {
  jest.spyOn(File.prototype, "copy").mockRejectedValue(new Error("No space left on device"));

  await expect(captureService.captureView(VIEW_TAG, PIXEL_SIZE)).rejects.toThrow("No space");
  expect(listFileUris(Paths.cache)).toEqual([]);
});
