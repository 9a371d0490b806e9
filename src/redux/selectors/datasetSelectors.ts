import { concatContents } from "@/lib/model/networkContent";
import type { Dataset } from "@/types/entities";

import type { RootState } from "../rootReducer";
import { selectNetworks } from "./networkSelectors";
import { selectRelationshipTypes } from "./relationshipTypeSelectors";

/** Copies the records of all networks on each call, so a component must select a value derived from it. */
export function selectDataset(state: RootState): Dataset {
  return {
    ...concatContents(Object.values(state.contents)),
    networks: selectNetworks(state),
    relationshipTypes: selectRelationshipTypes(state),
    settings: state.settings,
  };
}
