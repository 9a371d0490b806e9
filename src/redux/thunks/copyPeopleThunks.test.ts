import { getDistance } from "@/lib/graph/geometry";
import { CancellationError } from "@/utils/cancellation";
import {
  buildConnection,
  buildDataset,
  buildGroup,
  buildNetwork,
  buildPerson,
} from "@test/factories";
import { copyNewPeople } from "@test/testImports";
import { createTestStore } from "@test/testStore";

import { deleteNetwork } from "../actions";
import { movePerson } from "./personThunks";
import { setHighlight } from "../slices/graphViewSlice";

const PHOTO_PATHS = ["photos/first.jpg", "photos/second.jpg"];
const ANA_DETAILS = { jobTitle: "Chef", email: "ana@example.com", notes: "Climbs", isMe: true };
const DATASET = buildDataset({
  networks: [buildNetwork("Work"), buildNetwork("Home", { order: 1 })],
  people: [
    buildPerson("Ana", {
      ...ANA_DETAILS,
      photoUris: PHOTO_PATHS,
      mainPhotoIndex: 1,
      groupIds: ["team", "choir"],
    }),
    buildPerson("Ben", { x: 300, y: -40, groupIds: ["team"] }),
    buildPerson("Cleo", { groupIds: ["band"] }),
  ],
  connections: [
    buildConnection("ana", "ben", {
      typeId: "family",
      strength: "weak",
      label: "step",
      role: "parent",
      fromPersonId: "ben",
    }),
    buildConnection("ana", "cleo"),
  ],
  groups: [buildGroup("Band"), buildGroup("Choir"), buildGroup("Team", { colorHex: "#123456" })],
});
const REQUEST = { sourceNetworkId: "work", targetNetworkId: "home", personIds: ["ana", "ben"] };

function createStoreWithTargetPeople(...people) {
  const targetPeople = people.map((person) => ({
    ...person,
    id: `home-${person.id}`,
    networkId: "home",
  }));
  return createTestStore({ ...DATASET, people: [...DATASET.people, ...targetPeople] });
}

/** Resolves to the records that the target network has afterwards. */
async function copyToTarget(store, options) {
  await copyNewPeople(store, REQUEST, options);
  return store.getState().contents.home;
}

test("a copy has every field of the original", async () => {
  const { people } = await copyToTarget(await createTestStore(DATASET));

  expect(people).toMatchObject([
    { name: "Ana", ...ANA_DETAILS, mainPhotoIndex: 1 },
    { name: "Ben" },
  ]);
});

test("only the connections among the copies are copied, with the direction of their role", async () => {
  const { people, connections } = await copyToTarget(await createTestStore(DATASET));

  const [aId, bId] = people.map(({ id }) => id);
  expect(connections).toMatchObject([
    {
      aId,
      bId,
      typeId: "family",
      strength: "weak",
      label: "step",
      role: "parent",
      fromPersonId: bId,
    },
  ]);
});

test("a copy is in copies of the original's groups, and drawn in the same one", async () => {
  const { people, groups } = await copyToTarget(await createTestStore(DATASET));

  expect(groups).toMatchObject([{ name: "Choir" }, { name: "Team", colorHex: "#123456" }]);
  expect(people[0].groupIds).toEqual([groups[1].id, groups[0].id]);
});

test("copies keep their relative positions", async () => {
  const { people } = await copyToTarget(await createStoreWithTargetPeople(buildPerson("Mum")));

  const [, ana, ben] = people;
  expect([ben.x - ana.x, ben.y - ana.y]).toEqual([300, -40]);
});

test("copies do not cover a person of the target network", async () => {
  const { people } = await copyToTarget(await createStoreWithTargetPeople(buildPerson("Mum")));

  const [mum, ...copies] = people;
  expect(Math.min(...copies.map((copy) => getDistance(copy, mum)))).toBeGreaterThan(104);
});

test("a possible duplicate is not copied, and its connections go to the person it matches", async () => {
  const store = await createStoreWithTargetPeople(buildPerson("Ben"));

  const { people, connections } = await copyToTarget(store);

  expect(people.map(({ name }) => name)).toEqual(["Ben", "Ana"]);
  expect(connections).toMatchObject([{ aId: people[1].id, bId: "home-ben" }]);
});

test("copying leaves the view and the history of the source network as they are", async () => {
  const store = await createTestStore(DATASET);
  store.dispatch(movePerson("work", { id: "cleo", x: 9, y: 9 }));
  store.dispatch(
    setHighlight({ networkId: "work", highlight: { kind: "group", groupId: "team" } }),
  );
  const { graphView, history } = store.getState();

  await copyToTarget(store);

  expect(store.getState().graphView).toBe(graphView);
  expect(store.getState().history).toBe(history);
});

test("a copy keeps its photos after the original is deleted", async () => {
  const store = await createTestStore(DATASET);
  const { readPhoto } = store.services.photoStore;
  const expectedPhotos = await Promise.all(PHOTO_PATHS.map(readPhoto));
  const { people } = await copyToTarget(store);

  store.dispatch(deleteNetwork("work"));
  await store.flushWrites();

  expect(await Promise.all(people[0].photoUris.map(readPhoto))).toEqual(expectedPhotos);
});

test("a copy omits a missing photo file and keeps the main photo", async () => {
  const store = await createTestStore(DATASET);
  await store.services.photoStore.deletePhotos([PHOTO_PATHS[0]]);

  const { people } = await copyToTarget(store);

  expect(people[0]).toMatchObject({ photoUris: [expect.any(String)], mainPhotoIndex: 0 });
});

function failRecordWrite({ repository }) {
  repository.saveChanges.mockRejectedValue(new Error("ENOSPC"));
}

function failSecondPhotoWrite({ photoStore }) {
  const { writePhoto } = photoStore;
  const spy = jest.spyOn(photoStore, "writePhoto");
  spy.mockImplementationOnce(writePhoto).mockRejectedValue(new Error("ENOSPC"));
}

test.each([
  ["the records", failRecordWrite],
  ["a photo", failSecondPhotoWrite],
])("a failure to write %s leaves no record and no file", async (_name, injectFailure) => {
  const store = await createTestStore(DATASET);
  injectFailure(store.services);

  await expect(copyToTarget(store)).rejects.toThrow("ENOSPC");

  expect(store.getDataset()).toEqual(DATASET);
  expect(await store.services.photoStore.listPhotos()).toEqual(PHOTO_PATHS);
});

test.each(PHOTO_PATHS)("a cancellation at %s leaves no record and no file", async (photoPath) => {
  const store = await createTestStore(DATASET);
  const { readPhoto, listPhotos } = store.services.photoStore;
  const controller = new AbortController();
  jest.spyOn(store.services.photoStore, "readPhoto").mockImplementation((path) => {
    if (path === photoPath) controller.abort();
    return readPhoto(path);
  });

  await expect(copyToTarget(store, { signal: controller.signal })).rejects.toThrow(
    CancellationError,
  );

  expect(store.getDataset()).toEqual(DATASET);
  expect(await listPhotos()).toEqual(PHOTO_PATHS);
});
