import { getDistance } from "@/lib/graph/geometry";
import { CancellationError } from "@/utils/cancellation";
import { buildDataset, buildGroup, buildPerson } from "@test/factories";
import { buildVCard } from "@test/importFixtures";
import { UNREADABLE_IMAGE_URI } from "@test/inMemoryPhotoStore";
import { importContacts, importFileContent } from "@test/testImports";
import { createTestStore } from "@test/testStore";

import { undoStep } from "./historyThunks";

const FULL_DISK_ERROR = new Error("ENOSPC: No space left on device");

describe("importing contacts", () => {
  test("names a nameless contact after its phone, or Unnamed", async () => {
    const store = await createTestStore();

    await importContacts(store, [
      { id: "1", phone: "555" },
      { id: "2", company: "Acme" },
    ]);

    expect(store.getDataset().people).toMatchObject([
      { name: "555" },
      { name: "Unnamed", workplace: "Acme" },
    ]);
  });

  test("keeps people who share a phone separate", async () => {
    const store = await createTestStore(
      buildDataset({ people: [buildPerson("Mum", { phone: "555" })] }),
    );
    const contacts = ["Dad", "Gran"].map((name) => ({ id: name, name, phone: "555" }));

    await importContacts(store, contacts);

    expect(store.getDataset().people.map(({ name }) => name)).toEqual(["Mum", "Dad", "Gran"]);
  });

  test("gives each person a distinct position", async () => {
    const store = await createTestStore(buildDataset({ people: [buildPerson("Mum")] }));

    await importContacts(store, [
      { id: "1", name: "Ana" },
      { id: "2", name: "Ben" },
    ]);

    const positionKeys = store.getDataset().people.map(({ x, y }) => `${x},${y}`);
    expect(new Set(positionKeys).size).toBe(3);
  });

  test("imports a contact whose image fails, and reports it", async () => {
    const store = await createTestStore();
    store.services.contacts.getImageUri.mockResolvedValue(UNREADABLE_IMAGE_URI);

    const { warnings } = await importContacts(store, [{ id: "1", name: "Ana" }]);

    expect(store.getDataset().people).toMatchObject([{ name: "Ana", photoUris: [] }]);
    expect(warnings).toEqual([{ kind: "failedPhoto", subject: "Ana" }]);
  });

  test.each(["1", "2"])(
    "leaves no person and no file when cancelled at contact %s of 2",
    async (contactId) => {
      const store = await createTestStore();
      const controller = new AbortController();
      store.services.contacts.getImageUri.mockImplementation(async (id) => {
        if (id === contactId) controller.abort();
        return "file:///cache/contact.jpg";
      });

      const task = importContacts(
        store,
        [
          { id: "1", name: "Ana" },
          { id: "2", name: "Ben" },
        ],
        { signal: controller.signal },
      );

      await expect(task).rejects.toThrow(CancellationError);
      expect(store.getDataset().people).toEqual([]);
      expect(await store.services.photoStore.listPhotos()).toEqual([]);
    },
  );
});

describe("importing a file", () => {
  test("stores the bytes of an embedded photo", async () => {
    const store = await createTestStore();

    await importFileContent(store, buildVCard("3.0", "FN:Ana", "PHOTO;ENCODING=b:/9g", "  A"));

    const [photoPath] = store.getDataset().people[0].photoUris;
    expect(await store.services.photoStore.readPhoto(photoPath)).toEqual(
      Uint8Array.of(255, 216, 0),
    );
  });

  test("adds nothing the second time, even where a value was truncated", async () => {
    const store = await createTestStore();
    const text = `Name,Phone\nAna,${"5".repeat(40)}\nBen,`;
    await importFileContent(store, text);

    const { personIds } = await importFileContent(store, text);

    expect(personIds).toEqual([]);
  });

  test("stores the job title and the email in their fields", async () => {
    const store = await createTestStore();

    await importFileContent(
      store,
      buildVCard("3.0", "FN:Ana", "TITLE:Chef", "EMAIL:a@example.com"),
    );

    expect(store.getDataset().people).toMatchObject([{ jobTitle: "Chef", email: "a@example.com" }]);
  });
});

describe("building a map", () => {
  const CONTACTS = ["Choir", "Rowing"].flatMap((groupName) =>
    ["Ana", "Ben", "Cy", "Dev"].map((givenName) => ({
      id: `${givenName} ${groupName}`,
      name: `${givenName} ${groupName}`,
      groupNames: [groupName],
      relations: givenName === "Ana" ? [{ label: "mother", name: `Ben ${groupName}` }] : [],
    })),
  );

  test("an empty network ends with each person nearest to a member of their group", async () => {
    const store = await createTestStore();

    await importContacts(store, CONTACTS);

    const { people } = store.getDataset();
    const findNearest = (person) =>
      people.toSorted((a, b) => getDistance(a, person) - getDistance(b, person))[1];
    expect(people.map((person) => findNearest(person).groupIds)).toEqual(
      people.map(({ groupIds }) => groupIds),
    );
  });

  test("one Undo removes a laid-out import with its groups", async () => {
    const store = await createTestStore();
    await importContacts(store, CONTACTS);

    store.dispatch(undoStep());

    expect(store.getDataset()).toEqual(buildDataset());
  });

  test("a network with people keeps their positions", async () => {
    const people = [buildPerson("Mum", { x: 7, y: 9 })];
    const store = await createTestStore(buildDataset({ people }));

    await importContacts(store, CONTACTS);

    expect(store.getDataset().people[0]).toEqual(people[0]);
  });

  test("a stated mother is stored as the parent", async () => {
    const store = await createTestStore();

    await importContacts(store, CONTACTS.slice(0, 2));

    const { people, connections } = store.getDataset();
    expect(connections).toMatchObject([
      { role: "parent", fromPersonId: people[1].id, typeId: "family" },
    ]);
  });

  test("a label joins the network's group of that name", async () => {
    const store = await createTestStore(buildDataset({ groups: [buildGroup("CHOIR")] }));

    await importContacts(store, CONTACTS.slice(0, 1));

    expect(store.getDataset()).toMatchObject({
      groups: [{ id: "choir" }],
      people: [{ groupIds: ["choir"] }],
    });
  });
});

describe("on a full disk", () => {
  const CONTACTS = ["Ana", "Ben"].map((name) => ({ id: name, name }));

  function failRecordWrite({ repository }) {
    repository.saveChanges.mockRejectedValue(FULL_DISK_ERROR);
  }

  function failSecondPhotoWrite({ photoStore }) {
    const { importImage } = photoStore;
    const spy = jest.spyOn(photoStore, "importImage");
    spy.mockImplementationOnce(importImage).mockRejectedValue(FULL_DISK_ERROR);
  }

  test.each([
    ["the records", failRecordWrite],
    ["a photo", failSecondPhotoWrite],
  ])("a failure to write %s leaves no person and no file", async (_name, injectFailure) => {
    const store = await createTestStore();
    store.services.contacts.getImageUri.mockResolvedValue("file:///cache/contact.jpg");
    injectFailure(store.services);

    await expect(importContacts(store, CONTACTS)).rejects.toThrow(FULL_DISK_ERROR);

    expect(store.getDataset()).toEqual(buildDataset());
    expect(await store.services.photoStore.listPhotos()).toEqual([]);
  });
});
