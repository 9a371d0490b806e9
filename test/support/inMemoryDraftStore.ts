export function createInMemoryDraftStore() {
  let storedDraft;
  return {
    saveDraft: jest.fn(async (draft) => {
      storedDraft = draft;
    }),
    readDraft: jest.fn(async () => storedDraft),
    deleteDraft() {
      storedDraft = undefined;
    },
  };
}
