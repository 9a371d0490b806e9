import { writeNetworkCsv } from "@/lib/export/writeNetworkCsv";
import type { TaskOptions } from "@/types/task";

import { selectNetworkConnections } from "../selectors/connectionSelectors";
import { selectSortedNetworkPeople } from "../selectors/personSelectors";
import { selectRelationshipTypesById } from "../selectors/relationshipTypeSelectors";
import type { AppThunk } from "../store";

/** Writes the network as a CSV file and shows the share sheet. */
export function exportNetwork(
  networkId: string,
  fileName: string,
  options: TaskOptions,
): AppThunk<Promise<void>> {
  return (_dispatch, getState, { files }) => {
    const content = {
      people: selectSortedNetworkPeople(getState(), networkId),
      connections: selectNetworkConnections(getState(), networkId),
      typesById: selectRelationshipTypesById(getState()),
    };
    return files.shareFile({
      name: fileName,
      mimeType: "text/csv",
      writeContent: (writeChunk) => writeNetworkCsv(content, writeChunk, options),
    });
  };
}
