import { listNewCandidateIds, planImport } from "@/lib/import/planImport";
import { previewFile } from "@/redux/thunks/importPreviewThunks";
import { runImport } from "@/redux/thunks/importThunks";

import { NETWORK_ID } from "./factories";
import { buildPickedFile } from "./testFiles";

/** `content` is a string or bytes. */
export function previewFileContent({ dispatch }, content, { networkId = NETWORK_ID } = {}) {
  return dispatch(previewFile(networkId, buildPickedFile("people", content), {}));
}

/** Imports the people of `preview` that "Select all" selects, with their connections. */
export function importNewPeople({ dispatch }, preview, { networkId = NETWORK_ID, signal } = {}) {
  const plan = planImport(preview, new Set(listNewCandidateIds(preview.people)));
  return dispatch(runImport(networkId, plan, { signal }));
}

export async function importFileContent(store, content) {
  return importNewPeople(store, await previewFileContent(store, content));
}
