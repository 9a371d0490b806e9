import { getExportFileName } from "@/lib/export/fileName";
import { writeNetworkCsv } from "@/lib/export/writeNetworkCsv";
import type { FileDestination } from "@/types/files";
import type { TaskOptions } from "@/types/task";
import { deliverFile } from "@/utils/deliverFile";

import { selectNetworkConnections } from "../selectors/connectionSelectors";
import { selectNetworkGroups } from "../selectors/groupSelectors";
import { selectNetwork } from "../selectors/networkSelectors";
import { selectSortedNetworkPeople } from "../selectors/personSelectors";
import { selectRelationshipTypesById } from "../selectors/relationshipTypeSelectors";
import type { AppThunk } from "../store";

/** Writes the network as a CSV file that is named after it. */
export function exportNetwork(
  networkId: string,
  destination: FileDestination,
  options: TaskOptions = {},
): AppThunk<Promise<void>> {
  return (_dispatch, getState, { files }) => {
    const state = getState();
    const source = {
      people: selectSortedNetworkPeople(state, networkId),
      connections: selectNetworkConnections(state, networkId),
      groups: selectNetworkGroups(state, networkId),
      typesById: selectRelationshipTypesById(state),
    };
    return deliverFile(files, destination, {
      name: getExportFileName(selectNetwork(state, networkId)?.name ?? ""),
      mimeType: "text/csv",
      writeContent: (writeChunk) => writeNetworkCsv(source, writeChunk, options),
    });
  };
}
