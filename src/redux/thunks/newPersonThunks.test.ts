import { findFreePositions } from "@/lib/graph/placement";
import { buildDataset, buildPerson, NETWORK_ID } from "@test/factories";
import { createTestStore } from "@test/testStore";

import { createVisiblePerson } from "./newPersonThunks";
import { selectPendingFitPersonIds } from "../slices/graphViewSlice";

const DRAFT = { name: "Ana", photoUris: [], mainPhotoIndex: 0 };

function buildCluster(personCount) {
  return findFreePositions([], { x: 0, y: 0 }, personCount).map((position, index) =>
    buildPerson(`Person ${index}`, position),
  );
}

test("createVisiblePerson leaves the view unchanged when the centre is free", async () => {
  const { dispatch, getState } = await createTestStore();

  dispatch(createVisiblePerson(NETWORK_ID, DRAFT));

  expect(selectPendingFitPersonIds(getState())).toBeUndefined();
});

test("createVisiblePerson brings the person into view when the centre is occupied", async () => {
  const people = buildCluster(50);
  const { dispatch, getState, getDataset } = await createTestStore(buildDataset({ people }));

  dispatch(createVisiblePerson(NETWORK_ID, DRAFT));

  expect(selectPendingFitPersonIds(getState())).toContain(getDataset().people.at(-1).id);
});

test("createVisiblePerson keeps all of a small network in view", async () => {
  const people = buildCluster(7);
  const { dispatch, getState } = await createTestStore(buildDataset({ people }));

  dispatch(createVisiblePerson(NETWORK_ID, DRAFT));

  expect(selectPendingFitPersonIds(getState())).toHaveLength(8);
});
