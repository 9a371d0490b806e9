import { current, type Draft, type EntityState } from "@reduxjs/toolkit";

/** Returns the ids of the matching entities, without creating an Immer draft for each entity. */
export function findEntityIds<Entity>(
  draft: Draft<EntityState<Entity, string>>,
  isMatch: (entity: Entity) => boolean,
): string[] {
  const { ids, entities } = current<EntityState<Entity, string>>(draft);
  return ids.filter((id) => isMatch(entities[id]));
}
