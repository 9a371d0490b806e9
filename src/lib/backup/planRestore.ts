import { getNextOrder } from "@/lib/model/order";
import { findTypeByName } from "@/lib/model/relationshipTypes";
import type { Dataset, Network, Records, RelationshipType, Settings } from "@/types/entities";

interface RestorePlan {
  newRecords: Records;
  recoloredTypes: RelationshipType[];
  settings: Partial<Settings>;
}

/** Only an install without networks takes the settings, colours and unused types of a backup. */
export function isFreshInstall(existingNetworks: Network[]): boolean {
  return existingNetworks.length === 0;
}

function renumberAfter<Item extends { order: number }>(existingItems: Item[], items: Item[]) {
  const firstOrder = getNextOrder(existingItems);
  return items.map((item, index) => ({ ...item, order: firstOrder + index }));
}

/** Returns the changes that add `restored`, whose ids are all new, to `existing`. */
export function planRestore(restored: Dataset, existing: Records): RestorePlan {
  const isFresh = isFreshInstall(existing.networks);
  const usedTypeIds = new Set(restored.connections.map(({ typeId }) => typeId));
  const matchedTypeIds = new Map<string, string>();
  const newTypes: RelationshipType[] = [];
  const recoloredTypes: RelationshipType[] = [];

  for (const type of restored.relationshipTypes) {
    const existingType = findTypeByName(existing.relationshipTypes, type.name);
    // Truncation can give two restored types the same name.
    const matchedType = existingType ?? findTypeByName(newTypes, type.name);
    if (matchedType) {
      matchedTypeIds.set(type.id, matchedType.id);
      if (isFresh && existingType) {
        recoloredTypes.push({ ...existingType, colorHex: type.colorHex });
      }
    } else if (isFresh || usedTypeIds.has(type.id)) {
      newTypes.push({ ...type, builtIn: false });
    }
  }

  const newRecords = {
    networks: renumberAfter(existing.networks, restored.networks),
    relationshipTypes: renumberAfter(existing.relationshipTypes, newTypes),
    people: restored.people,
    groups: restored.groups,
    connections: restored.connections.map((connection) => ({
      ...connection,
      typeId: matchedTypeIds.get(connection.typeId) ?? connection.typeId,
    })),
  };
  return { newRecords, recoloredTypes, settings: isFresh ? restored.settings : {} };
}
