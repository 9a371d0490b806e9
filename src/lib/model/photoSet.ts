import type { Person, PersonDraft } from "@/types/entities";

export type PhotoSet = Pick<PersonDraft, "photoUris" | "mainPhotoIndex">;

export function appendPhoto({ photoUris, mainPhotoIndex }: PhotoSet, photoPath: string): PhotoSet {
  return { photoUris: [...photoUris, photoPath], mainPhotoIndex };
}

/** When `photoUris` lacks `mainPhotoPath`, the first photo is the main one. */
export function createPhotoSet(photoUris: string[], mainPhotoPath = photoUris[0]): PhotoSet {
  return { photoUris, mainPhotoIndex: Math.max(photoUris.indexOf(mainPhotoPath), 0) };
}

export function omitPhoto({ photoUris, mainPhotoIndex }: PhotoSet, photoPath: string): PhotoSet {
  const remainingPaths = photoUris.filter((path) => path !== photoPath);
  return createPhotoSet(remainingPaths, photoUris[mainPhotoIndex]);
}

/** Drops a photo that `newPaths` lacks. If that is the main photo, the first one replaces it. */
export function replacePhotoPaths(person: Person, newPaths: Map<string, string>): Person {
  const photoUris = person.photoUris.flatMap((path) => newPaths.get(path) ?? []);
  const mainPhotoPath = newPaths.get(person.photoUris[person.mainPhotoIndex]);
  return { ...person, ...createPhotoSet(photoUris, mainPhotoPath) };
}

export function listPhotosMainFirst({ photoUris, mainPhotoIndex }: PhotoSet): string[] {
  if (photoUris.length === 0) return [];
  return [photoUris[mainPhotoIndex], ...photoUris.filter((_, index) => index !== mainPhotoIndex)];
}

/** Returns a key that changes when a photo is added, removed or made the main one. */
export function getPhotoSetKey(photoSet: PhotoSet): string {
  return listPhotosMainFirst(photoSet).join();
}
