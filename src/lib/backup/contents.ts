import type { Dataset, Network, Person, Records } from "@/types/entities";
import { normalizeText } from "@/utils/normalizeText";

export interface ContentCounts {
  networkCount: number;
  personCount: number;
  connectionCount: number;
  photoCount: number;
}

export function listPhotoPaths(people: Person[]): string[] {
  return [...new Set(people.flatMap((person) => person.photoUris))];
}

export function countContents({ networks, people, connections }: Records): ContentCounts {
  return {
    networkCount: networks.length,
    personCount: people.length,
    connectionCount: connections.length,
    photoCount: listPhotoPaths(people).length,
  };
}

export function filterByNetwork(dataset: Dataset, networkIds: ReadonlySet<string>): Dataset {
  return {
    ...dataset,
    networks: dataset.networks.filter(({ id }) => networkIds.has(id)),
    people: dataset.people.filter(({ networkId }) => networkIds.has(networkId)),
    connections: dataset.connections.filter(({ networkId }) => networkIds.has(networkId)),
    groups: dataset.groups.filter(({ networkId }) => networkIds.has(networkId)),
  };
}

/** The id identifies a renamed original, and the name a copy that was restored under a new id. */
export function isPossibleDuplicate(network: Network, existingNetworks: Network[]): boolean {
  const normalizedName = normalizeText(network.name);
  return existingNetworks.some(
    ({ id, name }) => id === network.id || normalizeText(name) === normalizedName,
  );
}
