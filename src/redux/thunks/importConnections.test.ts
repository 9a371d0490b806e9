import { planImport } from "@/lib/import/planImport";
import {
  buildConnection,
  buildDataset,
  buildNetwork,
  buildPerson,
  NETWORK_ID,
} from "@test/factories";
import { copyNewPeople, importFileContent, previewFileContent } from "@test/testImports";
import { createTestStore } from "@test/testStore";

import { undoStep } from "./historyThunks";
import { runImport } from "./importThunks";
import { selectCameraRequest } from "../slices/graphViewSlice";

const RECORDS = {
  people: [buildPerson("Ana", { phone: "555" }), buildPerson("Ben"), buildPerson("Cy")],
  connections: [buildConnection("ana", "ben")],
};
const NEW_CONNECTIONS = "From,To,Type\nAna,Cy,Band\nAna,Dev,band";

test("connects people of the network by name, with an existing type", async () => {
  const store = await createTestStore(buildDataset(RECORDS));

  await importFileContent(store, "From,To,Type\nana,Cy,FAMILY");

  expect(store.getDataset().connections[1]).toMatchObject({
    aId: "ana",
    bId: "cy",
    typeId: "family",
  });
});

test("creates a missing type once", async () => {
  const store = await createTestStore(buildDataset(RECORDS));

  await importFileContent(store, NEW_CONNECTIONS);

  const customTypes = store.getDataset().relationshipTypes.filter(({ builtIn }) => !builtIn);
  expect(customTypes).toMatchObject([{ name: "Band" }]);
});

test("saves people, types and connections in one transaction", async () => {
  const store = await createTestStore(buildDataset(RECORDS));

  await importFileContent(store, NEW_CONNECTIONS);
  await store.flushWrites();

  expect(store.services.repository.saveChanges).toHaveBeenCalledTimes(1);
});

test("asks the Graph to show the new people and the newly connected ones", async () => {
  const store = await createTestStore(buildDataset(RECORDS));

  await importFileContent(store, NEW_CONNECTIONS);

  const { positions } = selectCameraRequest(store.getState(), NETWORK_ID);
  expect(positions.map(({ name }) => name)).toEqual(["Ana", "Cy", "Dev"]);
});

test("reports a pair that is already connected", async () => {
  const result = await importFileContent(
    await createTestStore(buildDataset(RECORDS)),
    "From,To,Type\nBen,Ana,Band",
  );

  expect(result).toMatchObject({
    connectionCount: 0,
    warnings: [{ kind: "existingConnection" }],
  });
});

test("connects a new person when a possible duplicate is selected", async () => {
  const store = await createTestStore(buildDataset(RECORDS));
  const preview = await previewFileContent(store, "From,To\nAna,Ben");

  const plan = planImport(preview, new Set([preview.people[0].id]));
  const { personIds } = await store.dispatch(runImport(NETWORK_ID, plan, {}));

  expect(store.getDataset().connections[1]).toMatchObject({ aId: personIds[0], bId: "ben" });
});

test("leaves out the connections of an unselected person", async () => {
  const preview = await previewFileContent(
    await createTestStore(buildDataset(RECORDS)),
    "From,To\nAna,Dev",
  );

  expect(planImport(preview, new Set()).connections).toEqual([]);
});

test("reports a name that matches two people of the network", async () => {
  const store = await createTestStore(
    buildDataset({
      people: [buildPerson("Alex"), buildPerson("Alex", { id: "alex-2" })],
    }),
  );

  const result = await importFileContent(store, "From,To\nAlex,Ben");

  expect(result).toMatchObject({
    connectionCount: 0,
    warnings: [{ kind: "ambiguousName", subject: "Alex" }],
  });
});

test("truncates an over-long label and reports it", async () => {
  const store = await createTestStore();

  const { warnings } = await importFileContent(store, `From,To,Label\nAna,Ben,${"x".repeat(41)}`);

  expect(store.getDataset().connections[0].label).toHaveLength(40);
  expect(warnings).toEqual([{ kind: "truncatedValue", subject: "Ana – Ben" }]);
});

test("Undo removes the new people, connections and types", async () => {
  const store = await createTestStore(buildDataset(RECORDS));
  await importFileContent(store, NEW_CONNECTIONS);

  store.dispatch(undoStep());

  expect(store.getDataset()).toEqual(buildDataset(RECORDS));
});

test("Undo keeps a new type that another network has since used", async () => {
  const people = ["Eva", "Flo"].map((name) => buildPerson(name, { networkId: "home" }));
  const networks = [buildNetwork(), buildNetwork("Home", { order: 1 })];
  const store = await createTestStore(
    buildDataset({ networks, people: [...RECORDS.people, ...people] }),
  );
  const { personIds } = await importFileContent(store, NEW_CONNECTIONS);
  const request = { sourceNetworkId: NETWORK_ID, targetNetworkId: "home" };
  await copyNewPeople(store, { ...request, personIds: ["ana", ...personIds] });

  store.dispatch(undoStep());

  expect(store.getDataset().relationshipTypes.at(-1).name).toBe("Band");
});
