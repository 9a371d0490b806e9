import { openScenario, waitForTransitions } from "../support/actions";
import { networkStates } from "./networkStates";
import { settingsStates } from "./settingsStates";

/** Every screen in every state, as `{ name, scenario?, enterState? }`. */
export const SCREEN_STATES = [...networkStates, ...settingsStates];

export async function showState(page, { scenario, enterState }) {
  await openScenario(page, scenario);
  await enterState?.(page);
  await waitForTransitions(page);
}
