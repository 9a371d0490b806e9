import { Paths } from "expo-file-system";

import { clearFileSystem, listFileUris } from "@test/mockFileSystem";

import { draftStore } from "./draftStore";

jest.mock("expo-image", () => ({}));

const DRAFT = { networkId: "work", values: { name: "김민지", photoUris: ["photos/1.jpg"] } };

beforeEach(clearFileSystem);

test("readDraft returns the last saved draft", async () => {
  await draftStore.saveDraft({ ...DRAFT, personId: "an earlier and longer draft" });
  await draftStore.saveDraft(DRAFT);

  expect(await draftStore.readDraft()).toEqual(DRAFT);
});

test("readDraft resolves to undefined without a draft", async () => {
  expect(await draftStore.readDraft()).toBeUndefined();
});

test("deleteDraft leaves no file", async () => {
  await draftStore.saveDraft(DRAFT);

  draftStore.deleteDraft();

  expect(listFileUris(Paths.document)).toEqual([]);
});

test("deleteDraft ignores a missing file", () => {
  expect(draftStore.deleteDraft).not.toThrow();
});
