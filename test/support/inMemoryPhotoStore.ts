import { randomUUID } from "node:crypto";

import type { PhotoStore } from "@/types/photos";

/** importImage rejects this URI, and importImageBytes rejects its bytes. */
export const UNREADABLE_IMAGE_URI = "file:///cache/unreadable.jpg";

/** A PhotoStore in which the content of an imported photo is the text of its source URI. */
export function createInMemoryPhotoStore(initialPaths: string[] = []): PhotoStore {
  const bytesByPath = new Map<string, Uint8Array>(
    initialPaths.map((path) => [path, Uint8Array.from(Buffer.from(path))]),
  );

  async function writePhoto(bytes: Uint8Array) {
    const photoPath = `photos/${randomUUID()}.jpg`;
    bytesByPath.set(photoPath, bytes);
    return photoPath;
  }

  async function importImageBytes(bytes: Uint8Array) {
    if (Buffer.from(bytes).toString() === UNREADABLE_IMAGE_URI) {
      throw new Error(`Cannot decode ${UNREADABLE_IMAGE_URI}`);
    }
    return writePhoto(bytes);
  }

  return {
    writePhoto,
    importImageBytes,
    importImage: (sourceUri) => importImageBytes(Uint8Array.from(Buffer.from(sourceUri))),
    readPhoto: async (photoPath) => bytesByPath.get(photoPath),
    deletePhotos: async (photoPaths) => photoPaths.forEach((path) => bytesByPath.delete(path)),
    listPhotos: async () => [...bytesByPath.keys()],
    getPhotoUri: (photoPath) => `file:///documents/${photoPath}`,
    getThumbnailUri: (photoPath) => `file:///documents/thumbnails/${photoPath}`,
  };
}
