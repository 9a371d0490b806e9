import type { PhotoPicker, PhotoPickResult } from "@/types/photos";

import { chooseFiles } from "./chooseFiles";

async function chooseImages(maxCount: number): Promise<PhotoPickResult> {
  const files = await chooseFiles({ accept: "image/*", multiple: maxCount > 1 });
  const imageUris = files.slice(0, maxCount).map((file) => URL.createObjectURL(file));
  return { status: "picked", imageUris };
}

export const browserPhotoPicker: PhotoPicker = {
  pickFromLibrary: chooseImages,
  takePhoto: () => chooseImages(1),
  getPendingImageUris: async () => [],
};
