import { getNextOrder } from "@/lib/model/order";
import { findTypeByName, suggestTypeColor } from "@/lib/model/relationshipTypes";
import { typeDetailsSchema } from "@/lib/validation/relationshipTypeSchema";
import type { RelationshipType } from "@/types/entities";

import type { ImportedConnection } from "./types";

/** Creates a record for each named type that is missing. An existing type keeps its colour. */
export function resolveTypes(
  connections: ImportedConnection[],
  existingTypes: RelationshipType[],
  createId: () => string,
): { typeIdsByName: Map<string, string>; createdTypes: RelationshipType[] } {
  const typeIdsByName = new Map<string, string>();
  const types = [...existingTypes];
  for (const { typeName: name, typeColorHex } of connections) {
    if (!name || typeIdsByName.has(name)) continue;
    let type = findTypeByName(types, name);
    if (!type) {
      const colorHex =
        typeDetailsSchema.shape.colorHex.safeParse(typeColorHex).data ?? suggestTypeColor(types);
      type = { id: createId(), name, colorHex, builtIn: false, order: getNextOrder(types) };
      types.push(type);
    }
    typeIdsByName.set(name, type.id);
  }
  return { typeIdsByName, createdTypes: types.slice(existingTypes.length) };
}
