import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from "react";
import { useSelector, useStore } from "react-redux";

import type { RootState } from "@/redux/rootReducer";
import { selectUndoStep } from "@/redux/slices/historySlice";
import type { HistoryStep } from "@/types/history";

import { useServices } from "./ServicesContext";
import { useRequiredContext } from "./useRequiredContext";

const SNACKBAR_DURATION_MS = 5000;
/** A screen reader needs most of SNACKBAR_DURATION_MS to speak the message. */
const SCREEN_READER_DURATION_MS = 30_000;

export interface Snackbar {
  message: string;
  /** Offers Undo for the step that the history has just recorded. */
  canUndo?: boolean;
}

interface SnackbarControls {
  /** Replaces the current snackbar. */
  showSnackbar: (snackbar: Snackbar) => void;
}

const CurrentSnackbarContext = createContext<Snackbar | undefined>(undefined);
const SnackbarControlsContext = createContext<SnackbarControls | undefined>(undefined);

/** Holds the snackbar above the navigator, so that it outlives the screen that showed it. */
export function SnackbarProvider({ children }: { children: ReactNode }) {
  const { system } = useServices();
  const store = useStore<RootState>();
  const [snackbar, setSnackbar] = useState<Snackbar & { step: HistoryStep | undefined }>();
  const controls = useMemo<SnackbarControls>(
    () => ({
      showSnackbar: (newSnackbar) =>
        setSnackbar({ ...newSnackbar, step: selectUndoStep(store.getState()) }),
    }),
    [store],
  );
  // After another edit, Undo would no longer undo what the message names.
  const isOutdated = useSelector(
    (state: RootState) =>
      snackbar?.canUndo === true && (!snackbar.step || snackbar.step !== selectUndoStep(state)),
  );

  useEffect(() => {
    if (!snackbar) return;
    const timeoutIdPromise = system.isScreenReaderEnabled().then((isEnabled) => {
      const durationMs = isEnabled ? SCREEN_READER_DURATION_MS : SNACKBAR_DURATION_MS;
      return setTimeout(() => setSnackbar(undefined), durationMs);
    });
    return () => void timeoutIdPromise.then(clearTimeout);
  }, [snackbar, system]);

  return (
    <SnackbarControlsContext value={controls}>
      <CurrentSnackbarContext value={isOutdated ? undefined : snackbar}>
        {children}
      </CurrentSnackbarContext>
    </SnackbarControlsContext>
  );
}

export function useSnackbar(): SnackbarControls {
  return useRequiredContext(SnackbarControlsContext, "SnackbarProvider");
}

/** A modal offers no Undo, which could remove the records that the modal has opened. */
export function useCurrentSnackbar(): Snackbar | undefined {
  const snackbar = useContext(CurrentSnackbarContext);
  const isInModal = useContext(BottomTabBarHeightContext) === undefined;
  return snackbar?.canUndo && isInModal ? undefined : snackbar;
}
