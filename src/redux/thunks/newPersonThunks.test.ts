import { findFreePositions } from "@/lib/graph/placement";
import { buildDataset, buildPerson, NETWORK_ID } from "@test/factories";
import { createTestStore } from "@test/testStore";

import { createVisiblePerson } from "./newPersonThunks";
import { selectHighlight, selectPendingFitPersonIds, setHighlight } from "../slices/graphViewSlice";

const DRAFT = { name: "Ana", photoUris: [], mainPhotoIndex: 0 };

test("createVisiblePerson leaves the view unchanged when the centre is free", async () => {
  const { dispatch, getState } = await createTestStore();

  dispatch(createVisiblePerson(NETWORK_ID, DRAFT));

  expect(selectPendingFitPersonIds(getState())).toBeUndefined();
});

test("createVisiblePerson brings the person into view when the centre is crowded", async () => {
  const people = findFreePositions([], { x: 0, y: 0 }, 50).map((position, index) =>
    buildPerson(`Person ${index}`, position),
  );
  const { dispatch, getState, getDataset } = await createTestStore(buildDataset({ people }));

  dispatch(createVisiblePerson(NETWORK_ID, DRAFT));

  expect(selectPendingFitPersonIds(getState())).toContain(getDataset().people.at(-1).id);
});

test("createVisiblePerson clears a highlight, which would dim the person", async () => {
  const { dispatch, getState } = await createTestStore(
    buildDataset({ people: [buildPerson("Ben")] }),
  );
  dispatch(setHighlight({ kind: "focus", personId: "ben", stepCount: 1 }));

  dispatch(createVisiblePerson(NETWORK_ID, DRAFT));

  expect(selectHighlight(getState())).toBeUndefined();
});
