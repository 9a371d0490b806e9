import type { InitialState } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { useAppDispatch, useAppStore } from "@/hooks/useStore";
import { selectRecoveredDraft, setRecoveredDraft } from "@/redux/slices/sessionSlice";
import type { EditorDraft } from "@/types/drafts";
import type { RootStackParams } from "@/types/routes";

function createNavigationState({ values, ...ids }: EditorDraft): InitialState {
  const editorParams: RootStackParams["PersonEditor"] = { ...ids, recoveredDraft: values };
  const networksState = {
    routes: [{ name: "NetworkList" }, { name: "Graph", params: { networkId: ids.networkId } }],
  };
  return {
    routes: [
      { name: "Tabs", state: { routes: [{ name: "NetworksTab", state: networksState }] } },
      { name: "PersonEditor", params: editorParams },
    ],
  };
}

/** Returns the navigation state that reopens a recovered draft over its Graph, once a launch. */
export function useRecoveredDraftState(): InitialState | undefined {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const [draft] = useState(() => selectRecoveredDraft(store.getState()));

  useEffect(() => {
    dispatch(setRecoveredDraft(undefined));
  }, [dispatch]);

  return draft && createNavigationState(draft);
}
