import { copyFileSync, readFileSync } from "node:fs";

import { deleteNetwork, deletePeople } from "@/redux/actions";
import { openNetwork } from "@/redux/slices/historySlice";
import { loadAppStore } from "@/redux/store";
import { undoStep } from "@/redux/thunks/historyThunks";
import { mergePeople } from "@/redux/thunks/mergeThunks";
import { createPerson, editPerson } from "@/redux/thunks/personThunks";
import { saveUnsavedChanges } from "@/redux/thunks/storageThunks";
import { buildDataset, buildPerson, NETWORK_ID } from "@test/factories";
import { openNodeDatabase } from "@test/nodeDatabase";
import { setUpDatabaseDirectory } from "@test/nodeDatabaseFiles";
import { createTestServices } from "@test/testServices";

import { createUpsertChangeSet } from "../dev/upsertChangeSet";
import version1Dataset from "./fixtures/version1/dataset.json";

const { getPath, openRepository, readAllFiles } = setUpDatabaseDirectory();

function createDeleteChangeSet(people) {
  return { ...createUpsertChangeSet({}), people: { upserted: [], deleted: people } };
}

describe("in the app", () => {
  const ANA = buildPerson("Ana");
  const BEN = buildPerson("Ben", { notes: "a secret ".repeat(1000) });

  async function createStore(people) {
    const repository = openRepository();
    await repository.replaceDataset(buildDataset({ people }));
    const { dispatch } = await loadAppStore({ ...createTestServices(), repository });
    dispatch(openNetwork(NETWORK_ID));
    return async function dispatchAndSave(action) {
      await dispatch(action);
      await dispatch(saveUnsavedChanges());
    };
  }

  test.each([
    ["deleting a person", deletePeople({ networkId: NETWORK_ID, personIds: [BEN.id] })],
    ["deleting a network", deleteNetwork(NETWORK_ID)],
    ["an edit", editPerson(NETWORK_ID, BEN.id, { ...BEN, notes: "Climbs" })],
    ["a merge", mergePeople(NETWORK_ID, ANA.id, BEN.id, ANA)],
  ])("%s removes the text from the files", async (_description, action) => {
    const dispatchAndSave = await createStore([ANA, BEN]);
    expect(readAllFiles()).toContain("secret");

    await dispatchAndSave(action);

    expect(readAllFiles()).not.toContain("secret");
  });

  test("undoing the addition of a person removes the text from the files", async () => {
    const dispatchAndSave = await createStore([ANA]);
    await dispatchAndSave(createPerson(NETWORK_ID, BEN));
    expect(readAllFiles()).toContain("secret");

    await dispatchAndSave(undoStep());

    expect(readAllFiles()).not.toContain("secret");
  });
});

describe("after edits that moved rows between pages", () => {
  const PERSON_COUNT = 200;
  const listStoredNames = () => new Set(readAllFiles().match(/Name\d+;/g));

  async function openEditedRepository() {
    const repository = openRepository();
    await repository.replaceDataset(buildDataset());
    for (let editIndex = 0; editIndex < 5 * PERSON_COUNT; editIndex++) {
      const person = buildPerson(`Name${editIndex};`, {
        id: `person-${(editIndex * 77) % PERSON_COUNT}`,
        notes: "x".repeat(editIndex ** 2 % 907),
      });
      await repository.saveChanges(createUpsertChangeSet({ people: [person] }));
    }
    return repository;
  }

  test("a saved delete leaves only the remaining names in the files", async () => {
    const repository = await openEditedRepository();
    const [deletedPerson, ...keptPeople] = (await repository.loadDataset()).people;

    await repository.saveChanges(createDeleteChangeSet([deletedPerson]));

    expect(listStoredNames()).toEqual(new Set(keptPeople.map(({ name }) => name)));
  });

  test("eraseRemovedText leaves only the current names in the files", async () => {
    const repository = await openEditedRepository();
    const { people } = await repository.loadDataset();

    await repository.eraseRemovedText();

    expect(listStoredNames()).toEqual(new Set(people.map(({ name }) => name)));
  });
});

describe("a version 1 database whose rows are only in its log", () => {
  /** Copies the files of an open connection, as a phone that never closes it leaves them. */
  beforeEach(async () => {
    const database = openNodeDatabase(undefined, getPath("open.db"));
    await database.execAsync("PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON");
    await database.execAsync(
      readFileSync(require.resolve("./fixtures/version1/database.sql"), "utf8"),
    );
    await database.execAsync("UPDATE networks SET name = name || ' (secret)'");
    await database.execAsync("UPDATE networks SET name = replace(name, ' (secret)', '')");
    for (const suffix of ["", "-wal", "-shm"]) {
      copyFileSync(getPath(`open.db${suffix}`), getPath(`kithmap.db${suffix}`));
    }
    await database.closeAsync();
    expect(readFileSync(getPath(), "latin1")).not.toContain("CREATE TABLE");
  });

  test("keeps every row", async () => {
    await openRepository().loadDataset();

    expect((await openRepository().loadDataset()).people).toMatchObject(version1Dataset.people);
  });

  test("loses the removed text that the log held", async () => {
    expect(readAllFiles()).toContain("(secret)");

    await openRepository().loadDataset();

    expect(readAllFiles()).not.toContain("(secret)");
  });
});
