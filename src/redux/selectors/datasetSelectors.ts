import type { Dataset } from "@/types/entities";

import type { RootState } from "../rootReducer";
import { selectAllConnections } from "./connectionSelectors";
import { selectNetworks } from "./networkSelectors";
import { selectAllPeople } from "./personSelectors";
import { selectRelationshipTypes } from "./relationshipTypeSelectors";

/** Returns a new object on each call, so a component must select a value derived from it. */
export function selectDataset(state: RootState): Dataset {
  return {
    networks: selectNetworks(state),
    people: selectAllPeople(state),
    connections: selectAllConnections(state),
    relationshipTypes: selectRelationshipTypes(state),
    settings: state.settings,
  };
}
