import type { DraftStore, EditorDraft } from "@/types/drafts";

const STORAGE_KEY = "draft";

/** A reload with the file chooser open stands for Android ending the app. */
export const browserDraftStore: DraftStore = {
  saveDraft: async (draft) => sessionStorage.setItem(STORAGE_KEY, JSON.stringify(draft)),
  async readDraft() {
    const text = sessionStorage.getItem(STORAGE_KEY);
    return text === null ? undefined : (JSON.parse(text) as EditorDraft);
  },
  deleteDraft: () => sessionStorage.removeItem(STORAGE_KEY),
};
