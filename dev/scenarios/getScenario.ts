import { CONTACT_SCENARIOS } from "./contactScenarios";
import { FILE_SCENARIOS } from "./fileScenarios";
import { NETWORK_SCENARIOS } from "./networkScenarios";
import { PHOTO_SCENARIOS } from "./photoScenarios";
import { createSampleSeeder, type Scenario } from "./scenario";
import { STORAGE_SCENARIOS } from "./storageScenarios";
import { TREE_SCENARIOS } from "./treeScenarios";
import { FAMILY_NETWORK } from "../samples/familyNetwork";
import { FRIENDS_NETWORK } from "../samples/friendsNetwork";
import { WORK_NETWORK } from "../samples/workNetwork";

const SCENARIOS = {
  ...NETWORK_SCENARIOS,
  ...STORAGE_SCENARIOS,
  ...PHOTO_SCENARIOS,
  ...CONTACT_SCENARIOS,
  ...FILE_SCENARIOS,
  ...TREE_SCENARIOS,
};

export function getScenario(name = "samples"): Scenario {
  if (!Object.hasOwn(SCENARIOS, name)) {
    throw new Error(`Scenario "${name}" is not one of: ${Object.keys(SCENARIOS).join(", ")}`);
  }
  const createRecords = createSampleSeeder([WORK_NETWORK, FAMILY_NETWORK, FRIENDS_NETWORK]);
  return { name, createRecords, ...SCENARIOS[name] };
}
