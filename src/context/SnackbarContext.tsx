import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from "react";

import { useServices } from "./ServicesContext";
import { useRequiredContext } from "./useRequiredContext";

const SNACKBAR_DURATION_MS = 5000;
/** A screen reader needs most of SNACKBAR_DURATION_MS to speak the message. */
const SCREEN_READER_DURATION_MS = 30_000;

export interface Snackbar {
  message: string;
  onUndo?: () => void;
}

interface SnackbarControls {
  /** Replaces the current snackbar. */
  showSnackbar: (snackbar: Snackbar) => void;
  hideSnackbar: () => void;
}

const CurrentSnackbarContext = createContext<Snackbar | undefined>(undefined);
const SnackbarControlsContext = createContext<SnackbarControls | undefined>(undefined);

/** Holds the snackbar above the navigator, so that it outlives the screen that showed it. */
export function SnackbarProvider({ children }: { children: ReactNode }) {
  const { system } = useServices();
  const [snackbar, setSnackbar] = useState<Snackbar>();
  const controls = useMemo(
    () => ({ showSnackbar: setSnackbar, hideSnackbar: () => setSnackbar(undefined) }),
    [],
  );

  useEffect(() => {
    if (!snackbar) return;
    const timeoutIdPromise = system.isScreenReaderEnabled().then((isEnabled) => {
      const durationMs = isEnabled ? SCREEN_READER_DURATION_MS : SNACKBAR_DURATION_MS;
      return setTimeout(controls.hideSnackbar, durationMs);
    });
    return () => void timeoutIdPromise.then(clearTimeout);
  }, [snackbar, controls, system]);

  return (
    <SnackbarControlsContext value={controls}>
      <CurrentSnackbarContext value={snackbar}>{children}</CurrentSnackbarContext>
    </SnackbarControlsContext>
  );
}

export function useSnackbar(): SnackbarControls {
  return useRequiredContext(SnackbarControlsContext, "SnackbarProvider");
}

export function useCurrentSnackbar(): Snackbar | undefined {
  return useContext(CurrentSnackbarContext);
}
