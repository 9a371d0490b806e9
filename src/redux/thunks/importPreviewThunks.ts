import { convertContacts } from "@/lib/import/convertContacts";
import { createPreview } from "@/lib/import/createPreview";
import { checkFileSize } from "@/lib/import/limits";
import { parseImportFile } from "@/lib/import/parseImportFile";
import type { ImportPreview, ImportSource } from "@/lib/import/types";
import type { PickedFile } from "@/types/files";
import type { TaskOptions } from "@/types/task";
import { throwIfCancelled } from "@/utils/cancellation";
import { createStageOptions } from "@/utils/tasks";

import { selectNetworkConnections } from "../selectors/connectionSelectors";
import { selectNetworkPeople } from "../selectors/personSelectors";
import type { AppThunk } from "../store";

export function previewSource(
  networkId: string,
  source: ImportSource,
  options: TaskOptions,
): AppThunk<Promise<ImportPreview>> {
  return (_dispatch, getState) => {
    const people = selectNetworkPeople(getState(), networkId);
    const connections = selectNetworkConnections(getState(), networkId);
    return createPreview(source, { people, connections }, options);
  };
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

async function readAndReleaseFile(file: PickedFile): Promise<Uint8Array> {
  try {
    checkFileSize(file.byteCount);
    return await file.readBytes(0, file.byteCount);
  } finally {
    await file.releaseFile();
  }
}

export function previewFile(
  networkId: string,
  file: PickedFile,
  options: TaskOptions,
): AppThunk<Promise<ImportPreview>> {
  return async (dispatch) => {
    const bytes = await readAndReleaseFile(file);
    throwIfCancelled(options.signal);
    const source = await parseImportFile(bytes, createStageOptions(options, 0, 0.8));
    return dispatch(previewSource(networkId, source, createStageOptions(options, 0.8, 1)));
  };
}
