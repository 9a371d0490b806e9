import * as fc from "fast-check";

import { createSqliteRepository } from "@/api/sqlite/sqliteRepository";
import { getPairKey } from "@/lib/model/connections";
import { buildConnection, buildDataset, buildNetwork, buildPerson } from "@test/factories";
import { openNodeDatabase } from "@test/nodeDatabase";
import { parseRoles } from "@test/roleConnections";
import { createTestStore } from "@test/testStore";

import { undoStep } from "./historyThunks";
import { mergePeople } from "./mergeThunks";
import { createUpsertChangeSet } from "../../../dev/upsertChangeSet";

const DRAFT = { name: "Ana Silva", photoUris: ["photos/1.jpg"], mainPhotoIndex: 0, groupIds: [] };
const DATASET = buildDataset({
  networks: [buildNetwork("Work"), buildNetwork("Home")],
  people: [
    buildPerson("Ana", { x: 70 }),
    buildPerson("Annie", { photoUris: ["photos/1.jpg", "photos/2.jpg"], isMe: true }),
    buildPerson("Ben"),
    buildPerson("Cy"),
    buildPerson("Mum", { networkId: "home" }),
  ],
  connections: [buildConnection("annie", "ben")],
});

async function mergeAnnieIntoAna() {
  const store = await createTestStore(DATASET);
  store.dispatch(mergePeople("work", "ana", "annie", DRAFT));
  await store.flushWrites();
  return store;
}

test("mergePeople keeps the id and position of the kept person", async () => {
  const { getDataset } = await mergeAnnieIntoAna();

  expect(getDataset().people[0]).toMatchObject({ ...DRAFT, id: "ana", x: 70 });
});

test("mergePeople writes the whole merge in one transaction", async () => {
  const { services } = await mergeAnnieIntoAna();

  expect(services.repository.saveChanges.mock.calls.flat()).toMatchObject([
    {
      people: { upserted: [{ id: "ana" }], deleted: [{ id: "annie" }] },
      connections: { upserted: [{ aId: "ana", bId: "ben" }] },
    },
  ]);
});

test("mergePeople moves the mark of the owner to the kept person", async () => {
  const { getDataset } = await mergeAnnieIntoAna();

  expect(getDataset().people.filter(({ isMe }) => isMe)).toMatchObject([{ id: "ana" }]);
});

test("mergePeople gives a shared connection the merged person's role", async () => {
  const connections = parseRoles("ana-ben annie>ben");
  const { dispatch, getDataset } = await createTestStore({ ...DATASET, connections });

  dispatch(mergePeople("work", "ana", "annie", DRAFT));

  expect(getDataset().connections).toEqual([
    { ...connections[0], role: "parent", fromPersonId: "ana" },
  ]);
});

test("one Undo restores both people and their connections", async () => {
  const { dispatch, getDataset } = await mergeAnnieIntoAna();

  dispatch(undoStep());

  expect(getDataset()).toEqual(DATASET);
});

test("mergePeople keeps the file of an omitted photo for Undo", async () => {
  const { services } = await mergeAnnieIntoAna();

  expect(await services.photoStore.listPhotos()).toEqual(["photos/1.jpg", "photos/2.jpg"]);
});

test("mergePeople refuses a draft with 11 photos", async () => {
  const { dispatch } = await createTestStore(DATASET);
  const draft = { ...DRAFT, photoUris: [..."abcdefghijk"] };

  expect(() => dispatch(mergePeople("work", "ana", "annie", draft))).toThrow("more than 10");
});

test.each(["ana", "mum", "unknown"])("mergePeople refuses to merge %s into ana", async (id) => {
  const { dispatch } = await createTestStore(DATASET);

  expect(() => dispatch(mergePeople("work", "ana", id, DRAFT))).toThrow("not two people of work");
});

test("after any merge, SQLite holds each remaining pair once and no self-link", async () => {
  const allConnections = ["ana-annie", "ana-ben", "cy-ana", "ben-annie", "annie-cy", "ben-cy"].map(
    (pair) => buildConnection(...pair.split("-")),
  );
  const property = fc.asyncProperty(fc.subarray(allConnections), async (connections) => {
    const dataset = { ...DATASET, connections };
    const repository = createSqliteRepository(async () => openNodeDatabase());
    await repository.saveChanges(createUpsertChangeSet(dataset));
    const { dispatch, flushWrites, services } = await createTestStore(dataset);
    services.repository.saveChanges.mockImplementation(repository.saveChanges);
    const expectedKeys = new Set(
      connections.map((pair) => getPairKey(pair).replace("annie", "ana")),
    );
    expectedKeys.delete("ana|ana");

    dispatch(mergePeople("work", "ana", "annie", DRAFT));
    await flushWrites();

    const storedKeys = (await repository.loadDataset()).connections.map(getPairKey);
    expect(storedKeys.sort()).toEqual([...expectedKeys].sort());
  });

  await fc.assert(property, { seed: 1, numRuns: 40 });
});
