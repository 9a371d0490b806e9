import { findConnectionsAmong } from "@/lib/analysis/subgraphs";
import { pickPersonDetails } from "@/lib/model/personFields";
import type { NetworkContent, RelationshipType } from "@/types/entities";
import { indexById } from "@/utils/collections";

import type { ImportSource } from "./types";

/** Describes some people of a network, their groups and the connections among them, to copy them. */
export function convertSelection(
  content: NetworkContent,
  personIds: string[],
  types: RelationshipType[],
): ImportSource {
  const selectedIds = new Set(personIds);
  const people = content.people.filter(({ id }) => selectedIds.has(id));
  const usedGroupIds = new Set(people.flatMap(({ groupIds }) => groupIds));
  const groupsById = indexById(content.groups);
  const typesById = indexById(types);
  return {
    people: people.map((person) => ({
      ...pickPersonDetails(person),
      id: person.id,
      hasFileId: true,
      isMe: person.isMe,
      sourceContactId: person.sourceContactId,
      photoUris: person.photoUris,
      mainPhotoIndex: person.mainPhotoIndex,
      position: { x: person.x, y: person.y },
      groupNames: person.groupIds.map((groupId) => groupsById[groupId].name),
    })),
    connections: findConnectionsAmong(content.connections, personIds).map((connection) => ({
      ...connection,
      typeName: typesById[connection.typeId].name,
    })),
    groups: content.groups.filter(({ id }) => usedGroupIds.has(id)),
    warnings: [],
  };
}
