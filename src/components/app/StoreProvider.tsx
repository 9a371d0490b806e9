import { useEffect, type ReactNode } from "react";
import { AppState } from "react-native";
import { Provider } from "react-redux";

import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { selectDataset } from "@/redux/selectors/datasetSelectors";
import { selectIsRecoveryOpen, setRecoveryOpen } from "@/redux/slices/sessionSlice";
import type { AppStore } from "@/redux/store";
import { saveAndEraseRemovedText } from "@/redux/thunks/storageThunks";

import { DataRecovery } from "./DataRecovery";
import { StoredThemeProvider } from "./StoredThemeProvider";

interface StoreProviderProps {
  store: AppStore;
  /** Called after the database was replaced, which makes `store` obsolete. */
  onReplaced: () => void;
  children: ReactNode;
}

function RecoverySwitch({ store, onReplaced, children }: StoreProviderProps) {
  const dispatch = useAppDispatch();
  if (!useAppSelector(selectIsRecoveryOpen)) return children;
  return (
    <DataRecovery
      readableDataset={selectDataset(store.getState())}
      exitLabel="Not now"
      onExit={() => dispatch(setRecoveryOpen(false))}
      onReplaced={onReplaced}
    />
  );
}

/** Provides the store and its theme, and saves when the app goes to the background. */
export function StoreProvider(props: StoreProviderProps) {
  const { store } = props;
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "background") void store.dispatch(saveAndEraseRemovedText());
    });
    return () => subscription.remove();
  }, [store]);

  return (
    <Provider store={store}>
      <StoredThemeProvider>
        <RecoverySwitch {...props} />
      </StoredThemeProvider>
    </Provider>
  );
}
