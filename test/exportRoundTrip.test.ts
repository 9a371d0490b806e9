import { readFileSync } from "node:fs";

import * as fc from "fast-check";

import { parseImportFile } from "@/lib/import/parseImportFile";
import { mapPersonFields, pickPersonDetails } from "@/lib/model/personFields";
import { createConnectionRole, getRelativeRole, RELATIVE_ROLES } from "@/lib/model/roles";
import { exportNetwork } from "@/redux/thunks/exportThunks";
import {
  buildConnection,
  buildCustomType,
  buildDataset,
  buildGroup,
  buildPerson,
  NETWORK_ID,
} from "@test/factories";
import { recordSharedFiles } from "@test/testFiles";
import { importFileContent } from "@test/testImports";
import { createTestStore } from "@test/testStore";

const unitArbitrary = fc.constantFrom(..."'\"=+-@*,;|\t\n 0.1Eaé김ع😀", " ::: ", "true", "Name");
const textArbitrary = fc
  .string({ unit: unitArbitrary, maxLength: 4 })
  .map((text) => text.trim() || "Alex");
const optionalTextArbitrary = fc.option(textArbitrary, { nil: undefined });
const personArbitrary = fc.record({
  ...mapPersonFields(() => optionalTextArbitrary),
  name: textArbitrary,
  groupIds: fc.shuffledSubarray(["0", "1"]),
});
/** Each pair starts at person 0, so the roles form no cycle. */
const connectionArbitrary = fc.record({
  bId: fc.constantFrom("1", "2", "3", "4"),
  relativeRole: fc.constantFrom(undefined, ...Object.keys(RELATIVE_ROLES)),
  typeId: fc.constantFrom("family", "custom"),
  strength: fc.constantFrom("strong", "weak"),
  label: optionalTextArbitrary,
});
const datasetArbitrary = fc
  .record({
    people: fc.array(personArbitrary, { minLength: 5 }),
    connections: fc.uniqueArray(connectionArbitrary, { selector: ({ bId }) => bId }),
    groupNames: fc.uniqueArray(textArbitrary, { minLength: 3, maxLength: 3 }),
    typeName: textArbitrary,
  })
  .map(({ people, connections, groupNames, typeName }) =>
    buildDataset({
      people: people.map((details, index) =>
        buildPerson(String(index), { ...details, isMe: index === 1 || undefined }),
      ),
      connections: connections.map(({ bId, relativeRole, ...details }) =>
        buildConnection("0", bId, { ...details, ...createConnectionRole(relativeRole, "0", bId) }),
      ),
      groups: groupNames.map((name, index) =>
        buildGroup(name, { id: String(index), colorHex: `#00000${index}` }),
      ),
      customTypes: [buildCustomType(typeName, { id: "custom", colorHex: "#012345" })],
    }),
  );

async function exportFile({ dispatch, services }) {
  const sharedFiles = recordSharedFiles(services);
  await dispatch(exportNetwork(NETWORK_ID, "shareSheet"));
  return sharedFiles[0].bytes;
}

/** Returns the records as sorted JSON, with each id replaced by the values that it stands for. */
function describeContent({ people, connections, groups, relationshipTypes }) {
  const findById = (records, id) => records.find((record) => record.id === id);
  const describeNamed = ({ name, colorHex }) => ({ name, colorHex });
  const describePerson = (person) => ({
    ...pickPersonDetails(person),
    isMe: person.isMe,
    groups: person.groupIds.map((id) => findById(groups, id).name),
  });
  const describeConnection = (connection) => ({
    people: [connection.aId, connection.bId].map((id) => describePerson(findById(people, id))),
    role: getRelativeRole(connection, connection.aId),
    type: describeNamed(findById(relationshipTypes, connection.typeId)),
    strength: connection.strength,
    label: connection.label,
  });
  const records = [
    ...people.map(describePerson),
    ...connections.map(describeConnection),
    ...groups.map(describeNamed),
  ];
  return records.map((record) => JSON.stringify(record)).sort();
}

test("importing an export into a fresh install gives back the network", async () => {
  const roundTripProperty = fc.asyncProperty(datasetArbitrary, async (dataset) => {
    const target = await createTestStore();

    await importFileContent(target, await exportFile(await createTestStore(dataset)));

    expect(describeContent(target.getDataset())).toEqual(describeContent(dataset));
  });

  await fc.assert(roundTripProperty, { seed: 1, numRuns: 100 });
});

test("an export of release 1.0.0 reads whole", async () => {
  const source = await parseImportFile(readFileSync(`${__dirname}/fixtures/version1/export.csv`));

  expect(source).toMatchObject({
    people: [
      {
        name: "Ana Silva",
        workplace: "O'Neill & Co",
        phone: "+44 113 496 0142",
        address: "12 Elm Row\nLeeds",
        notes: 'Says "olá" 🙂',
      },
      { name: "Ben Okafor", notes: undefined },
      { name: "김민지" },
    ],
    connections: [
      {
        aId: "0",
        bId: "1",
        typeName: "Band",
        typeColorHex: "#FF9900",
        strength: "weak",
        label: "bass",
      },
      { aId: "2", bId: "0", typeName: "Family", strength: "strong" },
    ],
    warnings: [],
  });
});
