import { remapEndpoints } from "@/lib/model/connections";
import { replacePhotoPaths } from "@/lib/model/photoSet";
import type { Dataset } from "@/types/entities";
import { forEachInSlices } from "@/utils/tasks";

import type { StageOptionsByContent } from "./stages";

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
  stages: StageOptionsByContent,
): Promise<Dataset> {
  const mapNetworkId = createIdMapper(createId);
  const mapPersonId = createIdMapper(createId);
  const mapGroupId = createIdMapper(createId);
  const mapTypeId = createIdMapper(createId);
  const { settings, networks, relationshipTypes, groups } = dataset;
  const copy: Dataset = {
    settings,
    networks: networks.map((network) => ({ ...network, id: mapNetworkId(network.id) })),
    relationshipTypes: relationshipTypes.map((type) => ({ ...type, id: mapTypeId(type.id) })),
    groups: groups.map((group) => ({
      ...group,
      id: mapGroupId(group.id),
      networkId: mapNetworkId(group.networkId),
    })),
    people: [],
    connections: [],
  };
  await forEachInSlices(dataset.people, stages.people, (person) => {
    copy.people.push({
      ...replacePhotoPaths(person, newPhotoPaths),
      id: mapPersonId(person.id),
      networkId: mapNetworkId(person.networkId),
      groupIds: person.groupIds.map(mapGroupId),
    });
  });
  await forEachInSlices(dataset.connections, stages.connections, (connection) => {
    copy.connections.push({
      ...remapEndpoints(connection, mapPersonId),
      id: createId(),
      networkId: mapNetworkId(connection.networkId),
      typeId: mapTypeId(connection.typeId),
    });
  });
  return copy;
}
