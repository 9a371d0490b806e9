import { createSqliteRepository } from "@/api/sqlite/sqliteRepository";
import { deleteNetwork } from "@/redux/actions";
import { loadAppStore } from "@/redux/store";
import { saveConnection } from "@/redux/thunks/connectionThunks";
import { applyLayout } from "@/redux/thunks/layoutThunks";
import { editPerson, movePerson } from "@/redux/thunks/personThunks";
import { saveUnsavedChanges } from "@/redux/thunks/storageThunks";
import { openCountingDatabase } from "@test/countingDatabase";
import { createTestServices } from "@test/testServices";

import { generateDataset } from "../dev/samples/generateDataset";
import { createUpsertChangeSet } from "../dev/upsertChangeSet";

const DATASET = generateDataset({ personCount: 5000, connectionCount: 1000, seed: 1 });
const [PERSON] = DATASET.people;
const [CONNECTION] = DATASET.connections;
/** BEGIN and COMMIT. */
const TRANSACTION_STATEMENT_COUNT = 2;

async function countWrites(action) {
  const { database, countDatabaseWork } = openCountingDatabase();
  const repository = createSqliteRepository(async () => database);
  await repository.saveChanges(createUpsertChangeSet(DATASET));
  const { dispatch } = await loadAppStore({ ...createTestServices(), repository });
  return countDatabaseWork(() => {
    dispatch(action);
    return dispatch(saveUnsavedChanges());
  });
}

describe("with 5,000 people", () => {
  test.each([
    ["editing a person", editPerson(PERSON.networkId, PERSON.id, { ...PERSON, name: "Ana" })],
    ["editing a connection", saveConnection(PERSON.networkId, { ...CONNECTION, label: "choir" })],
    ["moving a person", movePerson(PERSON.networkId, { id: PERSON.id, x: 5, y: 6 })],
  ])("%s writes one row", async (_description, action) => {
    const { writtenRowCount } = await countWrites(action);

    expect(writtenRowCount).toBe(1);
  });

  test("saving a layout takes one statement for each 500 people", async () => {
    const positions = DATASET.people.map(({ id, x, y }) => ({ id, x: x + 1, y }));

    const { statementCount } = await countWrites(applyLayout(PERSON.networkId, positions));

    expect(statementCount).toBe(10 + TRANSACTION_STATEMENT_COUNT);
  });

  test("deleting the network takes one statement and a VACUUM", async () => {
    const { statementCount } = await countWrites(deleteNetwork(PERSON.networkId));

    expect(statementCount).toBe(2 + TRANSACTION_STATEMENT_COUNT);
  });
});
