import { replacePhotoPaths } from "@/lib/model/photoSet";
import type { Dataset } from "@/types/entities";

import type { ProgressTracker } from "./progressTracker";

/** Returns a function that creates a new id for an old id once, and returns the same one after. */
function createIdMapper(createId: () => string) {
  const newIds = new Map<string, string>();
  return function mapId(oldId: string): string {
    const newId = newIds.get(oldId) ?? createId();
    newIds.set(oldId, newId);
    return newId;
  };
}

/** Returns a copy of `dataset` that shares no id and no photo path with the original. */
export async function assignNewIds(
  dataset: Dataset,
  newPhotoPaths: Map<string, string>,
  createId: () => string,
  tracker: ProgressTracker,
): Promise<Dataset> {
  const mapNetworkId = createIdMapper(createId);
  const mapPersonId = createIdMapper(createId);
  const mapTypeId = createIdMapper(createId);
  const { settings, networks, relationshipTypes, people, connections } = dataset;
  return {
    settings,
    networks: networks.map((network) => ({ ...network, id: mapNetworkId(network.id) })),
    relationshipTypes: relationshipTypes.map((type) => ({ ...type, id: mapTypeId(type.id) })),
    people: await tracker.mapItems(people, (person) => ({
      ...replacePhotoPaths(person, newPhotoPaths),
      id: mapPersonId(person.id),
      networkId: mapNetworkId(person.networkId),
    })),
    connections: await tracker.mapItems(connections, (connection) => ({
      ...connection,
      id: createId(),
      networkId: mapNetworkId(connection.networkId),
      aId: mapPersonId(connection.aId),
      bId: mapPersonId(connection.bId),
      typeId: mapTypeId(connection.typeId),
    })),
  };
}
