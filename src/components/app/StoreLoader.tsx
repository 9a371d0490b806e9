import { useEffect, useState, type ReactNode } from "react";
import { AppState } from "react-native";
import { Provider } from "react-redux";

import { useServices } from "@/context/ServicesContext";
import { ThemeProvider } from "@/context/ThemeContext";
import { loadAppStore, type AppStore } from "@/redux/store";
import { saveUnsavedChanges } from "@/redux/thunks/storageThunks";
import { NewerSchemaError } from "@/types/repository";

import { FatalError } from "./FatalError";

type LoadState =
  | { status: "loading" }
  | { status: "ready"; store: AppStore }
  | { status: "failed"; error: unknown };

function describeLoadError(error: unknown): string {
  return error instanceof NewerSchemaError
    ? "They were saved by a newer version of Kithmap. Update the app to open them. Nothing has been changed."
    : "Nothing has been changed or deleted. Check that your phone has some free storage, then try again.";
}

function StoreProvider({ store, children }: { store: AppStore; children: ReactNode }) {
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "background") void store.dispatch(saveUnsavedChanges());
    });
    return () => subscription.remove();
  }, [store]);

  return <Provider store={store}>{children}</Provider>;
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

  if (state.status === "ready") {
    return <StoreProvider store={state.store}>{children}</StoreProvider>;
  }
  return (
    <ThemeProvider preference="system">
      {state.status === "failed" && (
        <FatalError
          title="Couldn't open your networks"
          message={describeLoadError(state.error)}
          onRetry={() => setState({ status: "loading" })}
        />
      )}
    </ThemeProvider>
  );
}
