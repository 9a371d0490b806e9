import { backupStates } from "./backupStates";
import { exploreStates } from "./exploreStates";
import { graphStates } from "./graphStates";
import { importStates } from "./importStates";
import { networkStates } from "./networkStates";
import { personStates } from "./personStates";
import { settingsStates } from "./settingsStates";
import { openScenario, waitForTransitions } from "../support/actions";

/** Every screen in every state, as `{ name, scenario?, enterState? }`. */
export const SCREEN_STATES = [
  ...networkStates,
  ...graphStates,
  ...personStates,
  ...exploreStates,
  ...importStates,
  ...backupStates,
  ...settingsStates,
];

export async function showState(page, { scenario, enterState }) {
  await openScenario(page, scenario);
  await enterState?.(page);
  await waitForTransitions(page);
}
