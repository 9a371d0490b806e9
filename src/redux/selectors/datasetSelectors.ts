import type { Dataset } from "@/types/entities";

import type { RootState } from "../rootReducer";
import { selectAllConnections } from "./connectionSelectors";
import { selectNetworks } from "./networkSelectors";
import { selectAllPeople } from "./personSelectors";
import { selectRelationshipTypes } from "./relationshipTypeSelectors";

/** Not memoised: for thunks, not components. */
export function selectDataset(state: RootState): Dataset {
  return {
    networks: selectNetworks(state),
    people: selectAllPeople(state),
    connections: selectAllConnections(state),
    relationshipTypes: selectRelationshipTypes(state),
    settings: state.settings,
  };
}
