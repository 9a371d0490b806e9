import { File, Paths } from "expo-file-system";

import type { DraftStore, EditorDraft } from "@/types/drafts";

import { tryDeleteEntry } from "./temporaryFiles";

// Not in the cache, which Android can clear while the app is in the background.
const getDraftFile = () => new File(Paths.document, "draft.json");

export const draftStore: DraftStore = {
  saveDraft: (draft) => getDraftFile().write(JSON.stringify(draft)),
  async readDraft() {
    const file = getDraftFile();
    return file.exists ? (JSON.parse(await file.text()) as EditorDraft) : undefined;
  },
  deleteDraft: () => tryDeleteEntry(getDraftFile()),
};
