import type { PersonDraft } from "@/types/entities";

export type PhotoSet = Pick<PersonDraft, "photoUris" | "mainPhotoIndex">;

export function appendPhoto({ photoUris, mainPhotoIndex }: PhotoSet, photoPath: string): PhotoSet {
  return { photoUris: [...photoUris, photoPath], mainPhotoIndex };
}

/** When `photoUris` lacks `mainPhotoPath`, the first photo is the main one. */
export function createPhotoSet(photoUris: string[], mainPhotoPath: string): PhotoSet {
  return { photoUris, mainPhotoIndex: Math.max(photoUris.indexOf(mainPhotoPath), 0) };
}

export function omitPhoto({ photoUris, mainPhotoIndex }: PhotoSet, photoPath: string): PhotoSet {
  const remainingPaths = photoUris.filter((path) => path !== photoPath);
  return createPhotoSet(remainingPaths, photoUris[mainPhotoIndex]);
}

export function listPhotosMainFirst({ photoUris, mainPhotoIndex }: PhotoSet): string[] {
  if (photoUris.length === 0) return [];
  return [photoUris[mainPhotoIndex], ...photoUris.filter((_, index) => index !== mainPhotoIndex)];
}

/** Returns a key that changes when a photo is added, removed or made the main one. */
export function getPhotoSetKey(photoSet: PhotoSet): string {
  return listPhotosMainFirst(photoSet).join();
}
