import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

import type { PhotoStore } from "@/types/photos";
import { createSerialQueue } from "@/utils/serialQueue";
import { forEachInSlices } from "@/utils/tasks";

import { MAX_PHOTO_SIZE, renderJpeg } from "./renderJpeg";
import { createTemporaryDirectory, tryDeleteEntry } from "./temporaryFiles";

const PHOTO_DIRECTORY_NAME = "photos";
const THUMBNAIL_DIRECTORY_NAME = "thumbnails";
const MAX_THUMBNAIL_SIZE = 256;

/** Android ignores a failed write of the encoder, which leaves the file without its end marker. */
async function checkJpegIsComplete(file: File): Promise<void> {
  const bytes = await file.bytes();
  if (bytes.at(-2) !== 0xff || bytes.at(-1) !== 0xd9) {
    throw new Error(`The JPEG ends after ${bytes.length} bytes: no space left on device`);
  }
}

/** Android calls FileChannel.write once, which on a full disk writes a part and throws nothing. */
async function writeBytes(file: File, bytes: Uint8Array): Promise<void> {
  await file.write(bytes);
  if (file.size !== bytes.length) {
    throw new Error(`Wrote ${file.size} of ${bytes.length} bytes: no space left on device`);
  }
}

async function writeJpeg(sourceUri: string, maxSize: number, destination: File): Promise<void> {
  const cachedUri = await renderJpeg(sourceUri, maxSize);
  try {
    await checkJpegIsComplete(new File(cachedUri));
    await new File(cachedUri).move(destination);
  } catch (error) {
    tryDeleteEntry(new File(cachedUri));
    throw error;
  }
}

/** Stores each photo and its thumbnail under one file name, in two directories of `rootUri`. */
export function createPhotoStore(rootUri: string): PhotoStore {
  // A decoded camera image can take tens of megabytes, so images are processed one at a time.
  const enqueueTask = createSerialQueue();

  function getPhotoUri(photoPath: string): string {
    return Paths.join(rootUri, photoPath);
  }

  function getThumbnailUri(photoPath: string): string {
    return Paths.join(rootUri, photoPath.replace(PHOTO_DIRECTORY_NAME, THUMBNAIL_DIRECTORY_NAME));
  }

  function deletePhoto(photoPath: string): void {
    // The thumbnail is deleted first, because listPhotos cannot find one without its photo.
    tryDeleteEntry(new File(getThumbnailUri(photoPath)));
    tryDeleteEntry(new File(getPhotoUri(photoPath)));
  }

  async function createPhoto(
    writeFiles: (photo: File, thumbnail: File) => Promise<void>,
  ): Promise<string> {
    const photoPath = `${PHOTO_DIRECTORY_NAME}/${randomUUID()}.jpg`;
    for (const name of [PHOTO_DIRECTORY_NAME, THUMBNAIL_DIRECTORY_NAME]) {
      new Directory(rootUri, name).create({ intermediates: true, idempotent: true });
    }
    try {
      await enqueueTask(() =>
        writeFiles(new File(getPhotoUri(photoPath)), new File(getThumbnailUri(photoPath))),
      );
      return photoPath;
    } catch (error) {
      deletePhoto(photoPath);
      throw error;
    }
  }

  async function importImage(sourceUri: string): Promise<string> {
    try {
      return await createPhoto(async (photo, thumbnail) => {
        await writeJpeg(sourceUri, MAX_PHOTO_SIZE, photo);
        await writeJpeg(photo.uri, MAX_THUMBNAIL_SIZE, thumbnail);
      });
    } finally {
      if (sourceUri.startsWith(Paths.cache.uri)) tryDeleteEntry(new File(sourceUri));
    }
  }

  return {
    importImage,
    async importImageBytes(bytes) {
      const directory = createTemporaryDirectory();
      try {
        // Both platforms detect the format from the content, so the file needs no extension.
        const source = new File(directory, "image");
        await writeBytes(source, bytes);
        return await importImage(source.uri);
      } finally {
        tryDeleteEntry(directory);
      }
    },
    writePhoto(bytes) {
      return createPhoto(async (photo, thumbnail) => {
        await writeBytes(photo, bytes);
        // One undecodable photo must not make a whole backup unrestorable. A full disk still rejects.
        await writeJpeg(photo.uri, MAX_THUMBNAIL_SIZE, thumbnail).catch(() =>
          writeBytes(thumbnail, bytes),
        );
      });
    },
    async readPhoto(photoPath) {
      const photo = new File(getPhotoUri(photoPath));
      return photo.exists ? photo.bytes() : undefined;
    },
    deletePhotos: (photoPaths) => forEachInSlices(photoPaths, {}, deletePhoto),
    async listPhotos() {
      // info() returns names, whereas list() would create a native object for every file.
      const fileNames = new Directory(rootUri, PHOTO_DIRECTORY_NAME).info().files ?? [];
      return fileNames.map((fileName) => `${PHOTO_DIRECTORY_NAME}/${fileName}`);
    },
    getPhotoUri,
    getThumbnailUri,
  };
}
