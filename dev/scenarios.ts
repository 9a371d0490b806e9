import { DEFAULT_VIEWPORT } from "@/lib/model/defaults";
import type { Records } from "@/types/entities";
import { NewerSchemaError } from "@/types/repository";
import type { AppServices, PhotoPickResult, PhotoStore } from "@/types/services";

import { createFakeContactSource } from "./contacts/fakeContactSource";
import { generateContacts } from "./contacts/sampleContacts";
import { EXTREME_NETWORKS } from "./samples/extremeNetworks";
import { FAMILY_NETWORK } from "./samples/familyNetwork";
import { FRIENDS_NETWORK } from "./samples/friendsNetwork";
import { generateDataset } from "./samples/generateDataset";
import { applyLayout, fitViewport } from "./samples/generatedRecords";
import { createSampleRecords, type SampleNetwork } from "./samples/sampleRecords";
import { WORK_NETWORK } from "./samples/workNetwork";

export interface Scenario {
  /** Also names the scenario's database and photo storage. */
  name: string;
  /** Creates the records that the first launch stores. */
  createRecords(photoStore: PhotoStore): Promise<Records>;
  /** Returns the services that behave differently in this scenario. */
  overrideServices?(services: AppServices): Partial<AppServices>;
}

function createSampleSeeder(samples: SampleNetwork[]): Scenario["createRecords"] {
  return (photoStore) => createSampleRecords(samples, photoStore);
}

function createLaidOutNetworkSeeder(personCount: number): Scenario["createRecords"] {
  return async () => {
    const dataset = generateDataset({ personCount, connectionCount: 3 * personCount, seed: 1 });
    return fitViewport(await applyLayout(dataset));
  };
}

function createFailingOperation(error: Error): () => Promise<never> {
  return () => Promise.reject(error);
}

function addDelay<Arguments extends unknown[], Result>(
  operation: (...args: Arguments) => Promise<Result>,
  delayMs: number,
): typeof operation {
  return async (...args) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return operation(...args);
  };
}

const rejectRead = createFailingOperation(new Error("EIO: input/output error"));
const rejectWrite = createFailingOperation(new Error("ENOSPC: no space left on device"));
const denyPhotoAccess = async (): Promise<PhotoPickResult> => ({ status: "denied" });

/** A scenario without `createRecords` starts with the sample networks. */
const SCENARIOS: Record<string, Partial<Scenario>> = {
  samples: {},
  empty: { createRecords: createSampleSeeder([]) },
  "blank-network": {
    createRecords: createSampleSeeder([
      { ...WORK_NETWORK, viewport: DEFAULT_VIEWPORT, people: [], connections: [] },
    ]),
  },
  extremes: { createRecords: createSampleSeeder(EXTREME_NETWORKS) },
  // Left on a grid, so that Auto Layout has an effect.
  "people-10": {
    createRecords: async () =>
      fitViewport(generateDataset({ personCount: 10, connectionCount: 12, seed: 1 })),
  },
  "people-500": { createRecords: createLaidOutNetworkSeeder(500) },
  "people-5000": { createRecords: createLaidOutNetworkSeeder(5000) },

  "load-fails": {
    overrideServices: ({ repository }) => ({
      repository: { ...repository, loadDataset: rejectRead },
    }),
  },
  "newer-database": {
    overrideServices: ({ repository }) => ({
      repository: {
        ...repository,
        loadDataset: createFailingOperation(new NewerSchemaError(2, 1)),
      },
    }),
  },
  "save-fails": {
    overrideServices: ({ repository }) => ({
      repository: { ...repository, saveChanges: rejectWrite },
    }),
  },

  "photos-denied": {
    overrideServices: () => ({
      photoPicker: { pickFromLibrary: denyPhotoAccess, takePhoto: denyPhotoAccess },
    }),
  },
  "photos-unreadable": {
    overrideServices: ({ photoStore }) => ({
      photoStore: { ...photoStore, importImage: rejectRead, importImageBytes: rejectRead },
    }),
  },

  "contacts-undetermined": {
    overrideServices: () => ({ contacts: createFakeContactSource("undetermined") }),
  },
  "contacts-denied": { overrideServices: () => ({ contacts: createFakeContactSource("denied") }) },
  "contacts-limited": {
    overrideServices: () => ({ contacts: createFakeContactSource("limited") }),
  },
  "contacts-none": {
    overrideServices: () => ({ contacts: createFakeContactSource("granted", []) }),
  },
  "contacts-fail": {
    overrideServices: ({ contacts }) => ({ contacts: { ...contacts, listContacts: rejectRead } }),
  },
  "contacts-slow": {
    overrideServices: ({ contacts }) => ({
      contacts: { ...contacts, listContacts: () => new Promise(() => {}) },
    }),
  },
  "contacts-5000": {
    overrideServices() {
      const contacts = createFakeContactSource("granted", generateContacts(5000));
      return { contacts: { ...contacts, getImageUri: addDelay(contacts.getImageUri, 20) } };
    },
  },

  "disk-full": {
    overrideServices: ({ files, photoStore }) => ({
      files: { ...files, shareFile: rejectWrite },
      photoStore: {
        ...photoStore,
        importImage: rejectWrite,
        importImageBytes: rejectWrite,
        writePhoto: rejectWrite,
      },
    }),
  },
  "files-slow": {
    overrideServices: ({ files, photoStore }) => ({
      photoStore: { ...photoStore, readPhoto: addDelay(photoStore.readPhoto, 500) },
      files: {
        ...files,
        async pickFile() {
          const file = await files.pickFile();
          return file && { ...file, readBytes: addDelay(file.readBytes, 3000) };
        },
      },
    }),
  },
};

export function getScenario(name = "samples"): Scenario {
  if (!Object.hasOwn(SCENARIOS, name)) {
    throw new Error(`Scenario "${name}" is not one of: ${Object.keys(SCENARIOS).join(", ")}`);
  }
  const createRecords = createSampleSeeder([WORK_NETWORK, FAMILY_NETWORK, FRIENDS_NETWORK]);
  return { name, createRecords, ...SCENARIOS[name] };
}
