import { File } from "expo-file-system";
import { Platform } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";

import type { CapturedImage, CaptureService } from "@/types/capture";

import { createTemporaryDirectory, tryDeleteEntry } from "./temporaryFiles";

/** Copies a capture to a directory that the next start-up deletes, in case the app ends first. */
async function copyCapture(location: string): Promise<CapturedImage> {
  const directory = createTemporaryDirectory();
  const file = new File(directory, "capture.png");
  try {
    // The location is a path on iOS, and a URI on Android.
    await new File(Platform.OS === "ios" ? `file://${location}` : location).copy(file);
  } catch (error) {
    tryDeleteEntry(directory);
    throw error;
  }
  return {
    uri: file.uri,
    readBytes: () => file.bytes(),
    releaseImage: () => tryDeleteEntry(directory),
  };
}

export const captureService: CaptureService = {
  async captureView(view, { width, height }) {
    // Without sizeUnit, iOS would read the size as points and multiply it by the pixel ratio.
    const location = await captureRef(view, { format: "png", width, height, sizeUnit: "px" });
    try {
      return await copyCapture(location);
    } finally {
      releaseCapture(location);
    }
  },
};
