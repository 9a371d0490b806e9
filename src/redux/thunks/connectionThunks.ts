import { appendConnections, removeConnection, updateConnection } from "@/lib/edits/connectionEdits";
import type { Connection, ConnectionDraft, PersonPair } from "@/types/entities";
import { formatInlineName } from "@/utils/nameList";

import type { RootState } from "../rootReducer";
import { selectPairConnection } from "../selectors/connectionSelectors";
import { selectPeopleById } from "../selectors/personSelectors";
import { setLastUsedTypeId } from "../slices/sessionSlice";
import type { AppThunk } from "../store";
import { editNetwork } from "./editThunks";

/** Returns new records. It does not add them to the network. */
export function buildConnections(
  networkId: string,
  drafts: ConnectionDraft[],
): AppThunk<Connection[]> {
  return (_dispatch, _getState, { system }) => {
    const createdAt = new Date().toISOString();
    return drafts.map((draft) => ({ ...draft, id: system.createId(), networkId, createdAt }));
  };
}

function formatPairNames(state: RootState, networkId: string, { aId, bId }: PersonPair): string {
  const peopleById = selectPeopleById(state, networkId);
  return `${formatInlineName(peopleById[aId].name)} and ${formatInlineName(peopleById[bId].name)}`;
}

/** Connects the two people of `draft`, or changes the connection that they have. */
export function saveConnection(networkId: string, draft: ConnectionDraft): AppThunk {
  return (dispatch, getState) => {
    const { aId, bId, ...changes } = draft;
    const connection = selectPairConnection(getState(), networkId, { aId, bId });
    const names = formatPairNames(getState(), networkId, draft);
    if (connection) {
      dispatch(
        editNetwork({
          networkId,
          description: `edit the connection of ${names}`,
          updateContent: (content) => updateConnection(content, connection.id, changes),
        }),
      );
    } else {
      const connections = dispatch(buildConnections(networkId, [draft]));
      dispatch(
        editNetwork({
          networkId,
          description: `connect ${names}`,
          updateContent: (content) => appendConnections(content, connections),
        }),
      );
    }
    dispatch(setLastUsedTypeId(draft.typeId));
  };
}

export function deleteConnection(connection: Connection): AppThunk {
  return (dispatch, getState) => {
    const { id, networkId } = connection;
    const description = `disconnect ${formatPairNames(getState(), networkId, connection)}`;
    dispatch(
      editNetwork({
        networkId,
        description,
        updateContent: (content) => removeConnection(content, id),
      }),
    );
  };
}
