import { buildDataset, buildGroup, buildPerson, NETWORK_ID } from "@test/factories";
import { createTestStore } from "@test/testStore";

import { showHighlight } from "./graphViewThunks";
import { selectCameraRequest } from "../slices/graphViewSlice";

const DATASET = buildDataset({
  groups: [buildGroup("Acme"), buildGroup("Choir")],
  people: [
    buildPerson("Ana", { groupIds: ["acme", "choir"] }),
    buildPerson("Ben", { groupIds: ["acme", "choir"] }),
    buildPerson("Cleo", { groupIds: ["choir", "acme"] }),
  ],
});

async function listFittedIds(groupId) {
  const { dispatch, getState } = await createTestStore(DATASET);
  dispatch(showHighlight(NETWORK_ID, { kind: "group", groupId }));
  return selectCameraRequest(getState(), NETWORK_ID).positions.map(({ id }) => id);
}

test("a highlighted group is fitted to the members who are drawn in it", async () => {
  expect(await listFittedIds("acme")).toEqual(["ana", "ben"]);
});

test("a group whose members are mostly drawn elsewhere is fitted to all of them", async () => {
  expect(await listFittedIds("choir")).toEqual(["ana", "ben", "cleo"]);
});
