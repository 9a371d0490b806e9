import { BUILT_IN_TYPES } from "@/lib/model/defaults";
import { createConnectionRole, RELATIVE_ROLES } from "@/lib/model/roles";
import type {
  Connection,
  ConnectionDraft,
  Group,
  Network,
  Person,
  PersonDetails,
  Records,
  RelationshipType,
  Role,
  Strength,
} from "@/types/entities";
import type { Point } from "@/types/geometry";
import type { PhotoStore } from "@/types/photos";

import { SAMPLE_TIMESTAMP } from "./generateDataset";
import { storePortrait } from "./portraitAssets";

interface SamplePerson extends PersonDetails, Point, Partial<Pick<Person, "groupIds" | "isMe">> {
  /** Unique among all networks of a scenario. */
  id: string;
  /** File names in portraits/, without the extension. */
  portraits?: string[];
}

export interface SampleNetwork extends Pick<Network, "id" | "name" | "icon" | "viewport"> {
  people: SamplePerson[];
  connections: [aId: string, bId: string, typeId: string, strength: Strength, label?: string][];
  /** Strong connections of the type that matches `role`. `aId` is the parent or the manager. */
  roles?: [aId: string, role: Role, bId: string, label?: string][];
  groups?: Omit<Group, "networkId">[];
  customTypes?: Pick<RelationshipType, "id" | "name" | "colorHex">[];
}

function createNetwork({ id, name, icon, viewport }: SampleNetwork, order: number): Network {
  return { id, name, icon, viewport, order, showLabels: true, createdAt: SAMPLE_TIMESTAMP };
}

function createPeople(sample: SampleNetwork, photoStore: PhotoStore): Promise<Person>[] {
  return sample.people.map(async ({ portraits = [], groupIds = [], ...person }) => ({
    ...person,
    networkId: sample.id,
    photoUris: await Promise.all(portraits.map((name) => storePortrait(name, photoStore))),
    mainPhotoIndex: 0,
    groupIds,
    createdAt: SAMPLE_TIMESTAMP,
    updatedAt: SAMPLE_TIMESTAMP,
  }));
}

function createConnections({ id, connections, roles = [] }: SampleNetwork): Connection[] {
  const drafts: ConnectionDraft[] = [
    ...roles.map(([aId, role, bId, label]) => ({
      aId,
      bId,
      typeId: RELATIVE_ROLES[role].typeId,
      strength: "strong" as const,
      label,
      ...createConnectionRole(role, aId, bId),
    })),
    ...connections.map(([aId, bId, typeId, strength, label]) => ({
      aId,
      bId,
      typeId,
      strength,
      label,
    })),
  ];
  return drafts.map((draft) => ({
    ...draft,
    id: `${draft.aId}-${draft.bId}`,
    networkId: id,
    createdAt: SAMPLE_TIMESTAMP,
  }));
}

/** Converts `samples` to database records, and copies their portraits into `photoStore`. */
export async function createSampleRecords(
  samples: SampleNetwork[],
  photoStore: PhotoStore,
): Promise<Records> {
  return {
    networks: samples.map(createNetwork),
    people: await Promise.all(samples.flatMap((sample) => createPeople(sample, photoStore))),
    connections: samples.flatMap(createConnections),
    groups: samples.flatMap(({ id, groups = [] }) =>
      groups.map((group) => ({ ...group, networkId: id })),
    ),
    relationshipTypes: samples
      .flatMap((sample) => sample.customTypes ?? [])
      .map((type, index) => ({ ...type, builtIn: false, order: BUILT_IN_TYPES.length + index })),
  };
}
