import { configureStore, type ThunkAction, type UnknownAction } from "@reduxjs/toolkit";

import { recoverDraft } from "@/lib/recovery/recoverDraft";
import type { Dataset } from "@/types/entities";
import type { PhotoStore } from "@/types/photos";
import type { AppServices } from "@/types/services";

import { addRecords } from "./actions";
import { createPersistence, type Persistence } from "./persistence";
import { rootReducer, type RootState } from "./rootReducer";
import { selectPhotoPaths } from "./selectors/personSelectors";
import { setRecoveredDraft } from "./slices/sessionSlice";

interface ThunkServices extends AppServices {
  getPersistence(): Persistence;
}

function createAppStore(services: AppServices, dataset: Dataset) {
  // A getter, because the store needs the services and persistence needs the store.
  const thunkServices: ThunkServices = { ...services, getPersistence: () => persistence };
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: { ...rootReducer(undefined, addRecords(dataset)), settings: dataset.settings },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: thunkServices },
        // Both development checks walk the whole state on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  const persistence: Persistence = createPersistence(store, services);
  return store;
}

export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore["dispatch"];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkServices, UnknownAction>;

async function deleteUnreferencedPhotos(
  photoStore: PhotoStore,
  referencedPaths: ReadonlySet<string>,
): Promise<void> {
  const storedPaths = await photoStore.listPhotos();
  await photoStore.deletePhotos(storedPaths.filter((path) => !referencedPaths.has(path)));
}

/** Loads the stored data into a new store, then deletes the files that earlier runs left behind. */
export async function loadAppStore(services: AppServices): Promise<AppStore> {
  const dataset = await services.repository.loadDataset();
  const store = createAppStore(services, dataset);
  const draft = await recoverDraft(services, dataset);
  store.dispatch(setRecoveredDraft(draft));
  const referencedPaths = new Set([
    ...selectPhotoPaths(store.getState()),
    ...(draft?.values.photoUris ?? []),
  ]);

  // A failed clean-up must not block the launch. The next launch repeats it.
  await Promise.allSettled([
    deleteUnreferencedPhotos(services.photoStore, referencedPaths),
    services.files.clearTemporaryFiles(),
  ]);
  return store;
}
