import { FIRST_LAUNCH_DATASET } from "@/lib/model/defaults";
import { NewerSchemaError } from "@/types/repository";
import { buildConnection, buildCustomType, buildDataset, buildPerson } from "@test/factories";
import { openNodeDatabase } from "@test/nodeDatabase";

import { createSqliteRepository } from "./sqliteRepository";
import { createUpsertChangeSet } from "../../../dev/upsertChangeSet";

const DATASET = buildDataset({
  people: [buildPerson("Ana"), buildPerson("Ben")],
  connections: [buildConnection("ana", "ben")],
  settings: { theme: "dark" },
});

function openRepository(database) {
  return createSqliteRepository(async () => database);
}

test("reopening a database keeps its data", async () => {
  const database = openNodeDatabase();
  await openRepository(database).saveChanges(createUpsertChangeSet(DATASET));

  expect(await openRepository(database).loadDataset()).toEqual(DATASET);
});

test("a database with a newer schemaVersion is rejected unchanged", async () => {
  const database = openNodeDatabase();
  await openRepository(database).loadDataset();
  await database.execAsync("UPDATE settings SET schemaVersion = 99");

  await expect(openRepository(database).loadDataset()).rejects.toThrow(NewerSchemaError);

  const rows = await database.getAllAsync("SELECT schemaVersion FROM settings", []);
  expect(rows).toEqual([{ schemaVersion: 99 }]);
});

test("loadDataset succeeds after a migration was interrupted", async () => {
  let isDiskFull = true;
  const database = openNodeDatabase((source) => {
    if (isDiskFull && source.startsWith("INSERT")) throw new Error("database or disk is full");
  });
  const repository = openRepository(database);
  await expect(repository.loadDataset()).rejects.toThrow("disk is full");

  isDiskFull = false;

  expect(await repository.loadDataset()).toEqual(FIRST_LAUNCH_DATASET);
});

test("saveChanges succeeds after a write whose ROLLBACK also failed", async () => {
  let isDiskFailing = false;
  const database = openNodeDatabase((source) => {
    if (isDiskFailing && /^(COMMIT|ROLLBACK)/.test(source)) throw new Error("disk I/O error");
  });
  const repository = openRepository(database);
  await repository.loadDataset();
  isDiskFailing = true;
  await expect(repository.saveChanges(createUpsertChangeSet(DATASET))).rejects.toThrow("I/O");
  isDiskFailing = false;

  await repository.saveChanges(createUpsertChangeSet(DATASET));

  expect(await repository.loadDataset()).toEqual(DATASET);
});

test("a half-applied write that was not rolled back is not reported as damage", async () => {
  const band = buildCustomType("Band");
  const connection = buildConnection("ana", "ben", { typeId: band.id });
  let isDiskFailing = false;
  const database = openNodeDatabase((source) => {
    if (isDiskFailing && /^(INSERT|ROLLBACK)/.test(source)) throw new Error("disk I/O error");
  });
  const repository = openRepository(database);
  await repository.replaceDataset(
    buildDataset({ people: DATASET.people, connections: [connection], customTypes: [band] }),
  );
  // Between its two statements, the connection refers to a deleted type.
  const changes = createUpsertChangeSet({ connections: DATASET.connections });
  changes.relationshipTypes.deleted = [band];
  isDiskFailing = true;

  await expect(repository.saveChanges(changes)).rejects.toThrow("disk I/O error");
});

test("every read and delete of people and connections is filtered by networkId", async () => {
  const statements = [];
  const repository = openRepository(openNodeDatabase((source) => statements.push(source)));
  const changes = createUpsertChangeSet(DATASET);
  changes.people.deleted = DATASET.people;
  changes.connections.deleted = DATASET.connections;

  await repository.saveChanges(changes);
  await repository.loadDataset();

  const queries = statements.filter((source) => /FROM (people|connections)/.test(source));
  expect(queries).toEqual(Array(4).fill(expect.stringMatching(/WHERE \(?"?networkId/)));
});
