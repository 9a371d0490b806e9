import type { Connection, ConnectionRole, PersonPair } from "@/types/entities";
import { addToGroup } from "@/utils/collections";

/** Returns a key that is equal for (a, b) and (b, a). */
export function getPairKey({ aId, bId }: PersonPair): string {
  return aId < bId ? `${aId}|${bId}` : `${bId}|${aId}`;
}

export function includesPerson(pair: PersonPair, personId: string): boolean {
  return pair.aId === personId || pair.bId === personId;
}

export function getOtherPersonId(pair: PersonPair, personId: string): string {
  return pair.aId === personId ? pair.bId : pair.aId;
}

/** Replaces each person id of `connection`, and keeps the direction of its role. */
export function remapEndpoints<Item extends PersonPair & ConnectionRole>(
  connection: Item,
  mapPersonId: (personId: string) => string,
): Item {
  const { aId, bId, fromPersonId } = connection;
  return {
    ...connection,
    aId: mapPersonId(aId),
    bId: mapPersonId(bId),
    fromPersonId: fromPersonId === undefined ? undefined : mapPersonId(fromPersonId),
  };
}

export function groupConnectionsByPerson(connections: Connection[]): Map<string, Connection[]> {
  const connectionsByPersonId = new Map<string, Connection[]>();
  for (const connection of connections) {
    addToGroup(connectionsByPersonId, connection.aId, connection);
    addToGroup(connectionsByPersonId, connection.bId, connection);
  }
  return connectionsByPersonId;
}
