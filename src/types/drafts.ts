import type { PersonDraft } from "./entities";

/** An open Person editor: whom it edits, and its unvalidated values. */
export interface EditorDraft {
  networkId: string;
  personId?: string;
  mergedPersonId?: string;
  values: PersonDraft;
}

/** Holds one draft while a photo picker is open, when Android can end the app. */
export interface DraftStore {
  saveDraft(draft: EditorDraft): Promise<void>;
  /** Resolves to undefined when there is no draft. */
  readDraft(): Promise<EditorDraft | undefined>;
  /** Never throws. */
  deleteDraft(): void;
}
