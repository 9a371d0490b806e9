// Bulk operations on an adapter's state. The adapter's methods pass each entity through an Immer
// proxy, which dominates the time of start-up, an import or a layout in a large network.
import { current, freeze, type Draft, type EntityState, type Update } from "@reduxjs/toolkit";

type State<Entity> = EntityState<Entity, string>;

interface Identified {
  id: string;
}

/** Immer traverses a reducer's whole result unless it is already frozen. */
function freezeState<Entity>({ ids, entities }: State<Entity>): State<Entity> {
  return freeze({ ids: freeze(ids), entities: freeze(entities) });
}

/** Skips an entity whose id is already present. */
function addEntities<Entity extends Identified>(
  state: State<Entity>,
  addedEntities: Entity[],
): State<Entity> {
  if (addedEntities.length === 0) return state;
  const ids = [...state.ids];
  const entities = { ...state.entities };
  for (const entity of addedEntities) {
    if (entity.id in entities) continue;
    ids.push(entity.id);
    entities[entity.id] = Object.freeze(entity);
  }
  return freezeState({ ids, entities });
}

export function createEntityState<Entity extends Identified>(entities: Entity[]): State<Entity> {
  return addEntities({ ids: [], entities: {} }, entities);
}

export function listEntities<Entity>(draft: Draft<State<Entity>>): Entity[] {
  const { ids, entities } = current<State<Entity>>(draft);
  return ids.map((id) => entities[id]);
}

export function appendEntities<Entity extends Identified>(
  draft: Draft<State<Entity>>,
  addedEntities: Entity[] = [],
): State<Entity> {
  return addEntities(current<State<Entity>>(draft), addedEntities);
}

export function removeEntities<Entity extends Identified>(
  draft: Draft<State<Entity>>,
  shouldRemove: (entity: Entity) => boolean,
): State<Entity> {
  const keptEntities = listEntities<Entity>(draft).filter((entity) => !shouldRemove(entity));
  if (keptEntities.length === draft.ids.length) return current<State<Entity>>(draft);
  return createEntityState(keptEntities);
}

/** Ignores an update whose id has no entity. */
export function updateEntities<Entity>(
  draft: Draft<State<Entity>>,
  updates: Update<Entity, string>[],
): State<Entity> {
  const state = current<State<Entity>>(draft);
  if (updates.length === 0) return state;
  const entities = { ...state.entities };
  for (const { id, changes } of updates) {
    if (id in entities) entities[id] = Object.freeze({ ...entities[id], ...changes });
  }
  return freezeState({ ids: state.ids, entities });
}
