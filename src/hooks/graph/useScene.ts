import { useMemo } from "react";

import { useAppSelector } from "@/hooks/useStore";
import { createScene, type Scene } from "@/lib/graph/scene";
import {
  selectGraphEmphasis,
  selectVisibleConnections,
} from "@/redux/selectors/graphViewSelectors";
import { selectNetworkPeople } from "@/redux/selectors/personSelectors";
import { selectRelationshipTypesById } from "@/redux/selectors/relationshipTypeSelectors";

/** `selectedPersonId`, the first person of Connect mode, takes the ring from a highlight. */
export function useScene(networkId: string, selectedPersonId: string | undefined): Scene {
  const people = useAppSelector((state) => selectNetworkPeople(state, networkId));
  const connections = useAppSelector((state) => selectVisibleConnections(state, networkId));
  const typesById = useAppSelector(selectRelationshipTypesById);
  const highlightEmphasis = useAppSelector((state) => selectGraphEmphasis(state, networkId));

  return useMemo(() => {
    const emphasis =
      selectedPersonId === undefined
        ? highlightEmphasis
        : { ...highlightEmphasis, ringedPersonIds: [selectedPersonId] };
    return createScene({ people, connections, typesById, emphasis });
  }, [people, connections, typesById, highlightEmphasis, selectedPersonId]);
}
