import type { Store, UnknownAction } from "@reduxjs/toolkit";

import { DamagedDatabaseError } from "@/types/repository";
import type { AppServices } from "@/types/services";
import { createSerialQueue } from "@/utils/serialQueue";
import { classifyStorageError } from "@/utils/storageErrors";

import {
  diffStates,
  findRemovedPhotoPaths,
  hasStoredChanges,
  isEmptyChangeSet,
} from "./diffStates";
import { rootReducer, type RootState } from "./rootReducer";
import { selectPhotoPaths } from "./selectors/personSelectors";
import { selectHistoryPhotoPaths } from "./slices/historySlice";
import { setSaveFailure } from "./slices/sessionSlice";

type ActionFactory = (state: RootState) => UnknownAction[];

export interface Persistence {
  /** Writes every unsaved change. Never rejects: a failure sets `saveFailure`. */
  saveState(): Promise<void>;
  /**
   * Writes the result of the actions, then dispatches them. On failure it rejects and nothing
   * changes. `createActions` must be pure, and return actions that are valid for the given state.
   */
  commitActions(createActions: ActionFactory): Promise<void>;
  /** Erases from the database's files the text that edits have replaced. Never rejects. */
  eraseRemovedText(): Promise<void>;
}

/**
 * Keeps the database equal to the store. After each edit it writes the difference between the last
 * saved state and the current one, so a failed write is repeated by the next one.
 */
export function createPersistence(
  store: Store<RootState>,
  { repository, photoStore }: AppServices,
): Persistence {
  const enqueueWrite = createSerialQueue();
  let savedState = store.getState();
  let observedState = savedState;
  // The photos that have left the state. The history or the database can still reference them.
  const removedPhotoPaths = new Set<string>();
  // After damage this store writes nothing, neither to the damaged file nor to its replacement.
  let damageError: DamagedDatabaseError | undefined;

  async function writeState(state: RootState): Promise<void> {
    if (damageError) throw damageError;
    const changes = diffStates(savedState, state);
    try {
      if (!isEmptyChangeSet(changes)) await repository.saveChanges(changes);
    } catch (error) {
      if (error instanceof DamagedDatabaseError) {
        damageError = error;
        // Also when commitActions failed, because only the banner leads to the recovery.
        store.dispatch(setSaveFailure("damaged"));
      }
      throw error;
    }
    savedState = state;
  }

  function takeUnreferencedPhotoPaths(): string[] {
    const historyPaths = selectHistoryPhotoPaths(store.getState());
    const candidatePaths = [...removedPhotoPaths].filter((path) => !historyPaths.has(path));
    if (candidatePaths.length === 0) return [];

    const savedPaths = selectPhotoPaths(savedState);
    const currentPaths = selectPhotoPaths(store.getState());
    const unreferencedPaths = candidatePaths.filter(
      (path) => !savedPaths.has(path) && !currentPaths.has(path),
    );
    const restoredPaths = candidatePaths.filter((path) => currentPaths.has(path));
    for (const path of [...unreferencedPaths, ...restoredPaths]) removedPhotoPaths.delete(path);
    return unreferencedPaths;
  }

  async function saveState(): Promise<void> {
    const photoPaths = await enqueueWrite(async () => {
      try {
        await writeState(store.getState());
        store.dispatch(setSaveFailure(undefined));
      } catch (error) {
        store.dispatch(setSaveFailure(classifyStorageError(error)));
      }
      return takeUnreferencedPhotoPaths();
    });
    // Outside the queue: the deletion waits for timers, which Android stops in the background.
    if (photoPaths.length > 0) await photoStore.deletePhotos(photoPaths);
  }

  function commitActions(createActions: ActionFactory): Promise<void> {
    return enqueueWrite(async () => {
      const baseState = store.getState();
      let actions = createActions(baseState);
      await writeState(actions.reduce(rootReducer, baseState));
      // An edit during the write may have deleted a record that the actions refer to.
      if (hasStoredChanges(baseState, store.getState())) actions = createActions(store.getState());
      for (const action of actions) store.dispatch(action);
    });
  }

  function eraseRemovedText(): Promise<void> {
    return enqueueWrite(async () => {
      if (!damageError) await repository.eraseRemovedText();
    });
  }

  store.subscribe(() => {
    const state = store.getState();
    if (!hasStoredChanges(observedState, state) && observedState.history === state.history) return;
    for (const path of findRemovedPhotoPaths(observedState, state)) removedPhotoPaths.add(path);
    observedState = state;
    void saveState();
  });

  return { saveState, commitActions, eraseRemovedText };
}
