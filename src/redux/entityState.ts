// Bulk operations on an adapter's state. The adapter's own pass each entity through an Immer proxy,
// which dominates the time of start-up, an import or a layout in a large network.
import { current, freeze, type Draft, type EntityState, type Update } from "@reduxjs/toolkit";

type State<Entity> = EntityState<Entity, string>;

interface Identified {
  id: string;
}

/** Of two entities with the same id, it keeps the first. */
export function createEntityState<Entity extends Identified>(list: Entity[]): State<Entity> {
  const ids: string[] = [];
  const entities: Record<string, Entity> = {};
  for (const entity of list) {
    if (entity.id in entities) continue;
    ids.push(entity.id);
    entities[entity.id] = Object.freeze(entity);
  }
  // Immer traverses a reducer's whole result unless it is already frozen.
  return freeze({ ids: freeze(ids), entities: freeze(entities) });
}

export function listEntities<Entity>(draft: Draft<State<Entity>>): Entity[] {
  const { ids, entities } = current<State<Entity>>(draft);
  return ids.map((id) => entities[id]);
}

export function appendEntities<Entity extends Identified>(
  draft: Draft<State<Entity>>,
  addedEntities: Entity[] = [],
): State<Entity> {
  if (addedEntities.length === 0) return current(draft);
  return createEntityState([...listEntities<Entity>(draft), ...addedEntities]);
}

export function removeEntities<Entity extends Identified>(
  draft: Draft<State<Entity>>,
  shouldRemove: (entity: Entity) => boolean,
): State<Entity> {
  const keptEntities = listEntities<Entity>(draft).filter((entity) => !shouldRemove(entity));
  if (keptEntities.length === draft.ids.length) return current(draft);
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
  return freeze({ ids: state.ids, entities: freeze(entities) });
}
