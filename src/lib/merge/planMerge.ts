import { getOtherPersonId, includesPerson } from "@/lib/model/connections";
import { MAX_PHOTO_COUNT } from "@/lib/model/limits";
import { listPhotosMainFirst } from "@/lib/model/photoSet";
import type { Connection, Person, PersonDraft } from "@/types/entities";

import { mergeDetails } from "./mergeDetails";

/** The effect of merging `mergedPerson`, who is then deleted, into `keptPerson`. */
export interface MergePlan {
  keptPerson: Person;
  mergedPerson: Person;
  draft: PersonDraft;
  /** The photos of `mergedPerson` beyond MAX_PHOTO_COUNT. */
  droppedPhotoPaths: string[];
  /** Connections of `mergedPerson`, rewritten to end at `keptPerson`. */
  movedConnections: Connection[];
  /** Connections of `mergedPerson` whose type, strength or label no remaining connection has. */
  droppedConnections: Connection[];
  /** The number of connections that `keptPerson` has after the merge. */
  connectionCount: number;
}

function isRedundant(connection: Connection, keptConnection: Connection): boolean {
  return (
    connection.typeId === keptConnection.typeId &&
    connection.strength === keptConnection.strength &&
    (connection.label === undefined || connection.label === keptConnection.label)
  );
}

function indexByOtherPersonId(connections: Connection[], personId: string) {
  return new Map(
    connections
      .filter((connection) => includesPerson(connection, personId))
      .map((connection) => [getOtherPersonId(connection, personId), connection]),
  );
}

function planConnections(keptId: string, mergedId: string, connections: Connection[]) {
  const keptConnectionsByOtherId = indexByOtherPersonId(connections, keptId);
  keptConnectionsByOtherId.delete(mergedId);
  const movedConnections: Connection[] = [];
  const droppedConnections: Connection[] = [];
  for (const [otherId, connection] of indexByOtherPersonId(connections, mergedId)) {
    const keptConnection = keptConnectionsByOtherId.get(otherId);
    if (otherId === keptId) droppedConnections.push(connection);
    else if (!keptConnection) movedConnections.push({ ...connection, aId: keptId, bId: otherId });
    else if (!isRedundant(connection, keptConnection)) droppedConnections.push(connection);
  }
  const connectionCount = keptConnectionsByOtherId.size + movedConnections.length;
  return { movedConnections, droppedConnections, connectionCount };
}

/** Requires two different people of one network. `connections` must include all of theirs. */
export function planMerge(
  keptPerson: Person,
  mergedPerson: Person,
  connections: Connection[],
): MergePlan {
  const photoPaths = [...keptPerson.photoUris, ...listPhotosMainFirst(mergedPerson)];
  return {
    keptPerson,
    mergedPerson,
    draft: {
      ...mergeDetails(keptPerson, mergedPerson),
      photoUris: photoPaths.slice(0, MAX_PHOTO_COUNT),
      mainPhotoIndex: keptPerson.mainPhotoIndex,
      groupIds: [...new Set([...keptPerson.groupIds, ...mergedPerson.groupIds])],
      sourceContactId: keptPerson.sourceContactId ?? mergedPerson.sourceContactId,
    },
    droppedPhotoPaths: photoPaths.slice(MAX_PHOTO_COUNT),
    ...planConnections(keptPerson.id, mergedPerson.id, connections),
  };
}
