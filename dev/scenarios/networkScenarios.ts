import { DEFAULT_VIEWPORT } from "@/lib/model/defaults";

import { createSampleSeeder, type Scenario, type ScenariosByName } from "./scenario";
import { EXTREME_NETWORKS } from "../samples/extremeNetworks";
import { generateAddressBook } from "../samples/generateAddressBook";
import { generateDataset } from "../samples/generateDataset";
import { applyLayout, fitViewport } from "../samples/generatedRecords";
import { generateLongNameNetwork } from "../samples/longNames";

function createLaidOutNetworkSeeder(
  personCount: number,
  groupCount?: number,
): Scenario["createRecords"] {
  return async () => {
    const dataset = generateDataset({
      personCount,
      connectionCount: 3 * personCount,
      seed: 1,
      groupCount,
    });
    return fitViewport(await applyLayout(dataset));
  };
}

export const NETWORK_SCENARIOS: ScenariosByName = {
  samples: {},
  empty: { createRecords: createSampleSeeder([]) },
  "blank-network": {
    createRecords: createSampleSeeder([
      {
        id: "work",
        name: "Work",
        icon: "💼",
        viewport: DEFAULT_VIEWPORT,
        people: [],
        connections: [],
      },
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
  "groups-5000": { createRecords: createLaidOutNetworkSeeder(5000, 100) },
  "address-book": {
    createRecords: async () => fitViewport(await applyLayout(generateAddressBook())),
  },
  "long-names": {
    createRecords: async () => fitViewport(await applyLayout(generateLongNameNetwork())),
  },
};
