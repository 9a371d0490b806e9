import { buildConnection, buildDataset, buildPerson } from "@test/factories";
import { createTestStore } from "@test/testStore";

import { addRelatives, connectPersonToMany } from "./bulkConnectionThunks";
import { undoStep } from "./historyThunks";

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

test("one Undo reverts the new people, the new connections and the gained roles", async () => {
  const { dispatch, getDataset } = await createTestStore(DATASET);
  dispatch(addRelatives(ANA, [BEN, CLEO, TYPED_NAME], "child"));

  dispatch(undoStep());

  expect(getDataset()).toEqual(DATASET);
});

test("addRelatives gives an existing connection the role and changes nothing else", async () => {
  const { dispatch, getDataset } = await createTestStore(DATASET);

  dispatch(addRelatives(ANA, [BEN], "manager"));

  expect(getDataset().connections).toEqual([
    { ...DATASET.connections[0], role: "manager", fromPersonId: "ben" },
  ]);
});

test("addRelatives leaves the role that a co-parent already has with the child", async () => {
  const connection = buildConnection("ben", "cleo", { role: "sibling" });
  const { dispatch, getDataset } = await createTestStore({ ...DATASET, connections: [connection] });

  dispatch(addRelatives(ANA, [CLEO], "child", [BEN]));

  expect(getDataset().connections).toMatchObject([
    connection,
    { aId: "ana", bId: "cleo", role: "parent", fromPersonId: "ana", typeId: "family" },
  ]);
});
