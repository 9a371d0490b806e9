import { appendConnections } from "@/lib/edits/connectionEdits";
import { appendPeople } from "@/lib/edits/personEdits";
import {
  buildConnection,
  buildCustomType,
  buildDataset,
  buildNetwork,
  buildPerson,
  NETWORK_ID,
} from "@test/factories";
import { createTestStore } from "@test/testStore";

import { deleteCustomType, deleteNetwork, deletePeople } from "../actions";
import { editNetwork } from "./editThunks";
import { redoStep, undoStep } from "./historyThunks";
import { applyLayout, computeNetworkLayout } from "./layoutThunks";
import { editPerson, movePerson } from "./personThunks";
import { createRelationshipType } from "./relationshipTypeThunks";
import { selectCameraRequest } from "../slices/graphViewSlice";
import { openNetwork } from "../slices/historySlice";
import { setViewport } from "../slices/networksSlice";

const ANA = buildPerson("Ana", { photoUris: ["photos/ana.jpg"] });
const BAND = buildCustomType("Band");
const DATASET = buildDataset({
  networks: [buildNetwork("Work"), buildNetwork("Home", { order: 1 })],
  people: [ANA, buildPerson("Ben"), buildPerson("Mum", { networkId: "home" })],
});
const REMOVE_PHOTO = editPerson(NETWORK_ID, "ana", { ...ANA, photoUris: [] });
const ADD_BAND_CONNECTION = editNetwork({
  networkId: NETWORK_ID,
  description: "import",
  updateContent: (content) =>
    appendConnections(content, [buildConnection("ana", "ben", { typeId: "band" })]),
  createdTypes: [BAND],
});

function moveBen(x) {
  return movePerson(NETWORK_ID, { id: "ben", x, y: 0 });
}

function addWithoutStep(networkId, connections = []) {
  const dad = buildPerson("Dad", { networkId });
  return editNetwork({
    networkId,
    description: undefined,
    updateContent: (content) => appendConnections(appendPeople(content, [dad]), connections),
  });
}

async function runActions(...actions) {
  const store = await createTestStore(DATASET);
  for (const action of actions) store.dispatch(action);
  await store.flushWrites();
  return store;
}

test("Undo names the step", async () => {
  const { dispatch } = await runActions(moveBen(5));

  expect(dispatch(undoStep())).toBe("move Ben");
});

test("50 steps can be undone, and an older one cannot", async () => {
  const moves = Array.from({ length: 51 }, (_, index) => moveBen(index + 1));

  const { getDataset } = await runActions(...moves, ...moves.map(() => undoStep()));

  expect(getDataset().people[1].x).toBe(1);
});

test("a new edit discards the steps to redo", async () => {
  const { dispatch } = await runActions(moveBen(5), undoStep(), moveBen(7));

  expect(dispatch(redoStep())).toBeUndefined();
});

test("a drag that ends where it started is no step", async () => {
  const { dispatch } = await runActions(moveBen(0));

  expect(dispatch(undoStep())).toBeUndefined();
});

test("Undo asks the camera for the person whom it moves back", async () => {
  const { getState } = await runActions(moveBen(5000), undoStep());

  expect(selectCameraRequest(getState(), NETWORK_ID)).toEqual({
    kind: "reveal",
    positions: [buildPerson("Ben")],
  });
});

test.each([
  ["deleting a person", deletePeople({ networkId: NETWORK_ID, personIds: ["ana"] })],
  ["deleting a network", deleteNetwork("home")],
  ["deleting a type", deleteCustomType("band")],
  ["opening another network", openNetwork("home")],
  ["an edit without a step", addWithoutStep(NETWORK_ID)],
])("%s clears the history", async (_description, action) => {
  const { dispatch } = await runActions(moveBen(5), action);

  expect(dispatch(undoStep())).toBeUndefined();
});

test.each([
  ["opening the same network again", openNetwork(NETWORK_ID)],
  ["a copy to another network", addWithoutStep("home")],
])("%s keeps the history", async (_description, action) => {
  const { dispatch } = await runActions(moveBen(5), action);

  expect(dispatch(undoStep())).toBe("move Ben");
});

describe("a removed photo", () => {
  test("stays while Undo can restore it", async () => {
    const { services } = await runActions(REMOVE_PHOTO);

    expect(await services.photoStore.listPhotos()).toEqual(ANA.photoUris);
  });

  test("is deleted when the history ends", async () => {
    const { dispatch, services, flushWrites } = await runActions(REMOVE_PHOTO);

    dispatch(openNetwork("home"));
    await flushWrites();

    expect(await services.photoStore.listPhotos()).toEqual([]);
  });

  test("stays after Undo when the history ends", async () => {
    const { services } = await runActions(REMOVE_PHOTO, undoStep(), openNetwork("home"));

    expect(await services.photoStore.listPhotos()).toEqual(ANA.photoUris);
  });
});

describe("a type that a step created", () => {
  test("is removed by Undo", async () => {
    const { getDataset } = await runActions(ADD_BAND_CONNECTION, undoStep());

    expect(getDataset().relationshipTypes).not.toContainEqual(BAND);
  });

  test("returns with Redo", async () => {
    const { getDataset } = await runActions(ADD_BAND_CONNECTION, undoStep(), redoStep());

    expect(getDataset().relationshipTypes).toContainEqual(BAND);
  });

  test("stays when another network has used it since", async () => {
    const copy = addWithoutStep("home", [
      buildConnection("mum", "dad", { networkId: "home", typeId: "band" }),
    ]);

    const { getDataset } = await runActions(ADD_BAND_CONNECTION, copy, undoStep());

    expect(getDataset().relationshipTypes).toContainEqual(BAND);
  });

  test("is not redone beside a new type of the same name", async () => {
    const createBand = createRelationshipType({ name: "Band", colorHex: "#000000" });

    const { getDataset } = await runActions(
      ADD_BAND_CONNECTION,
      undoStep(),
      createBand,
      redoStep(),
    );

    expect(getDataset().relationshipTypes.filter(({ name }) => name === "Band")).toHaveLength(1);
  });
});

describe("Auto Layout", () => {
  test("has its view restored by Undo", async () => {
    const { getDataset } = await runActions(
      applyLayout(NETWORK_ID, [{ id: "ben", x: 900, y: 0 }]),
      setViewport({ networkId: NETWORK_ID, viewport: { x: 450, y: 0, zoom: 0.3 } }),
      undoStep(),
    );

    expect(getDataset().networks[0].viewport).toEqual(DATASET.networks[0].viewport);
  });

  test("drops a result that an edit has outdated", async () => {
    const { dispatch } = await runActions();
    const pendingPositions = dispatch(computeNetworkLayout(NETWORK_ID, {}));

    dispatch(moveBen(5));

    expect(await pendingPositions).toBeUndefined();
  });
});
