import { createInMemoryPhotoStore, UNREADABLE_IMAGE_URI } from "@test/inMemoryPhotoStore";

import { importPickedImages } from "./importPickedImages";

const IMAGE_URIS = ["file:///cache/1.jpg", "file:///cache/2.jpg", "file:///cache/3.jpg"];

async function runImport(imageUris, options = {}) {
  const photoStore = createInMemoryPhotoStore();
  jest.spyOn(photoStore, "importImage");
  const photoPaths = [];
  const rejectedCounts = await importPickedImages(photoStore, imageUris, {
    maxCount: 10,
    signal: new AbortController().signal,
    onPhoto: (photoPath) => photoPaths.push(photoPath),
    ...options,
  });
  return { photoStore, photoPaths, rejectedCounts };
}

test("an unreadable image does not stop the images after it", async () => {
  const { photoPaths, rejectedCounts } = await runImport([UNREADABLE_IMAGE_URI, ...IMAGE_URIS]);

  expect(photoPaths).toHaveLength(3);
  expect(rejectedCounts).toEqual({ unreadableCount: 1, excessCount: 0 });
});

test("images beyond maxCount are counted and leave no file", async () => {
  const { photoStore, rejectedCounts } = await runImport(IMAGE_URIS, { maxCount: 1 });

  expect(await photoStore.listPhotos()).toHaveLength(1);
  expect(rejectedCounts).toEqual({ unreadableCount: 0, excessCount: 2 });
});

test("an aborted import leaves no file", async () => {
  const { photoStore } = await runImport(IMAGE_URIS, { signal: AbortSignal.abort() });

  expect(await photoStore.listPhotos()).toEqual([]);
});

test("an aborted import still passes each cache copy to the store", async () => {
  const { photoStore } = await runImport(IMAGE_URIS, { signal: AbortSignal.abort() });

  expect(photoStore.importImage.mock.calls.flat()).toEqual(IMAGE_URIS);
});
