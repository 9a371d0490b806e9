import { useMemo } from "react";

import { useFocusedSelector } from "@/hooks/useFocusedSelector";
import { createScene, type Scene } from "@/lib/graph/scene";
import {
  selectGraphEmphasis,
  selectVisibleConnections,
} from "@/redux/selectors/graphViewSelectors";
import { selectNetworkPeople } from "@/redux/selectors/personSelectors";
import { selectRelationshipTypesById } from "@/redux/selectors/relationshipTypeSelectors";

/** `selectedPersonId`, the first person of Connect mode, replaces a highlight's ringed people. */
export function useScene(networkId: string, selectedPersonId: string | undefined): Scene {
  const people = useFocusedSelector((state) => selectNetworkPeople(state, networkId));
  const connections = useFocusedSelector((state) => selectVisibleConnections(state, networkId));
  const typesById = useFocusedSelector(selectRelationshipTypesById);
  const highlightEmphasis = useFocusedSelector((state) => selectGraphEmphasis(state, networkId));

  return useMemo(() => {
    const emphasis =
      selectedPersonId === undefined
        ? highlightEmphasis
        : { ...highlightEmphasis, ringedPersonIds: [selectedPersonId] };
    return createScene({ people, connections, typesById, emphasis });
  }, [people, connections, typesById, highlightEmphasis, selectedPersonId]);
}
