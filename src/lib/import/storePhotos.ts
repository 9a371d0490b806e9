import { runWithPhotoRollback } from "@/lib/model/photoRollback";
import type { AppServices } from "@/types/services";
import type { TaskOptions } from "@/types/task";
import { throwIfCancelled } from "@/utils/cancellation";
import { createScheduler } from "@/utils/scheduler";

import type { ImportedPerson } from "./types";
import type { ImportWarning } from "./warnings";

type PhotoServices = Pick<AppServices, "contacts" | "photoStore">;

function decodeBase64(base64: string): Uint8Array {
  const binary = atob(base64.replace(/\s/g, ""));
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

async function storePhoto(
  { photoBase64, sourceContactId }: ImportedPerson,
  { contacts, photoStore }: PhotoServices,
): Promise<string | undefined> {
  if (photoBase64 !== undefined) return photoStore.importImageBytes(decodeBase64(photoBase64));
  const imageUri = sourceContactId && (await contacts.getImageUri(sourceContactId));
  return imageUri ? photoStore.importImage(imageUri) : undefined;
}

/** Stores one photo at a time. A failed photo is a warning. Cancelling deletes the stored files. */
export function storePhotos(
  people: ImportedPerson[],
  services: PhotoServices,
  options: TaskOptions,
) {
  return runWithPhotoRollback(services.photoStore, async (photoPathsById) => {
    const scheduler = createScheduler(options);
    const warnings: ImportWarning[] = [];
    for (const [index, person] of people.entries()) {
      if (scheduler.shouldYield()) await scheduler.yieldControl(index / people.length);
      try {
        const photoPath = await storePhoto(person, services);
        if (photoPath !== undefined) photoPathsById.set(person.id, photoPath);
      } catch {
        warnings.push({ kind: "failedPhoto", subject: person.name });
      }
    }
    throwIfCancelled(options.signal);
    return { photoPathsById, warnings };
  });
}
