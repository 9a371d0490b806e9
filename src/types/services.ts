import type { CaptureService } from "./capture";
import type { ContactSource } from "./contacts";
import type { DraftStore } from "./drafts";
import type { ThemePreference } from "./entities";
import type { FileService } from "./files";
import type { PhotoPicker, PhotoStore } from "./photos";
import type { Repository } from "./repository";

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
  /** Prevents the screen from sleeping until the returned function is called. */
  keepScreenAwake(): () => void;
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
  drafts: DraftStore;
  contacts: ContactSource;
  files: FileService;
  capture: CaptureService;
  links: LinkService;
  dialogs: DialogService;
  system: SystemService;
}
