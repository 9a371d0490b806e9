import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from "expo-image-picker";

import type { PhotoPicker, PhotoPickResult } from "@/types/photos";

function listImageUris(result: ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map(({ uri }) => uri);
}

function convertPickerResult(result: ImagePickerResult): PhotoPickResult {
  return { status: "picked", imageUris: listImageUris(result) };
}

function isPermissionRejection(error: unknown): boolean {
  return (
    error instanceof Error && "code" in error && error.code === "ERR_USER_REJECTED_PERMISSIONS"
  );
}

export const photoPicker: PhotoPicker = {
  // The system's library picker needs no permission on either platform.
  async pickFromLibrary(maxCount) {
    const result = await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    return convertPickerResult(result);
  },

  async takePhoto() {
    const permission = await requestCameraPermissionsAsync();
    if (!permission.granted) return { status: "denied" };
    try {
      return convertPickerResult(await launchCameraAsync({ mediaTypes: "images" }));
    } catch (error) {
      // On Android 7 to 9, launchCameraAsync also asks for the storage permission.
      if (isPermissionRejection(error)) return { status: "denied" };
      throw error;
    }
  },

  async getPendingImageUris() {
    // The result is null on iOS, and has no assets after an error.
    const result = await getPendingResultAsync();
    return result && "assets" in result ? listImageUris(result) : [];
  },
};
