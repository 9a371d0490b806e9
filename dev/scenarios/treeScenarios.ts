import { createSampleSeeder, type Scenario, type ScenariosByName } from "./scenario";
import { EXTENDED_FAMILY_NETWORK } from "../samples/extendedFamilyNetwork";
import { generateDataset } from "../samples/generateDataset";
import { fitViewport } from "../samples/generatedRecords";
import { addGeneratedRoles } from "../samples/randomRoles";

function createRoleSeeder(personCount: number): Scenario["createRecords"] {
  return async () =>
    fitViewport(
      addGeneratedRoles(generateDataset({ personCount, connectionCount: 0, seed: 1 }), 7),
    );
}

export const TREE_SCENARIOS: ScenariosByName = {
  "family-25": { createRecords: createSampleSeeder([EXTENDED_FAMILY_NETWORK]) },
  "roles-30": { createRecords: createRoleSeeder(30) },
  "roles-500": { createRecords: createRoleSeeder(500) },
};
