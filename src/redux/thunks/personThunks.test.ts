import { computeRequestedViewport } from "@/lib/graph/cameraRequests";
import { findFreePositions } from "@/lib/graph/placement";
import { DEFAULT_VIEWPORT } from "@/lib/model/defaults";
import { buildDataset, buildNetwork, buildPerson, NETWORK_ID } from "@test/factories";
import { createTestStore } from "@test/testStore";

import { createPerson, editPerson } from "./personThunks";
import { selectCameraRequest } from "../slices/graphViewSlice";

const DRAFT = { name: "Ana", photoUris: [], mainPhotoIndex: 0, groupIds: [] };
const FRAME = { size: { width: 320, height: 400 }, topInset: 0, bottomInset: 80 };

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
  const request = selectCameraRequest(getState(), NETWORK_ID);
  const context = { viewport: DEFAULT_VIEWPORT, frame: FRAME, allPositions: people };
  return { person, request, viewport: computeRequestedViewport(request, context) };
}

test("createPerson leaves the view unchanged when the centre is free", async () => {
  const { viewport } = await addToCluster(0);

  expect(viewport).toBe(DEFAULT_VIEWPORT);
});

test("createPerson brings the person into view when the centre is occupied", async () => {
  const { person, viewport } = await addToCluster(50);

  expect(viewport).toEqual({
    x: person.x,
    y: expect.closeTo(person.y + FRAME.bottomInset / 2),
    zoom: 1,
  });
});

test("createPerson keeps all of a small network in view", async () => {
  const { request } = await addToCluster(7);

  expect(request.positions).toHaveLength(8);
});
