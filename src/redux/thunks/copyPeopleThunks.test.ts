import { CancellationError } from "@/utils/cancellation";
import { buildConnection, buildDataset, buildNetwork, buildPerson } from "@test/factories";
import { createTestStore } from "@test/testStore";

import { deleteNetwork } from "../actions";
import { copyPeople } from "./copyPeopleThunks";

const PHOTO_PATHS = ["photos/first.jpg", "photos/second.jpg"];
const DATASET = buildDataset({
  networks: [buildNetwork("Work"), buildNetwork("Home", { order: 1 })],
  people: [
    buildPerson("Ana", { notes: "Climbs", photoUris: PHOTO_PATHS, mainPhotoIndex: 1 }),
    buildPerson("Ben"),
    buildPerson("Cleo"),
  ],
  connections: [
    buildConnection("ana", "ben", { typeId: "family", strength: "weak", label: "cousin" }),
    buildConnection("ana", "cleo"),
  ],
});
const REQUEST = { sourceNetworkId: "work", targetNetworkId: "home", personIds: ["ana", "ben"] };

test("copyPeople copies the people and only the connections among them", async () => {
  const { dispatch, getDataset } = await createTestStore(DATASET);

  const [ana, ben] = await dispatch(copyPeople(REQUEST));

  expect(getDataset()).toMatchObject({
    people: [
      ...DATASET.people,
      { networkId: "home", name: "Ana", notes: "Climbs", mainPhotoIndex: 1 },
      { networkId: "home", name: "Ben", mainPhotoIndex: 0 },
    ],
    connections: [
      ...DATASET.connections,
      {
        networkId: "home",
        aId: ana.id,
        bId: ben.id,
        typeId: "family",
        strength: "weak",
        label: "cousin",
      },
    ],
  });
});

test("a copy keeps its photos after the original is deleted", async () => {
  const { dispatch, flushWrites, services } = await createTestStore(DATASET);
  const expectedPhotos = await Promise.all(PHOTO_PATHS.map(services.photoStore.readPhoto));
  const [ana] = await dispatch(copyPeople(REQUEST));

  dispatch(deleteNetwork("work"));
  await flushWrites();

  expect(await Promise.all(ana.photoUris.map(services.photoStore.readPhoto))).toEqual(
    expectedPhotos,
  );
});

test("copyPeople omits a missing photo file and keeps the main photo", async () => {
  const { dispatch, services } = await createTestStore(DATASET);
  await services.photoStore.deletePhotos([PHOTO_PATHS[0]]);

  const [ana] = await dispatch(copyPeople(REQUEST));

  expect(ana).toMatchObject({ photoUris: [expect.any(String)], mainPhotoIndex: 0 });
});

test("a failed photo write leaves no record and no file", async () => {
  const { dispatch, getDataset, services } = await createTestStore(DATASET);
  const { writePhoto, listPhotos } = services.photoStore;
  jest
    .spyOn(services.photoStore, "writePhoto")
    .mockImplementationOnce(writePhoto)
    .mockRejectedValue(new Error("ENOSPC"));

  await expect(dispatch(copyPeople(REQUEST))).rejects.toThrow("ENOSPC");

  expect(getDataset()).toEqual(DATASET);
  expect(await listPhotos()).toEqual(PHOTO_PATHS);
});

test.each(PHOTO_PATHS)("a cancellation at %s leaves no record and no file", async (photoPath) => {
  const { dispatch, getDataset, services } = await createTestStore(DATASET);
  const { readPhoto, listPhotos } = services.photoStore;
  const controller = new AbortController();
  jest.spyOn(services.photoStore, "readPhoto").mockImplementation((path) => {
    if (path === photoPath) controller.abort();
    return readPhoto(path);
  });

  const result = dispatch(copyPeople(REQUEST, { signal: controller.signal }));

  await expect(result).rejects.toThrow(CancellationError);
  expect(getDataset()).toEqual(DATASET);
  expect(await listPhotos()).toEqual(PHOTO_PATHS);
});
