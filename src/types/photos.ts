/**
 * Photo files and their thumbnails. A `photoPath` has the form `photos/<uuid>.jpg` and is relative
 * to the document directory. A method that creates a photo resolves to its path, or rejects and
 * leaves no file.
 */
export interface PhotoStore {
  /**
   * Stores an upright JPEG of at most 1024 px, without metadata. A source in the app's cache is
   * deleted, on failure too.
   */
  importImage(sourceUri: string): Promise<string>;
  /** Same as `importImage`, for an encoded image in memory. */
  importImageBytes(bytes: Uint8Array): Promise<string>;
  /** Stores, unchanged and under a new path, bytes that `readPhoto` returned. */
  writePhoto(bytes: Uint8Array): Promise<string>;
  /** Resolves to undefined when the file is missing. */
  readPhoto(photoPath: string): Promise<Uint8Array | undefined>;
  /** Never rejects: a file that remains is unreferenced, and the next start-up removes it. */
  deletePhotos(photoPaths: string[]): Promise<void>;
  listPhotos(): Promise<string[]>;
  getPhotoUri(photoPath: string): string;
  getThumbnailUri(photoPath: string): string;
}

/** `imageUris` is empty when the user cancelled. */
export type PhotoPickResult = { status: "picked"; imageUris: string[] } | { status: "denied" };

export interface PhotoPicker {
  pickFromLibrary(maxCount: number): Promise<PhotoPickResult>;
  takePhoto(): Promise<PhotoPickResult>;
  /** Resolves to the images of a pick during which Android ended the app. */
  getPendingImageUris(): Promise<string[]>;
}
