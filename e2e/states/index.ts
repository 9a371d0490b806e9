import { backupStates } from "./backupStates";
import { bulkConnectionStates } from "./bulkConnectionStates";
import { exploreStates } from "./exploreStates";
import { exportStates } from "./exportStates";
import { fileImportStates } from "./fileImportStates";
import { graphStates } from "./graphStates";
import { groupStates } from "./groupStates";
import { importStates } from "./importStates";
import { networkStates } from "./networkStates";
import { peopleStates } from "./peopleStates";
import { personStates } from "./personStates";
import { pictureStates } from "./pictureStates";
import { settingsStates } from "./settingsStates";
import { storageStates } from "./storageStates";
import { treeStates } from "./treeStates";
import { openScenario, switchColorScheme, waitForTransitions } from "../support/actions";

/** Every screen in every state, as `{ name, scenario?, enterState?, isResetByTheme? }`. */
export const SCREEN_STATES = [
  ...networkStates,
  ...graphStates,
  ...personStates,
  ...peopleStates,
  ...bulkConnectionStates,
  ...exploreStates,
  ...groupStates,
  ...treeStates,
  ...importStates,
  ...fileImportStates,
  ...exportStates,
  ...pictureStates,
  ...backupStates,
  ...settingsStates,
  ...storageStates,
];

export async function showState(page, { scenario, enterState }) {
  await openScenario(page, scenario);
  await enterState?.(page);
  await waitForTransitions(page);
}

/** Switches a shown state to the light theme, and enters it again if the switch ends it. */
export async function switchToLightTheme(page, state) {
  await switchColorScheme(page, "light");
  if (state.isResetByTheme) await showState(page, state);
}
