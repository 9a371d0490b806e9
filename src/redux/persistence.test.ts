import { setImmediate } from "node:timers/promises";

import { buildDataset, buildNetwork, buildPerson } from "@test/factories";
import { createTestStore } from "@test/testStore";

import { addRecords, deleteNetwork, deletePeople } from "./actions";
import { toggleStrongOnly } from "./slices/graphViewSlice";
import { selectHasSaveFailed } from "./slices/sessionSlice";
import { createPerson, movePerson } from "./thunks/personThunks";

const ANA = buildPerson("Ana", { photoUris: ["photos/ana.jpg"] });
const DATASET = buildDataset({ people: [ANA, buildPerson("Ben")] });
const MOVE_ANA = movePerson("work", { id: "ana", x: 5, y: 6 });
const DELETE_ANA = deletePeople({ networkId: "work", personIds: ["ana"] });

async function createFailingStore() {
  const store = await createTestStore(DATASET);
  const { saveChanges } = store.services.repository;
  const workingImplementation = saveChanges.getMockImplementation();
  saveChanges.mockRejectedValue(new Error("database or disk is full"));
  return { ...store, enableWrites: () => saveChanges.mockImplementation(workingImplementation) };
}

test("one edit writes one row", async () => {
  const { dispatch, services, flushWrites } = await createTestStore(DATASET);

  dispatch(MOVE_ANA);
  await flushWrites();

  const unchanged = { upserted: [], deleted: [] };
  const expectedChanges = {
    networks: unchanged,
    people: { upserted: [{ ...ANA, x: 5, y: 6 }], deleted: [] },
    connections: unchanged,
    groups: unchanged,
    relationshipTypes: unchanged,
  };
  expect(services.repository.saveChanges.mock.calls).toEqual([[expectedChanges]]);
});

test("a change of view state writes nothing", async () => {
  const { dispatch, services, flushWrites } = await createTestStore(DATASET);

  dispatch(toggleStrongOnly("work"));
  await flushWrites();

  expect(services.repository.saveChanges).not.toHaveBeenCalled();
});

test("a failed write sets hasSaveFailed", async () => {
  const { dispatch, getState, flushWrites } = await createFailingStore();

  dispatch(MOVE_ANA);
  await flushWrites();

  expect(selectHasSaveFailed(getState())).toBe(true);
});

test("the write after a failure includes the failed edit", async () => {
  const { dispatch, services, flushWrites, enableWrites } = await createFailingStore();
  dispatch(MOVE_ANA);
  await flushWrites();

  enableWrites();
  await flushWrites();

  expect((await services.repository.loadDataset()).people[0]).toMatchObject({ x: 5, y: 6 });
});

test.each([
  ["a person", DELETE_ANA],
  ["a network", deleteNetwork("work")],
])("deleting %s deletes the photo files", async (_description, action) => {
  const { dispatch, services, flushWrites } = await createTestStore(DATASET);

  dispatch(action);
  await flushWrites();

  expect(await services.photoStore.listPhotos()).toEqual([]);
});

test("a failed write keeps a photo that the database references", async () => {
  const { dispatch, services, flushWrites } = await createFailingStore();

  dispatch(DELETE_ANA);
  await flushWrites();

  expect(await services.photoStore.listPhotos()).toEqual(ANA.photoUris);
});

test("a photo that was added and removed while writes fail is deleted", async () => {
  const { dispatch, services, flushWrites } = await createFailingStore();
  const photoUris = [await services.photoStore.importImage("file:///cache/zoe.jpg")];

  const zoe = dispatch(createPerson("work", buildPerson("Zoe", { photoUris })));
  dispatch(deletePeople({ networkId: "work", personIds: [zoe.id] }));
  await flushWrites();

  expect(await services.photoStore.listPhotos()).toEqual(ANA.photoUris);
});

test("a photo that was removed while writes fail is deleted by the next write", async () => {
  const { dispatch, services, flushWrites, enableWrites } = await createFailingStore();
  dispatch(DELETE_ANA);
  await flushWrites();

  enableWrites();
  await flushWrites();

  expect(await services.photoStore.listPhotos()).toEqual([]);
});

describe("commitActions", () => {
  function commitNewNetwork(_dispatch, _getState, { getPersistence }) {
    return getPersistence().commitActions(() => [
      addRecords({ networks: [buildNetwork("Home", { order: 1 })] }),
    ]);
  }

  test("leaves the state unchanged when the write fails", async () => {
    const { dispatch, getDataset } = await createFailingStore();

    await expect(dispatch(commitNewNetwork)).rejects.toThrow("disk is full");

    expect(getDataset()).toEqual(DATASET);
  });

  test("writes once", async () => {
    const { dispatch, services, flushWrites } = await createTestStore(DATASET);

    await dispatch(commitNewNetwork);
    await flushWrites();

    expect(services.repository.saveChanges).toHaveBeenCalledTimes(1);
  });

  test("keeps an edit that is made during the write", async () => {
    const { dispatch, services, flushWrites } = await createTestStore(DATASET);
    const { saveChanges, loadDataset } = services.repository;
    const workingImplementation = saveChanges.getMockImplementation();
    saveChanges.mockImplementationOnce((changes) => {
      dispatch(MOVE_ANA);
      return workingImplementation(changes);
    });

    await dispatch(commitNewNetwork);
    await flushWrites();

    expect(await loadDataset()).toMatchObject({
      networks: [{ name: "Work" }, { name: "Home" }],
      people: [{ name: "Ana", x: 5, y: 6 }, { name: "Ben" }],
    });
  });
});

test("an edit is saved while the deletion of photo files is pending", async () => {
  const { dispatch, services } = await createTestStore(DATASET);
  jest.spyOn(services.photoStore, "deletePhotos").mockReturnValue(new Promise(() => {}));
  dispatch(DELETE_ANA);
  await setImmediate();

  dispatch(movePerson("work", { id: "ben", x: 5, y: 6 }));
  await setImmediate();

  expect((await services.repository.loadDataset()).people[0]).toMatchObject({ x: 5, y: 6 });
});
