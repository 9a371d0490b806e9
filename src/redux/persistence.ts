import type { Store, UnknownAction } from "@reduxjs/toolkit";

import { diffEntities } from "@/lib/model/changeSet";
import type { ChangeSet } from "@/types/repository";
import type { AppServices } from "@/types/services";
import { createSerialQueue } from "@/utils/serialQueue";

import { rootReducer, type RootState } from "./rootReducer";
import { selectPhotoPaths } from "./selectors/personSelectors";
import { setSaveFailed } from "./slices/sessionSlice";

type ActionFactory = (state: RootState) => UnknownAction[];

export interface Persistence {
  /** Writes every unsaved change. Never rejects: a failure sets `hasSaveFailed`. */
  saveState(): Promise<void>;
  /**
   * Writes the result of the actions, then dispatches them. On failure it rejects and nothing
   * changes. `createActions` must be pure, and return actions that are valid for the given state.
   */
  commitActions(createActions: ActionFactory): Promise<void>;
}

const STORED_SLICES = [
  "networks",
  "people",
  "connections",
  "relationshipTypes",
  "settings",
] as const;

function hasStoredChanges(previous: RootState, next: RootState): boolean {
  return STORED_SLICES.some((slice) => previous[slice] !== next[slice]);
}

function diffStates(previous: RootState, next: RootState): ChangeSet {
  return {
    networks: diffEntities(previous.networks.entities, next.networks.entities),
    people: diffEntities(previous.people.entities, next.people.entities),
    connections: diffEntities(previous.connections.entities, next.connections.entities),
    relationshipTypes: diffEntities(
      previous.relationshipTypes.entities,
      next.relationshipTypes.entities,
    ),
    settings: previous.settings === next.settings ? undefined : next.settings,
  };
}

function isEmptyChangeSet({ settings, ...tables }: ChangeSet): boolean {
  return (
    settings === undefined &&
    Object.values(tables).every(({ upserted, deleted }) => upserted.length + deleted.length === 0)
  );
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
  // Includes a photo that was added and removed again between two successful writes.
  const knownPhotoPaths = new Set(selectPhotoPaths(savedState));

  async function writeState(state: RootState): Promise<void> {
    const changes = diffStates(savedState, state);
    if (!isEmptyChangeSet(changes)) await repository.saveChanges(changes);
    savedState = state;
  }

  async function deleteUnreferencedPhotos(): Promise<void> {
    const savedPaths = selectPhotoPaths(savedState);
    const currentPaths = selectPhotoPaths(store.getState());
    const unreferencedPaths = [...knownPhotoPaths].filter(
      (path) => !savedPaths.has(path) && !currentPaths.has(path),
    );
    for (const path of unreferencedPaths) knownPhotoPaths.delete(path);
    await photoStore.deletePhotos(unreferencedPaths);
  }

  function saveState(): Promise<void> {
    return enqueueWrite(async () => {
      try {
        await writeState(store.getState());
        store.dispatch(setSaveFailed(false));
      } catch {
        store.dispatch(setSaveFailed(true));
      }
      await deleteUnreferencedPhotos();
    });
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

  store.subscribe(() => {
    const state = store.getState();
    if (!hasStoredChanges(observedState, state)) return;
    observedState = state;
    for (const path of selectPhotoPaths(state)) knownPhotoPaths.add(path);
    void saveState();
  });

  return { saveState, commitActions };
}
