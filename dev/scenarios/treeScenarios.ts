import { createSampleSeeder, type ScenariosByName } from "./scenario";
import { EXTENDED_FAMILY_NETWORK } from "../samples/extendedFamilyNetwork";

export const TREE_SCENARIOS: ScenariosByName = {
  "family-25": { createRecords: createSampleSeeder([EXTENDED_FAMILY_NETWORK]) },
};
