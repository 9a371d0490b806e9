import {
  buildConnection,
  buildDataset,
  buildNetwork,
  buildPerson,
  NETWORK_ID,
} from "@test/factories";

import { addRecords, deletePeople } from "./actions";
import { rootReducer } from "./rootReducer";
import { setViewport } from "./slices/networksSlice";
import { updateSettings } from "./slices/settingsSlice";

const DATASET = buildDataset({
  networks: [buildNetwork("Work"), buildNetwork("Home")],
  people: [buildPerson("Ana"), buildPerson("Ben"), buildPerson("Tom")],
  connections: [buildConnection("ana", "ben")],
});
const STATE = rootReducer(undefined, addRecords(DATASET));

test.each(["x", "y", "zoom"])("setViewport ignores a viewport whose %s is NaN", (key) => {
  const viewport = { x: 5, y: 6, zoom: 2, [key]: NaN };

  const state = rootReducer(STATE, setViewport({ networkId: NETWORK_ID, viewport }));

  expect(state).toBe(STATE);
});

test("deleting a person leaves the other networks untouched", () => {
  const state = rootReducer(STATE, deletePeople({ networkId: NETWORK_ID, personIds: ["tom"] }));

  expect(state.contents.home).toBe(STATE.contents.home);
});

test("a change to a network outdates the backup", () => {
  const backedUpState = rootReducer(STATE, updateSettings({ isBackupCurrent: true }));

  const state = rootReducer(
    backedUpState,
    deletePeople({ networkId: NETWORK_ID, personIds: ["tom"] }),
  );

  expect(state.settings.isBackupCurrent).toBe(false);
});

test("a change of the view keeps the backup current", () => {
  const backedUpState = rootReducer(STATE, updateSettings({ isBackupCurrent: true }));

  const state = rootReducer(
    backedUpState,
    setViewport({ networkId: NETWORK_ID, viewport: { x: 5, y: 6, zoom: 2 } }),
  );

  expect(state.settings.isBackupCurrent).toBe(true);
});
