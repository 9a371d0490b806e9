import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import { photoPicker } from "./photoPicker";

jest.mock("expo-image-picker");

test("pickFromLibrary resolves to the URI of each picked image", async () => {
  const assets = [{ uri: "file:///1.jpg" }, { uri: "file:///2.jpg" }];
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });

  const result = await photoPicker.pickFromLibrary(3);

  expect(result).toEqual({ status: "picked", imageUris: ["file:///1.jpg", "file:///2.jpg"] });
});

test("pickFromLibrary limits the selection to maxCount", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  await photoPicker.pickFromLibrary(3);

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3 }),
  );
});

test("a cancelled camera gives no images", async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.takePhoto()).toEqual({ status: "picked", imageUris: [] });
});

test("takePhoto reports a denied camera permission", async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPicker.takePhoto()).toEqual({ status: "denied" });
});

test("takePhoto reports a denied storage permission on Android 9", async () => {
  const error = Object.assign(new Error(), { code: "ERR_USER_REJECTED_PERMISSIONS" });
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockRejectedValue(error);

  expect(await photoPicker.takePhoto()).toEqual({ status: "denied" });
});

test.each([
  [{ canceled: false, assets: [{ uri: "file:///1.jpg" }] }, ["file:///1.jpg"]],
  [{ code: "ERR_FAILED_TO_READ_FILE", message: "Failed to read a file" }, []],
  [null, []],
])("the pending result %j gives the URIs %j", async (result, expectedUris) => {
  getPendingResultAsync.mockResolvedValue(result);

  expect(await photoPicker.getPendingImageUris()).toEqual(expectedUris);
});
