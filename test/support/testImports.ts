import { parseImportFile } from "@/lib/import/parseImportFile";
import { DEFAULT_IMPORT_CHOICES, listNewCandidateIds, planImport } from "@/lib/import/planImport";
import { copyPeople, previewCopy } from "@/redux/thunks/copyPeopleThunks";
import { previewContacts, previewSource } from "@/redux/thunks/importPreviewThunks";
import { runImport } from "@/redux/thunks/importThunks";

import { NETWORK_ID } from "./factories";

/** Plans the people of `preview` that "Select all" selects. */
export function planNewPeople(preview, choices = {}) {
  const selectedIds = new Set(listNewCandidateIds(preview.people));
  return planImport(preview, selectedIds, { ...DEFAULT_IMPORT_CHOICES, ...choices });
}

/** `content` is a string or bytes. */
export async function previewFileContent({ dispatch }, content, { networkId = NETWORK_ID } = {}) {
  const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
  return dispatch(previewSource(networkId, await parseImportFile(bytes), {}));
}

export function importNewPeople(
  { dispatch },
  preview,
  { networkId = NETWORK_ID, signal, ...choices } = {},
) {
  return dispatch(runImport(networkId, planNewPeople(preview, choices), { signal }));
}

export async function importContacts(store, contacts, options) {
  store.services.contacts.listContacts.mockResolvedValue(contacts);
  return importNewPeople(store, await store.dispatch(previewContacts(NETWORK_ID, {})), options);
}

export async function importFileContent(store, content, choices) {
  return importNewPeople(store, await previewFileContent(store, content), choices);
}

/** Copies the people of `request` whom the target network does not seem to have. */
export async function copyNewPeople({ dispatch }, request, { signal, ...choices } = {}) {
  const plan = planNewPeople(await dispatch(previewCopy(request, {})), choices);
  return dispatch(copyPeople(request.targetNetworkId, plan, { signal }));
}
