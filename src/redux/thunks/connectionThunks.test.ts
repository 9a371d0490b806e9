import { buildConnection, buildDataset, buildNetwork, buildPerson } from "@test/factories";
import { createTestStore } from "@test/testStore";

import { insertConnections } from "./connectionThunks";

const DATASET = buildDataset({
  networks: [buildNetwork("Work"), buildNetwork("Home")],
  people: [
    buildPerson("Ana"),
    buildPerson("Ben"),
    buildPerson("Cleo"),
    buildPerson("Mum", { networkId: "home" }),
  ],
  connections: [buildConnection("ana", "ben")],
});

test.each([
  ["a self-link", "ana", "ana"],
  ["an already connected pair", "ben", "ana"],
  ["a person of another network", "ana", "mum"],
  ["a deleted person", "ana", "deleted"],
])("insertConnections skips %s", async (_description, aId, bId) => {
  const { dispatch, getDataset } = await createTestStore(DATASET);

  dispatch(insertConnections([buildConnection(aId, bId)]));

  expect(getDataset().connections).toEqual(DATASET.connections);
});

test("insertConnections adds a repeated pair once", async () => {
  const { dispatch } = await createTestStore(DATASET);
  const candidates = [buildConnection("ana", "cleo"), buildConnection("cleo", "ana")];

  expect(dispatch(insertConnections(candidates))).toEqual([candidates[0]]);
});

test("insertConnections replaces a deleted type with Acquaintance", async () => {
  const { dispatch } = await createTestStore(DATASET);
  const candidate = buildConnection("ana", "cleo", { typeId: "deleted" });

  const [connection] = dispatch(insertConnections([candidate]));

  expect(connection.typeId).toBe("acquaintance");
});
