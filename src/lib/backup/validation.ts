import type { z } from "zod";

import { getPairKey, includesPerson } from "@/lib/model/connections";
import { createRoleAcceptor } from "@/lib/model/roleCycles";
import { isDirectedRole } from "@/lib/model/roles";
import type { Connection, Person } from "@/types/entities";

import { BackupError } from "./backupError";
import { PHOTO_PATH_PATTERN } from "./format";
import { getFormatSchemas, versionSchema, type Manifest } from "./schemas/versions";

function createRecordError(message: string): BackupError {
  return new BackupError("invalidRecord", message);
}

function applySchema<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw createRecordError(`${path.join(".") || "record"}: ${message}`);
}

function addUniqueKey(keys: Set<string>, key: string, keyName: string): void {
  if (keys.has(key)) throw createRecordError(`${keyName} ${key} is not unique`);
  keys.add(key);
}

function collectUniqueKeys(keys: string[], keyName: string): Set<string> {
  const uniqueKeys = new Set<string>();
  for (const key of keys) addUniqueKey(uniqueKeys, key, keyName);
  return uniqueKeys;
}

function checkReference(ids: Set<string>, id: string, fieldName: string): void {
  if (!ids.has(id)) throw createRecordError(`${fieldName} ${id} does not exist`);
}

export function checkPhotoPath(path: string): void {
  if (!PHOTO_PATH_PATTERN.test(path)) {
    throw new BackupError("unexpectedPath", `${path} is not a JPEG file in the photo directory`);
  }
}

function checkPhotos({ photoUris, mainPhotoIndex }: Person): void {
  if (mainPhotoIndex > 0 && mainPhotoIndex >= photoUris.length) {
    throw createRecordError(`mainPhotoIndex ${mainPhotoIndex} is not an index of photoUris`);
  }
  for (const path of collectUniqueKeys(photoUris, "Photo path")) checkPhotoPath(path);
}

function checkRoleDirection(connection: Connection): void {
  const { role, fromPersonId } = connection;
  const isValid =
    role !== undefined && isDirectedRole(role)
      ? fromPersonId !== undefined && includesPerson(connection, fromPersonId)
      : fromPersonId === undefined;
  if (!isValid) throw createRecordError(`fromPersonId ${fromPersonId} is invalid for role ${role}`);
}

/** Checks the records of `manifest`, and returns what people and connections can refer to. */
function indexManifest({ networks, relationshipTypes, groups }: Manifest) {
  const getId = ({ id }: { id: string }) => id;
  const networkIds = collectUniqueKeys(networks.map(getId), "Network id");
  const typeIds = collectUniqueKeys(relationshipTypes.map(getId), "Type id");
  collectUniqueKeys(groups.map(getId), "Group id");
  for (const { networkId } of groups) checkReference(networkIds, networkId, "networkId");
  const networkIdsByGroupId = new Map(groups.map(({ id, networkId }) => [id, networkId]));
  return { networkIds, typeIds, networkIdsByGroupId };
}

/**
 * Parses `manifestValue`, and returns parsers for the other records of its version. They check each
 * record against the earlier ones, so all people must be parsed before connections.
 */
export function createRecordParser(manifestValue: unknown) {
  const schemas = getFormatSchemas(applySchema(versionSchema, manifestValue).version);
  const manifest = applySchema(schemas.manifestSchema, manifestValue);
  const { networkIds, typeIds, networkIdsByGroupId } = indexManifest(manifest);
  const networkIdsByPersonId = new Map<string, string>();
  const networkIdsWithMe = new Set<string>();
  const pairKeys = new Set<string>();
  const acceptRole = createRoleAcceptor([]);

  function parsePerson(value: unknown): Person {
    const person = applySchema(schemas.personSchema, value);
    const { id, networkId } = person;
    checkReference(networkIds, networkId, "networkId");
    if (networkIdsByPersonId.has(id)) throw createRecordError(`Person id ${id} is not unique`);
    networkIdsByPersonId.set(id, networkId);
    if (person.isMe) addUniqueKey(networkIdsWithMe, networkId, "isMe in network");
    for (const groupId of collectUniqueKeys(person.groupIds, "Group id")) {
      if (networkIdsByGroupId.get(groupId) !== networkId) {
        throw createRecordError(`Group ${groupId} is not in network ${networkId}`);
      }
    }
    checkPhotos(person);
    return person;
  }

  function parseConnection(value: unknown): Connection {
    const connection = applySchema(schemas.connectionSchema, value);
    const { networkId, aId, bId, typeId, role } = connection;
    for (const personId of [aId, bId]) {
      if (networkIdsByPersonId.get(personId) !== networkId) {
        throw new BackupError("missingPerson", `Person ${personId} is not in network ${networkId}`);
      }
    }
    if (aId === bId) throw createRecordError(`aId and bId are both ${aId}`);
    checkReference(typeIds, typeId, "typeId");
    addUniqueKey(pairKeys, getPairKey(connection), "Pair");
    checkRoleDirection(connection);
    if (!acceptRole(connection)) {
      throw createRecordError(`role ${role} between ${aId} and ${bId} closes a cycle`);
    }
    return connection;
  }

  return { manifest, parsePerson, parseConnection, maxLineByteCount: schemas.maxLineByteCount };
}
