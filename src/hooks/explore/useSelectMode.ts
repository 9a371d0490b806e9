import { useCallback, useState } from "react";

import { useBackPress } from "@/hooks/useBackPress";
import { useSelection } from "@/hooks/useSelection";
import { useAppSelector } from "@/hooks/useStore";
import { selectContents } from "@/redux/selectors/networkSelectors";

/**
 * The Select mode of the People screen. It ends when a network is edited: a completed bulk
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

  const contents = useAppSelector(selectContents);
  const [previousContents, setPreviousContents] = useState(contents);
  if (contents !== previousContents) {
    setPreviousContents(contents);
    stopSelecting();
  }

  return { isSelecting, selectedIds, setSelectedIds, toggleId, startSelecting, stopSelecting };
}
