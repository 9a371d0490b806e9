import { buildConnection, buildDataset, buildPerson } from "@test/factories";
import { createTestStore } from "@test/testStore";

import { connectPersonToMany, undoBulkConnection } from "./bulkConnectionThunks";

const ANA = buildPerson("Ana", { x: 5000, y: 5000 });
const BEN = buildPerson("Ben");
const CLEO = buildPerson("Cleo");
const TYPED_NAME = { id: "typed", name: "Zoe", isNew: true };
const DATASET = buildDataset({
  people: [ANA, BEN, CLEO],
  connections: [buildConnection("ben", "ana", { label: "mentor" })],
});
const DETAILS = { typeId: "family", strength: "weak" };

test("connectPersonToMany leaves an existing connection as it is", async () => {
  const { dispatch, getDataset } = await createTestStore(DATASET);

  dispatch(connectPersonToMany(ANA, [BEN, CLEO], DETAILS));

  expect(getDataset().connections).toMatchObject([
    DATASET.connections[0],
    { aId: "ana", bId: "cleo", ...DETAILS },
  ]);
});

test("connectPersonToMany creates a new person near the person, not at the viewport", async () => {
  const { dispatch, getDataset } = await createTestStore(DATASET);

  dispatch(connectPersonToMany(ANA, [TYPED_NAME], DETAILS));

  const { x, y } = getDataset().people.find((person) => person.name === "Zoe");
  expect(Math.hypot(x - ANA.x, y - ANA.y)).toBeLessThan(200);
});

test("undoBulkConnection removes exactly the people and connections that were created", async () => {
  const { dispatch, getDataset } = await createTestStore(DATASET);
  const result = dispatch(connectPersonToMany(ANA, [BEN, CLEO, TYPED_NAME], DETAILS));

  dispatch(undoBulkConnection(result));

  expect(getDataset()).toEqual(DATASET);
});
