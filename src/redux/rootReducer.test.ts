import { buildConnection, buildDataset, buildPerson, NETWORK_ID } from "@test/factories";

import { addRecords, deletePeople } from "./actions";
import { rootReducer } from "./rootReducer";
import { setViewport } from "./slices/networksSlice";
import { movePeople } from "./slices/peopleSlice";

const DATASET = buildDataset({
  people: [buildPerson("Ana"), buildPerson("Ben"), buildPerson("Tom")],
  connections: [buildConnection("ana", "ben")],
});
const STATE = rootReducer(undefined, addRecords(DATASET));

test.each([NaN, Infinity])("movePeople ignores a coordinate of %d", (y) => {
  const state = rootReducer(STATE, movePeople([{ id: "ana", x: 5, y }]));

  expect(state).toBe(STATE);
});

test("movePeople does not recreate a deleted person", () => {
  const state = rootReducer(STATE, movePeople([{ id: "zoe", x: 5, y: 6 }]));

  expect(state).toEqual(STATE);
});

test.each(["x", "y", "zoom"])("setViewport ignores a viewport whose %s is NaN", (key) => {
  const viewport = { x: 5, y: 6, zoom: 2, [key]: NaN };

  const state = rootReducer(STATE, setViewport({ networkId: NETWORK_ID, viewport }));

  expect(state).toBe(STATE);
});

test("deleting an unconnected person keeps the identity of the connections", () => {
  const state = rootReducer(STATE, deletePeople(["tom"]));

  expect(state.connections).toBe(STATE.connections);
});
