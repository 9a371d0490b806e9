import { current, type Draft, type EntityState } from "@reduxjs/toolkit";

/** Returns the ids of the matching entities, without creating an Immer draft for each entity. */
export function findEntityIds<Entity>(
  draft: Draft<EntityState<Entity, string>>,
  isMatch: (entity: Entity) => boolean,
): string[] {
  const { ids, entities } = current<EntityState<Entity, string>>(draft);
  return ids.filter((id) => isMatch(entities[id]));
}

/** Like the adapter's addMany, without its Immer proxies, which dominate a large import. */
export function appendEntities<Entity extends { id: string }>(
  draft: Draft<EntityState<Entity, string>>,
  addedEntities: Entity[] = [],
): EntityState<Entity, string> {
  const state = current<EntityState<Entity, string>>(draft);
  if (addedEntities.length === 0) return state;
  const ids = [...state.ids];
  const entities = { ...state.entities };
  for (const entity of addedEntities) {
    if (entity.id in entities) continue;
    ids.push(entity.id);
    entities[entity.id] = entity;
  }
  return { ids, entities };
}
