import { BUILT_IN_TYPES } from "@/lib/model/defaults";
import {
  buildConnection,
  buildCustomType,
  buildDataset,
  buildGroup,
  buildNetwork,
  buildPerson,
} from "@test/factories";
import { createBackupBytes, restoreBytes } from "@test/testBackups";
import { createTestStore } from "@test/testStore";

import { deleteCustomType } from "../actions";

const PHOTO_PATHS = ["photos/first.jpg", "photos/second.jpg"];
const DATASET = buildDataset({
  networks: [buildNetwork("Work"), buildNetwork("Home", { order: 1 })],
  people: [
    buildPerson("Ana", { photoUris: PHOTO_PATHS, groupIds: ["choir"] }),
    buildPerson("Ben"),
    buildPerson("Mum", { networkId: "home" }),
  ],
  connections: [buildConnection("ana", "ben", { typeId: "band" })],
  groups: [buildGroup("Choir")],
  customTypes: [buildCustomType("Band"), buildCustomType("Unused", { order: 6 })],
  settings: { theme: "dark" },
});

async function restoreInto(existingDataset, options) {
  const store = await createTestStore(existingDataset);
  await restoreBytes(store, await createBackupBytes(DATASET), options);
  return store.getDataset();
}

describe("restoring beside existing networks", () => {
  test("adds only the chosen networks, after the existing ones", async () => {
    const dataset = await restoreInto(buildDataset(), { networkIds: ["home"] });

    expect(dataset).toMatchObject({
      networks: [buildNetwork("Work"), { name: "Home", order: 1 }],
      people: [{ name: "Mum" }],
      connections: [],
      groups: [],
    });
  });

  test("shares no id or photo path with the original records", async () => {
    const { people } = await restoreInto(DATASET);

    const identifiers = people.flatMap(({ id, photoUris }) => [id, ...photoUris]);
    expect(new Set(identifiers).size).toBe(2 * (DATASET.people.length + PHOTO_PATHS.length));
  });

  test("puts a restored person in the restored group", async () => {
    const { people, groups } = await restoreInto(DATASET);

    const restoredGroup = groups.find(({ id }) => id !== "choir");
    const restoredPerson = people.find(({ id, name }) => name === "Ana" && id !== "ana");
    expect(restoredPerson.groupIds).toEqual([restoredGroup.id]);
  });

  test("keeps the settings", async () => {
    const { settings } = await restoreInto(buildDataset());

    expect(settings).toEqual(buildDataset().settings);
  });

  test("uses the existing type of the same name, unchanged", async () => {
    const existingType = buildCustomType("BAND", { id: "existing", colorHex: "#123456" });

    const dataset = await restoreInto(buildDataset({ customTypes: [existingType] }));

    expect(dataset).toMatchObject({
      relationshipTypes: [...BUILT_IN_TYPES, existingType],
      connections: [{ typeId: "existing" }],
    });
  });

  test("adds a type whose original has been renamed, and no unused type", async () => {
    const renamedType = buildCustomType("Choir", { id: "band" });

    const dataset = await restoreInto(buildDataset({ customTypes: [renamedType] }));

    const expectedType = buildCustomType("Band", { id: dataset.connections[0].typeId, order: 6 });
    expect(dataset.relationshipTypes).toEqual([...BUILT_IN_TYPES, renamedType, expectedType]);
  });

  test("adds a matched type again if it is deleted during the commit", async () => {
    const store = await createTestStore(buildDataset({ customTypes: [buildCustomType("Band")] }));
    const { saveChanges, loadDataset } = store.services.repository;
    const workingImplementation = saveChanges.getMockImplementation();
    saveChanges.mockImplementationOnce((changes) => {
      store.dispatch(deleteCustomType("band"));
      return workingImplementation(changes);
    });

    await restoreBytes(store, await createBackupBytes(DATASET));
    await store.flushWrites();

    const { relationshipTypes, connections } = await loadDataset();
    expect(relationshipTypes.at(-1)).toMatchObject({ id: connections[0].typeId, name: "Band" });
    expect(store.getDataset()).toMatchObject({ relationshipTypes, connections });
  });
});

describe("the state, the database and the photos are unchanged", () => {
  let store;
  let bytes;

  beforeEach(async () => {
    store = await createTestStore(DATASET);
    bytes = await createBackupBytes(DATASET);
  });

  async function expectUnchangedData() {
    await store.flushWrites();
    expect(store.getDataset()).toEqual(DATASET);
    expect(await store.services.repository.loadDataset()).toEqual(DATASET);
    expect(await store.services.photoStore.listPhotos()).toEqual(PHOTO_PATHS);
  }

  test("when the second photo is corrupt", async () => {
    // The content of a test photo is its path.
    const photoOffset = Buffer.from(bytes).indexOf("photos/second.jpg");
    bytes[photoOffset] ^= 1;

    await expect(restoreBytes(store, bytes)).rejects.toMatchObject({ code: "corruptFile" });

    await expectUnchangedData();
  });

  test("when the disk fills at the second photo", async () => {
    const { writePhoto } = store.services.photoStore;
    jest
      .spyOn(store.services.photoStore, "writePhoto")
      .mockImplementationOnce(writePhoto)
      .mockRejectedValueOnce(new Error("No space left on device"));

    await expect(restoreBytes(store, bytes)).rejects.toThrow("No space left");

    await expectUnchangedData();
  });

  test("when the commit fails", async () => {
    store.services.repository.saveChanges.mockRejectedValueOnce(new Error("disk is full"));

    await expect(restoreBytes(store, bytes)).rejects.toThrow("disk is full");

    await expectUnchangedData();
  });

  test("when the restore is cancelled while it writes a photo", async () => {
    const controller = new AbortController();
    const { writePhoto } = store.services.photoStore;
    jest.spyOn(store.services.photoStore, "writePhoto").mockImplementation((photoBytes) => {
      controller.abort();
      return writePhoto(photoBytes);
    });

    await expect(restoreBytes(store, bytes, { signal: controller.signal })).rejects.toThrow(
      "cancelled",
    );

    await expectUnchangedData();
  });
});
