import { DEFAULT_VIEWPORT } from "@/lib/model/defaults";

import { createSampleSeeder, type Scenario, type ScenariosByName } from "./scenario";
import { EXTREME_NETWORKS } from "../samples/extremeNetworks";
import { generateDataset } from "../samples/generateDataset";
import { applyLayout, fitViewport } from "../samples/generatedRecords";

function createLaidOutNetworkSeeder(personCount: number): Scenario["createRecords"] {
  return async () => {
    const dataset = generateDataset({ personCount, connectionCount: 3 * personCount, seed: 1 });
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
};
