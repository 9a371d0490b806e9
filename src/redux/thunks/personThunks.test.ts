import { findFreePositions } from "@/lib/graph/placement";
import { buildDataset, buildNetwork, buildPerson, NETWORK_ID } from "@test/factories";
import { createTestStore } from "@test/testStore";

import { createPerson, editPerson } from "./personThunks";
import { selectCameraRequest } from "../slices/graphViewSlice";

const DRAFT = { name: "Ana", photoUris: [], mainPhotoIndex: 0, groupIds: [] };

test("createPerson places a person within the jitter of the viewport centre", async () => {
  const network = buildNetwork("Work", { viewport: { x: 900, y: -400, zoom: 2 } });
  const { dispatch } = await createTestStore(buildDataset({ networks: [network] }));

  const person = dispatch(createPerson(NETWORK_ID, DRAFT));

  expect(Math.hypot(person.x - 900, person.y + 400)).toBeLessThan(30);
});

test("editPerson advances updatedAt", async () => {
  const ana = buildPerson("Ana");
  const { dispatch, getDataset } = await createTestStore(buildDataset({ people: [ana] }));

  dispatch(editPerson(NETWORK_ID, ana.id, DRAFT));

  const [{ updatedAt }] = getDataset().people;
  expect(Date.parse(updatedAt)).toBeGreaterThan(Date.parse(ana.updatedAt));
});

async function addToCluster(personCount) {
  const people = findFreePositions([], { x: 0, y: 0 }, personCount).map((position, index) =>
    buildPerson(`Person ${index}`, position),
  );
  const { dispatch, getState } = await createTestStore(buildDataset({ people }));
  const person = dispatch(createPerson(NETWORK_ID, DRAFT));
  return { person, request: selectCameraRequest(getState(), NETWORK_ID) };
}

test("createPerson leaves the view unchanged when the centre is free", async () => {
  const { request } = await addToCluster(0);

  expect(request).toBeUndefined();
});

test("createPerson brings the person into view when the centre is occupied", async () => {
  const { person, request } = await addToCluster(50);

  expect(request).toEqual({ kind: "fit", positions: [person] });
});

test("createPerson keeps all of a small network in view", async () => {
  const { request } = await addToCluster(7);

  expect(request.positions).toHaveLength(8);
});
