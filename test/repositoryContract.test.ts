import { createSqliteRepository } from "@/api/sqlite/sqliteRepository";
import {
  buildConnection,
  buildCustomType,
  buildDataset,
  buildGroup,
  buildNetwork,
  buildPerson,
} from "@test/factories";
import { createInMemoryRepository } from "@test/inMemoryRepository";
import { openNodeDatabase } from "@test/nodeDatabase";

import { createUpsertChangeSet } from "../dev/upsertChangeSet";

const WORK = buildNetwork("Work", { showLabels: false, viewport: { x: -1.5, y: 2, zoom: 0.3 } });
const HOME = buildNetwork("Home", { order: 1 });
const BAND = buildCustomType("Band");
const CHOIR = buildGroup("Choir");
const ANA = buildPerson("Ana", {
  jobTitle: "Nurse",
  email: "ana@example.com",
  groupIds: [CHOIR.id],
  isMe: true,
  workplace: "O'Neill \"&\" Co'); DROP TABLE people; --",
  phone: "0123",
  address: "12 Elm Row\nLeeds",
  notes: "김민지 👩‍👩‍👧",
  photoUris: ["photos/1.jpg", "photos/2.jpg"],
  mainPhotoIndex: 1,
  sourceContactId: "C/1",
  x: 0.1,
  y: -1e-7,
});
const BEN = buildPerson("Ben");
const MUM = buildPerson("Mum", { networkId: HOME.id });
const CONNECTION = buildConnection("ana", "ben", {
  typeId: BAND.id,
  label: "bass",
  role: "manager",
  fromPersonId: "ben",
});
const DATASET = buildDataset({
  networks: [WORK, HOME],
  people: [ANA, BEN, MUM],
  connections: [CONNECTION],
  groups: [CHOIR],
  customTypes: [BAND],
  settings: {
    theme: "dark",
    lastBackupAt: WORK.createdAt,
    isBackupCurrent: true,
    backupReminderDismissedAt: HOME.createdAt,
  },
});

function createChangeSet({ deleted = {}, upserted = {} }) {
  const changes = createUpsertChangeSet(upserted);
  for (const [tableName, entities] of Object.entries(deleted)) {
    changes[tableName].deleted = entities;
  }
  return changes;
}

describe.each([
  ["SQLite", () => createSqliteRepository(async () => openNodeDatabase())],
  ["in-memory", () => createInMemoryRepository()],
])("the %s repository", (_name, createRepository) => {
  async function createFilledRepository() {
    const repository = createRepository();
    await repository.saveChanges(createUpsertChangeSet(DATASET));
    return repository;
  }

  async function loadAfterChanges(changes) {
    const repository = await createFilledRepository();
    await repository.saveChanges(createChangeSet(changes));
    return repository.loadDataset();
  }

  test("starts with the five built-in types", async () => {
    const { relationshipTypes } = await createRepository().loadDataset();

    expect(relationshipTypes.map(({ name, colorHex }) => `${name} ${colorHex}`)).toEqual([
      "Personal #4A90E2",
      "Professional #7B61FF",
      "Family #2ECC71",
      "Romantic #E74C3C",
      "Acquaintance #95A5A6",
    ]);
  });

  test("starts without networks", async () => {
    expect((await createRepository().loadDataset()).networks).toEqual([]);
  });

  test("returns every field as it was saved", async () => {
    expect(await loadAfterChanges({})).toEqual(DATASET);
  });

  test("replaceDataset leaves none of the previous records", async () => {
    const repository = await createFilledRepository();
    const replacement = buildDataset({ people: [buildPerson("Zoe")] });

    await repository.replaceDataset(replacement);

    expect(await repository.loadDataset()).toEqual(replacement);
  });

  test("saves more rows than fit in one statement", async () => {
    const people = Array.from({ length: 3000 }, (_, index) => buildPerson(`Person ${index}`));

    const dataset = await loadAfterChanges({ upserted: { people } });

    expect(dataset.people).toHaveLength(3003);
  });

  test("keeps the connections of an updated person", async () => {
    const dataset = await loadAfterChanges({ upserted: { people: [{ ...ANA, name: "Anna" }] } });

    expect(dataset.connections).toEqual([CONNECTION]);
  });

  test("deletes the connections of a deleted person", async () => {
    const dataset = await loadAfterChanges({ deleted: { people: [BEN] } });

    expect(dataset.connections).toEqual([]);
  });

  test("deletes only the content of a deleted network", async () => {
    const dataset = await loadAfterChanges({ deleted: { networks: [WORK] } });

    expect(dataset).toMatchObject({ people: [MUM], connections: [], groups: [] });
  });

  test("replaces the connection of a pair in one change set", async () => {
    const replacement = buildConnection("ben", "ana");

    const dataset = await loadAfterChanges({
      deleted: { connections: [CONNECTION] },
      upserted: { connections: [replacement] },
    });

    expect(dataset.connections).toEqual([replacement]);
  });

  test("deletes a type and moves its connections in one change set", async () => {
    const movedConnection = { ...CONNECTION, typeId: "acquaintance" };

    const dataset = await loadAfterChanges({
      deleted: { relationshipTypes: [BAND] },
      upserted: { connections: [movedConnection] },
    });

    expect(dataset.connections).toEqual([movedConnection]);
  });

  test.each([
    ["a self-link", buildConnection("ana", "ana")],
    ["a second connection of a pair", buildConnection("ben", "ana")],
    ["a connection across networks", buildConnection("ana", "mum")],
    ["a missing type", { ...CONNECTION, typeId: "missing" }],
  ])("rolls back a change set with %s", async (_description, connection) => {
    const repository = await createFilledRepository();
    const upserted = { people: [buildPerson("Zoe")], connections: [connection] };

    await expect(repository.saveChanges(createChangeSet({ upserted }))).rejects.toThrow(
      /constraint/,
    );

    expect(await repository.loadDataset()).toEqual(DATASET);
  });
});
