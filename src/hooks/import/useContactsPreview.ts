import { useEffect, useReducer, useState } from "react";
import { AppState } from "react-native";

import { useServices } from "@/context/ServicesContext";
import { useAppDispatch } from "@/hooks/useStore";
import type { ImportPreview } from "@/lib/import/types";
import { previewContacts } from "@/redux/thunks/importPreviewThunks";
import { startTask } from "@/utils/cancellation";

export type ContactsState =
  | { status: "loading" | "undetermined" | "deniedOnce" | "denied" | "failed" }
  | { status: "ready"; preview: ImportPreview; isLimited: boolean };

const FAILED_STATE: ContactsState = { status: "failed" };

/** Lists the address book once access is allowed, and checks again on return to the app. */
export function useContactsPreview(networkId: string) {
  const dispatch = useAppDispatch();
  const { contacts } = useServices();
  const [state, setState] = useState<ContactsState>({ status: "loading" });
  const [reloadCount, requestReload] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    async function loadState(signal: AbortSignal): Promise<ContactsState> {
      const permission = await contacts.getPermission();
      if (permission !== "granted" && permission !== "limited") return { status: permission };
      const preview = await dispatch(previewContacts(networkId, { signal }));
      return { status: "ready", preview, isLimited: permission === "limited" };
    }

    return startTask(async (signal) => {
      const loadedState = await loadState(signal).catch(() => FAILED_STATE);
      if (!signal.aborted) setState(loadedState);
    }).cancelTask;
  }, [contacts, dispatch, networkId, reloadCount]);

  // Without a full list, the user may leave the app to grant access or to add contacts.
  const hasAllContacts =
    state.status === "ready" && !state.isLimited && state.preview.people.length > 0;
  useEffect(() => {
    if (hasAllContacts) return;
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") requestReload();
    });
    return () => subscription.remove();
  }, [hasAllContacts]);

  function restartLoading() {
    setState({ status: "loading" });
    requestReload();
  }

  function showFailure() {
    setState(FAILED_STATE);
  }

  return {
    state,
    restartLoading,
    requestAccess: () => contacts.requestPermission().then(restartLoading, showFailure),
    // The list stays on screen during this reload, so the selection is kept.
    extendAccess: () => contacts.presentAccessPicker().then(requestReload, showFailure),
  };
}
