import * as fc from "fast-check";

import {
  buildConnection,
  buildCustomType,
  buildDataset,
  buildPerson,
  NETWORK_ID,
} from "@test/factories";
import { recordSharedFiles } from "@test/testFiles";
import { importFileContent } from "@test/testImports";
import { createTestStore } from "@test/testStore";

import { exportNetwork } from "./exportThunks";
import { selectSortedNetworkPeople } from "../selectors/personSelectors";

const unitArbitrary = fc.constantFrom(..."'\"=+-@,;|\t\n 0.1Eaé김ع😀", " ::: ", "true");
const textArbitrary = fc
  .string({ unit: unitArbitrary, maxLength: 4 })
  .map((text) => text.trim() || "Alex");
const optionalTextArbitrary = fc.option(textArbitrary, { nil: undefined });
const detailsArbitrary = fc.record({
  name: textArbitrary,
  workplace: optionalTextArbitrary,
  phone: optionalTextArbitrary,
  address: optionalTextArbitrary,
  notes: optionalTextArbitrary,
});
const connectionArbitrary = fc.record({
  personIds: fc.subarray(["0", "1", "2", "3", "4"], { minLength: 2, maxLength: 2 }),
  typeId: fc.constantFrom("family", "custom"),
  strength: fc.constantFrom("strong", "weak"),
  label: optionalTextArbitrary,
});
const datasetArbitrary = fc
  .record({
    people: fc.array(detailsArbitrary, { minLength: 5 }),
    connections: fc.uniqueArray(connectionArbitrary, {
      selector: ({ personIds }) => personIds.join(),
    }),
    typeName: textArbitrary,
  })
  .map(({ people, connections, typeName }) =>
    buildDataset({
      people: people.map((details, index) => buildPerson(String(index), details)),
      connections: connections.map(({ personIds, ...details }) =>
        buildConnection(...personIds, details),
      ),
      customTypes: [buildCustomType(typeName, { id: "custom", colorHex: "#012345" })],
    }),
  );

async function exportFile({ dispatch, services }) {
  const sharedFiles = recordSharedFiles(services);
  await dispatch(exportNetwork(NETWORK_ID, "Work.csv", {}));
  return sharedFiles[0].bytes;
}

/** Replaces each id by the person's index or by the type's name and colour. */
function getContentWithoutIds({ getState, getDataset }) {
  const people = selectSortedNetworkPeople(getState(), NETWORK_ID);
  const personIds = people.map(({ id }) => id);
  return {
    people: people.map(({ name, workplace, phone, address, notes }) => ({
      name,
      workplace,
      phone,
      address,
      notes,
    })),
    connections: getDataset().connections.map(({ aId, bId, typeId, strength, label }) => {
      const { name, colorHex } = getState().relationshipTypes.entities[typeId];
      return {
        aIndex: personIds.indexOf(aId),
        bIndex: personIds.indexOf(bId),
        type: { name, colorHex },
        strength,
        label,
      };
    }),
  };
}

test("the file is one table with a byte-order mark and no cell that a spreadsheet evaluates", async () => {
  const people = [
    buildPerson("=Ana", { id: "ana", phone: "+44 1" }),
    buildPerson("Ben", { phone: "0113" }),
  ];
  const store = await createTestStore(
    buildDataset({ people, connections: [buildConnection("ana", "ben")] }),
  );

  const bytes = await exportFile(store);

  expect(Buffer.from(bytes).toString().split("\r\n")).toEqual([
    "\uFEFFID,Name,Workplace,Phone,Address,Notes,From ID,From,To ID,To,Type,Type colour,Strength,Label",
    "P1,'=Ana,,'+44 1,,,,,,,,,,",
    "P2,Ben,,'0113,,,,,,,,,,",
    ",,,,,,P1,'=Ana,P2,Ben,Personal,#4A90E2,strong,",
    "",
  ]);
});

test("importing an export into a fresh install gives back the people, connections and types", async () => {
  const roundTripProperty = fc.asyncProperty(datasetArbitrary, async (dataset) => {
    const source = await createTestStore(dataset);
    const target = await createTestStore();

    await importFileContent(target, await exportFile(source));

    expect(getContentWithoutIds(target)).toEqual(getContentWithoutIds(source));
  });

  await fc.assert(roundTripProperty, { seed: 1, numRuns: 100 });
});
