import { useState } from "react";

import { useSnackbar } from "@/context/SnackbarContext";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import type { SuggestedGroup } from "@/lib/analysis/suggestGroups";
import { selectNetworkGroups } from "@/redux/selectors/groupSelectors";
import { createGroups } from "@/redux/thunks/groupThunks";
import { formatCount } from "@/utils/counts";

/** Saves suggested groups as one step. `hasNewGroups` is false again after their Undo. */
export function useSaveSuggestions(networkId: string) {
  const dispatch = useAppDispatch();
  const { showSnackbar } = useSnackbar();
  const groupCount = useAppSelector((state) => selectNetworkGroups(state, networkId).length);
  const [initialGroupCount] = useState(groupCount);

  function saveSuggestions(suggestions: SuggestedGroup[]) {
    const drafts = suggestions.map(({ name, members }) => ({
      name,
      personIds: members.map(({ id }) => id),
    }));
    dispatch(createGroups(networkId, drafts));
    showSnackbar({ message: `Saved ${formatCount(drafts.length, "group")}`, canUndo: true });
  }

  return { hasNewGroups: groupCount > initialGroupCount, saveSuggestions };
}
