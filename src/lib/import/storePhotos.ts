import { createPhotoSet, type PhotoSet } from "@/lib/model/photoSet";
import type { AppServices } from "@/types/services";
import type { TaskOptions } from "@/types/task";
import { classifyStorageError } from "@/utils/storageErrors";
import { forEachInSlices } from "@/utils/tasks";

import type { ImportedPerson, ImportPlan } from "./types";
import type { ImportWarning } from "./warnings";

type PhotoServices = Pick<AppServices, "contacts" | "photoStore">;

function decodeBase64(base64: string): Uint8Array {
  const binary = atob(base64.replace(/\s/g, ""));
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

async function importImage(
  { photoBase64, sourceContactId }: ImportedPerson,
  { contacts, photoStore }: PhotoServices,
): Promise<string | undefined> {
  if (photoBase64 !== undefined) return photoStore.importImageBytes(decodeBase64(photoBase64));
  const imageUri = sourceContactId && (await contacts.getImageUri(sourceContactId));
  return imageUri ? photoStore.importImage(imageUri) : undefined;
}

/**
 * Stores the photos of `plan` one at a time, and records each new file in `newPhotoPaths`. An
 * unreadable image is a warning, and a full disk rejects.
 */
export async function storePhotos(
  { people, updates }: ImportPlan,
  services: PhotoServices,
  newPhotoPaths: Map<string, string>,
  options: TaskOptions,
) {
  const photoSetsById = new Map<string, PhotoSet>();
  const warnings: ImportWarning[] = [];

  /** Leaves out a file that is missing. */
  async function copyPhotos({ photoUris = [], mainPhotoIndex = 0 }: ImportedPerson) {
    for (const path of photoUris) {
      const bytes = await services.photoStore.readPhoto(path);
      if (bytes) newPhotoPaths.set(path, await services.photoStore.writePhoto(bytes));
    }
    const copiedPaths = photoUris.flatMap((path) => newPhotoPaths.get(path) ?? []);
    return createPhotoSet(copiedPaths, newPhotoPaths.get(photoUris[mainPhotoIndex]));
  }

  async function importPhoto(source: ImportedPerson): Promise<PhotoSet> {
    const path = await importImage(source, services).catch((error: unknown) => {
      if (classifyStorageError(error) === "full") throw error;
      warnings.push({ kind: "failedPhoto", subject: source.name });
      return undefined;
    });
    if (path !== undefined) newPhotoPaths.set(source.id, path);
    return createPhotoSet(path === undefined ? [] : [path]);
  }

  const requests = [
    ...people.map((person) => ({ personId: person.id, photoSource: person })),
    ...updates,
  ];
  await forEachInSlices(requests, options, async ({ personId, photoSource }) => {
    if (!photoSource || photoSetsById.has(personId)) return;
    const photoSet = await (photoSource.photoUris ? copyPhotos : importPhoto)(photoSource);
    if (photoSet.photoUris.length > 0) photoSetsById.set(personId, photoSet);
  });
  return { photoSetsById, warnings };
}
