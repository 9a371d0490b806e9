// Records pass these checks when they are written and when they are read, so the app never writes
// a backup that it would refuse. They include every constraint of the database schema.
import type { z } from "zod";

import { getPairKey } from "@/lib/model/connections";
import { getTypeNameKey } from "@/lib/model/relationshipTypes";
import type { Connection, Person } from "@/types/entities";

import { BackupError } from "./backupError";
import {
  connectionSchema,
  FORMAT_VERSION,
  manifestSchema,
  personSchema,
  PHOTO_PATH_PATTERN,
  versionSchema,
  type Manifest,
} from "./format";

function applySchema<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new BackupError("invalidRecord", `${path.join(".") || "record"}: ${message}`);
}

function addUniqueKey(keys: Set<string>, key: string, keyName: string): void {
  if (keys.has(key)) throw new BackupError("invalidRecord", `${keyName} ${key} is not unique`);
  keys.add(key);
}

function checkReference(ids: Set<string>, id: string, fieldName: string): void {
  if (!ids.has(id)) throw new BackupError("invalidRecord", `${fieldName} ${id} does not exist`);
}

export function checkPhotoPath(path: string): void {
  if (!PHOTO_PATH_PATTERN.test(path)) {
    throw new BackupError("unexpectedPath", `${path} is not a JPEG file in the photo directory`);
  }
}

export function parseManifest(value: unknown): Manifest {
  const { version } = applySchema(versionSchema, value);
  if (version > FORMAT_VERSION) {
    const message = `version ${version} exceeds the supported version ${FORMAT_VERSION}`;
    throw new BackupError("newerVersion", message);
  }
  return applySchema(manifestSchema, value);
}

/** Checks each record against the earlier ones, so all people must be parsed before connections. */
export function createRecordParser({ networks, relationshipTypes }: Manifest) {
  const networkIds = new Set<string>();
  const typeIds = new Set<string>();
  const typeNameKeys = new Set<string>();
  const pairKeys = new Set<string>();
  const networkIdsByPersonId = new Map<string, string>();

  for (const { id } of networks) addUniqueKey(networkIds, id, "Network id");
  for (const { id, name } of relationshipTypes) {
    addUniqueKey(typeIds, id, "Type id");
    addUniqueKey(typeNameKeys, getTypeNameKey(name), "Type name");
  }

  function parsePerson(value: unknown): Person {
    const person = applySchema(personSchema, value);
    checkReference(networkIds, person.networkId, "networkId");
    if (networkIdsByPersonId.has(person.id)) {
      throw new BackupError("invalidRecord", `Person id ${person.id} is not unique`);
    }
    networkIdsByPersonId.set(person.id, person.networkId);

    const photoPaths = new Set<string>();
    for (const path of person.photoUris) {
      checkPhotoPath(path);
      addUniqueKey(photoPaths, path, "Photo path");
    }
    return person;
  }

  function parseConnection(value: unknown): Connection {
    const connection = applySchema(connectionSchema, value);
    const { networkId, aId, bId, typeId } = connection;
    for (const personId of [aId, bId]) {
      if (networkIdsByPersonId.get(personId) !== networkId) {
        throw new BackupError("missingPerson", `Person ${personId} is not in network ${networkId}`);
      }
    }
    if (aId === bId) throw new BackupError("invalidRecord", `aId and bId are both ${aId}`);
    checkReference(typeIds, typeId, "typeId");
    addUniqueKey(pairKeys, getPairKey(connection), "Pair");
    return connection;
  }

  return { parsePerson, parseConnection };
}
