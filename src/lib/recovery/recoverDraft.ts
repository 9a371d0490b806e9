import { MAX_PHOTO_COUNT } from "@/lib/model/limits";
import { importPickedImages } from "@/lib/photos/importPickedImages";
import type { EditorDraft } from "@/types/drafts";
import type { Dataset } from "@/types/entities";
import type { AppServices } from "@/types/services";

/** False when a record of the draft was never stored, or the database has been replaced. */
function hasStoredRecords(
  { networkId, personId, mergedPersonId }: EditorDraft,
  dataset: Dataset,
): boolean {
  const isStored = (id: string | undefined) =>
    id === undefined || dataset.people.some((person) => person.id === id);
  return (
    dataset.networks.some(({ id }) => id === networkId) &&
    isStored(personId) &&
    isStored(mergedPersonId)
  );
}

/**
 * Resolves to the draft that was open behind a photo picker when the app ended, with the images
 * that Android delivered. It deletes the stored draft, and must precede the clean-up of the cache.
 */
export async function recoverDraft(
  { drafts, photoPicker, photoStore }: AppServices,
  dataset: Dataset,
): Promise<EditorDraft | undefined> {
  // The app can have ended in the middle of the write.
  const draft = await drafts.readDraft().catch(() => undefined);
  drafts.deleteDraft();
  if (!draft || !hasStoredRecords(draft, dataset)) return undefined;

  const photoUris = [...draft.values.photoUris];
  const imageUris = await photoPicker.getPendingImageUris().catch(() => []);
  await importPickedImages(photoStore, imageUris, {
    maxCount: MAX_PHOTO_COUNT - photoUris.length,
    onPhoto: (photoPath) => photoUris.push(photoPath),
  });
  const groupIds = draft.values.groupIds.filter((groupId) =>
    dataset.groups.some(({ id }) => id === groupId),
  );
  return { ...draft, values: { ...draft.values, photoUris, groupIds } };
}
