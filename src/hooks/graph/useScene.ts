import { useMemo, useState } from "react";

import { useTheme } from "@/context/ThemeContext";
import { useFocusedSelector } from "@/hooks/useFocusedSelector";
import { isFilterActive } from "@/lib/analysis/connectionFilter";
import { createScene, type Scene } from "@/lib/graph/scene";
import { createSceneCache } from "@/lib/graph/sceneCache";
import {
  selectGraphEmphasis,
  selectVisibleConnections,
} from "@/redux/selectors/graphViewSelectors";
import { selectNetworkGroups } from "@/redux/selectors/groupSelectors";
import { selectNetworkPeople } from "@/redux/selectors/personSelectors";
import { selectRelationshipTypesById } from "@/redux/selectors/relationshipTypeSelectors";
import { selectConnectionFilter } from "@/redux/slices/graphViewSlice";

/** `selectedPersonId`, the first person of Connect mode, replaces a highlight's selected people. */
export function useScene(networkId: string, selectedPersonId: string | undefined): Scene {
  const { colorScheme } = useTheme();
  const [cache] = useState(createSceneCache);
  const people = useFocusedSelector((state) => selectNetworkPeople(state, networkId));
  const connections = useFocusedSelector((state) => selectVisibleConnections(state, networkId));
  const groups = useFocusedSelector((state) => selectNetworkGroups(state, networkId));
  const isFiltered = useFocusedSelector((state) =>
    isFilterActive(selectConnectionFilter(state, networkId)),
  );
  const typesById = useFocusedSelector(selectRelationshipTypesById);
  const highlightEmphasis = useFocusedSelector((state) => selectGraphEmphasis(state, networkId));

  return useMemo(() => {
    const emphasis =
      selectedPersonId === undefined
        ? highlightEmphasis
        : { ...highlightEmphasis, selectedPersonIds: [selectedPersonId] };
    return createScene(
      {
        people,
        connections,
        groups,
        typesById,
        colorScheme,
        isFiltered,
        emphasis,
      },
      cache,
    );
  }, [
    cache,
    people,
    connections,
    groups,
    typesById,
    colorScheme,
    isFiltered,
    highlightEmphasis,
    selectedPersonId,
  ]);
}
