import { useEffect, useState, type ReactNode } from "react";

import { useServices } from "@/context/ServicesContext";
import { ThemeProvider } from "@/context/ThemeContext";
import { loadAppStore, type AppStore } from "@/redux/store";
import { DamagedDatabaseError, NewerSchemaError } from "@/types/repository";
import { classifyStorageError } from "@/utils/storageErrors";

import { DataRecovery } from "./DataRecovery";
import { FatalError } from "./FatalError";
import { StoreProvider } from "./StoreProvider";

type LoadState =
  | { status: "loading" }
  | { status: "ready"; store: AppStore }
  | { status: "failed"; error: unknown };

function describeLoadError(error: unknown): string {
  if (error instanceof NewerSchemaError) {
    return "They were saved by a newer version of Kithmap. Update the app to open them. Nothing has been changed.";
  }
  return classifyStorageError(error) === "full"
    ? "Your phone is full. Free up some space, then try again. Nothing has been deleted."
    : "Your phone's storage gave an error. Check that it has free space, or restart it, then try again. Nothing has been deleted.";
}

function LoadFailure({ error, onReload }: { error: unknown; onReload: () => void }) {
  return error instanceof DamagedDatabaseError ? (
    <DataRecovery
      readableDataset={error.readableDataset}
      exitLabel="Retry"
      onExit={onReload}
      onReplaced={onReload}
    />
  ) : (
    <FatalError
      title="Couldn't open your networks"
      message={describeLoadError(error)}
      onRetry={onReload}
    />
  );
}

/** Keeps the splash screen up until the database has loaded, then provides the store. */
export function StoreLoader({ children }: { children: ReactNode }) {
  const services = useServices();
  const [state, setState] = useState<LoadState>({ status: "loading" });

  useEffect(() => {
    if (state.status === "loading") {
      loadAppStore(services).then(
        (store) => setState({ status: "ready", store }),
        (error: unknown) => setState({ status: "failed", error }),
      );
    } else {
      services.system.hideSplashScreen();
    }
  }, [services, state.status]);

  const reloadStore = () => setState({ status: "loading" });

  if (state.status === "ready") {
    return (
      <StoreProvider store={state.store} onReplaced={reloadStore}>
        {children}
      </StoreProvider>
    );
  }
  return (
    <ThemeProvider preference="system">
      {state.status === "failed" && <LoadFailure error={state.error} onReload={reloadStore} />}
    </ThemeProvider>
  );
}
