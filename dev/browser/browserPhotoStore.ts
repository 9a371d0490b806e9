import { MAX_PHOTO_SIZE, renderJpeg } from "@/api/device/renderJpeg";
import type { PhotoStore } from "@/types/photos";

/** Keeps photos in the browser's Cache Storage, which survives a reload. */
export function createBrowserPhotoStore(storageName: string): PhotoStore {
  const objectUrlsByPath = new Map<string, string>();
  const openedCache = openCache();

  async function openCache(): Promise<Cache> {
    const cache = await caches.open(storageName);
    const [requests, responses] = await Promise.all([cache.keys(), cache.matchAll()]);
    for (const [index, request] of requests.entries()) {
      const photoPath = new URL(request.url).pathname.slice(1);
      objectUrlsByPath.set(photoPath, URL.createObjectURL(await responses[index].blob()));
    }
    return cache;
  }

  async function storeBlob(blob: Blob): Promise<string> {
    const photoPath = `photos/${crypto.randomUUID()}.jpg`;
    const cache = await openedCache;
    await cache.put(`/${photoPath}`, new Response(blob));
    objectUrlsByPath.set(photoPath, URL.createObjectURL(blob));
    return photoPath;
  }

  async function importImage(sourceUri: string): Promise<string> {
    const jpegUri = await renderJpeg(sourceUri, MAX_PHOTO_SIZE).finally(() =>
      URL.revokeObjectURL(sourceUri),
    );
    const response = await fetch(jpegUri);
    URL.revokeObjectURL(jpegUri);
    return storeBlob(await response.blob());
  }

  function getPhotoUri(photoPath: string): string {
    return objectUrlsByPath.get(photoPath) ?? `/${photoPath}`;
  }

  return {
    importImage,
    importImageBytes: (bytes) => importImage(URL.createObjectURL(new Blob([bytes.slice()]))),
    writePhoto: (bytes) => storeBlob(new Blob([bytes.slice()], { type: "image/jpeg" })),
    async readPhoto(photoPath) {
      const cache = await openedCache;
      const response = await cache.match(`/${photoPath}`);
      return response && new Uint8Array(await response.arrayBuffer());
    },
    async deletePhotos(photoPaths) {
      const cache = await openedCache;
      for (const photoPath of photoPaths) {
        URL.revokeObjectURL(getPhotoUri(photoPath));
        objectUrlsByPath.delete(photoPath);
        await cache.delete(`/${photoPath}`);
      }
    },
    async listPhotos() {
      await openedCache;
      return [...objectUrlsByPath.keys()];
    },
    getPhotoUri,
    getThumbnailUri: getPhotoUri,
  };
}
