import { BUILT_IN_TYPES } from "@/lib/model/defaults";
import type {
  Connection,
  Network,
  Person,
  PersonDetails,
  Records,
  RelationshipType,
  Strength,
} from "@/types/entities";
import type { Point } from "@/types/geometry";
import type { PhotoStore } from "@/types/photos";

import { SAMPLE_TIMESTAMP } from "./generateDataset";
import { storePortrait } from "./portraitAssets";

interface SamplePerson extends PersonDetails, Point {
  /** Unique among all networks of a scenario. */
  id: string;
  /** File names in portraits/, without the extension. */
  portraits?: string[];
}

export interface SampleNetwork extends Pick<Network, "id" | "name" | "icon" | "viewport"> {
  people: SamplePerson[];
  connections: [aId: string, bId: string, typeId: string, strength: Strength, label?: string][];
  customTypes?: Pick<RelationshipType, "id" | "name" | "colorHex">[];
}

function createNetwork({ id, name, icon, viewport }: SampleNetwork, order: number): Network {
  return { id, name, icon, viewport, order, showLabels: true, createdAt: SAMPLE_TIMESTAMP };
}

function createPeople(sample: SampleNetwork, photoStore: PhotoStore): Promise<Person>[] {
  return sample.people.map(async ({ portraits = [], ...person }) => ({
    ...person,
    networkId: sample.id,
    photoUris: await Promise.all(portraits.map((name) => storePortrait(name, photoStore))),
    mainPhotoIndex: 0,
    groupIds: [],
    createdAt: SAMPLE_TIMESTAMP,
    updatedAt: SAMPLE_TIMESTAMP,
  }));
}

function createConnections(sample: SampleNetwork): Connection[] {
  return sample.connections.map(([aId, bId, typeId, strength, label]) => ({
    id: `${aId}-${bId}`,
    networkId: sample.id,
    aId,
    bId,
    typeId,
    strength,
    label,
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
    groups: [],
    relationshipTypes: samples
      .flatMap((sample) => sample.customTypes ?? [])
      .map((type, index) => ({ ...type, builtIn: false, order: BUILT_IN_TYPES.length + index })),
  };
}
