import { useCallback, useState } from "react";

import { useBackPress } from "@/hooks/useBackPress";
import { useSelection } from "@/hooks/useSelection";
import { useAppSelector } from "@/hooks/useStore";
import type { RootState } from "@/redux/rootReducer";
import { selectAllConnections } from "@/redux/selectors/connectionSelectors";
import { selectAllPeople } from "@/redux/selectors/personSelectors";

function selectRecordCount(state: RootState): number {
  return selectAllPeople(state).length + selectAllConnections(state).length;
}

/**
 * The Select mode of the People screen. It ends when records are added or deleted: a completed bulk
 * action ends it, a cancelled one keeps the selection, and no selected id refers to a deleted person.
 */
export function useSelectMode() {
  const [isSelecting, setIsSelecting] = useState(false);
  const { selectedIds, setSelectedIds, toggleId } = useSelection();

  const startSelecting = useCallback(() => setIsSelecting(true), []);
  const stopSelecting = useCallback(() => {
    setIsSelecting(false);
    setSelectedIds(new Set());
  }, [setSelectedIds]);
  useBackPress(isSelecting, stopSelecting);

  const recordCount = useAppSelector(selectRecordCount);
  const [previousRecordCount, setPreviousRecordCount] = useState(recordCount);
  if (recordCount !== previousRecordCount) {
    setPreviousRecordCount(recordCount);
    stopSelecting();
  }

  return { isSelecting, selectedIds, setSelectedIds, toggleId, startSelecting, stopSelecting };
}
