import { convertContacts } from "@/lib/import/convertContacts";
import { createPreview } from "@/lib/import/createPreview";
import type { ImportPreview, ImportSource } from "@/lib/import/types";
import type { TaskOptions } from "@/types/task";

import { selectNetworkContent } from "../selectors/networkSelectors";
import type { AppThunk } from "../store";

export function previewSource(
  networkId: string,
  source: ImportSource,
  options: TaskOptions,
): AppThunk<Promise<ImportPreview>> {
  return (_dispatch, getState) =>
    createPreview(source, selectNetworkContent(getState(), networkId), options);
}

export function previewContacts(
  networkId: string,
  options: TaskOptions,
): AppThunk<Promise<ImportPreview>> {
  return async (dispatch, _getState, { contacts }) => {
    const source = convertContacts(await contacts.listContacts());
    return dispatch(previewSource(networkId, source, options));
  };
}
