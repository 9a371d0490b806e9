import type { ThemePreference } from "./entities";
import type { Repository } from "./repository";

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
}

export type ContactsPermission = "undetermined" | "denied" | "limited" | "granted";

/** An address book entry. A missing or blank field is undefined. */
export interface DeviceContact {
  id: string;
  name?: string;
  company?: string;
  phone?: string;
  address?: string;
}

export interface ContactSource {
  getPermission(): Promise<ContactsPermission>;
  requestPermission(): Promise<ContactsPermission>;
  /** Shows the system picker that extends limited access to more contacts. */
  presentAccessPicker(): Promise<void>;
  /** Resolves to every accessible contact, unsorted. */
  listContacts(): Promise<DeviceContact[]>;
  getImageUri(contactId: string): Promise<string | undefined>;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  /** Resolves to fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  /** Closes the file and deletes the picker's temporary copy. Never rejects. */
  releaseFile(): Promise<void>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Produces the content by calling `writeChunk`, which throws when the disk is full. */
  writeContent(writeChunk: (chunk: Uint8Array) => void): Promise<void>;
}

export interface FileService {
  /** Resolves to undefined when the user cancelled. */
  pickFile(): Promise<PickedFile | undefined>;
  /**
   * Writes a temporary file and shows the share sheet. It also resolves when the user cancels the
   * sheet. When `writeContent` rejects, it rejects with the same error and leaves no file.
   */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Deletes the temporary files and cached images of earlier runs. Never rejects. */
  clearTemporaryFiles(): Promise<void>;
}

export interface LinkService {
  /** Rejects when no app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

/** A question before a destructive action. */
export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

export interface DialogService {
  /** Resolves to true when the user chose `confirmLabel`. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
}

export interface SystemService {
  appVersion: string;
  createId(): string;
  playLightHaptic(): void;
  isScreenReaderEnabled(): Promise<boolean>;
  hideSplashScreen(): void;
  /** Makes native alerts, pickers and the keyboard follow `theme`. */
  applyTheme(theme: ThemePreference): void;
}

/** Every device feature that the app uses. An entry point creates them and passes them to App. */
export interface AppServices {
  repository: Repository;
  photoStore: PhotoStore;
  photoPicker: PhotoPicker;
  contacts: ContactSource;
  files: FileService;
  links: LinkService;
  dialogs: DialogService;
  system: SystemService;
}
