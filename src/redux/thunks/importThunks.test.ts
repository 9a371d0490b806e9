import { getDistance } from "@/lib/graph/geometry";
import { planImport } from "@/lib/import/planImport";
import { CancellationError } from "@/utils/cancellation";
import {
  buildConnection,
  buildDataset,
  buildGroup,
  buildNetwork,
  buildPerson,
  NETWORK_ID,
} from "@test/factories";
import { buildVCard } from "@test/importFixtures";
import { UNREADABLE_IMAGE_URI } from "@test/inMemoryPhotoStore";
import {
  copyNewPeople,
  importFileContent,
  importNewPeople,
  previewFileContent,
} from "@test/testImports";
import { createTestStore } from "@test/testStore";

import { undoStep } from "./historyThunks";
import { previewContacts } from "./importPreviewThunks";
import { runImport } from "./importThunks";
import { selectCameraRequest } from "../slices/graphViewSlice";

const FULL_DISK_ERROR = new Error("ENOSPC: No space left on device");

async function importContacts(store, contacts, options) {
  store.services.contacts.listContacts.mockResolvedValue(contacts);
  return importNewPeople(store, await store.dispatch(previewContacts(NETWORK_ID, {})), options);
}

function createStoreWith(records) {
  return createTestStore(buildDataset(records));
}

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
    const store = await createStoreWith({ people: [buildPerson("Mum", { phone: "555" })] });
    const contacts = ["Dad", "Gran"].map((name) => ({ id: name, name, phone: "555" }));

    await importContacts(store, contacts);

    expect(store.getDataset().people.map(({ name }) => name)).toEqual(["Mum", "Dad", "Gran"]);
  });

  test("gives each person a distinct position", async () => {
    const store = await createStoreWith({ people: [buildPerson("Mum")] });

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

  test("adds nothing the second time, even where a value was shortened", async () => {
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

describe("importing connections", () => {
  const RECORDS = {
    people: [buildPerson("Ana", { phone: "555" }), buildPerson("Ben"), buildPerson("Cy")],
    connections: [buildConnection("ana", "ben")],
  };
  const NEW_CONNECTIONS = "From,To,Type\nAna,Cy,Band\nAna,Dev,band";

  test("connects people of the network by name, with an existing type", async () => {
    const store = await createStoreWith(RECORDS);

    await importFileContent(store, "From,To,Type\nana,Cy,FAMILY");

    expect(store.getDataset().connections[1]).toMatchObject({
      aId: "ana",
      bId: "cy",
      typeId: "family",
    });
  });

  test("creates a missing type once", async () => {
    const store = await createStoreWith(RECORDS);

    await importFileContent(store, NEW_CONNECTIONS);

    const customTypes = store.getDataset().relationshipTypes.filter(({ builtIn }) => !builtIn);
    expect(customTypes).toMatchObject([{ name: "Band" }]);
  });

  test("saves people, types and connections in one transaction", async () => {
    const store = await createStoreWith(RECORDS);

    await importFileContent(store, NEW_CONNECTIONS);
    await store.flushWrites();

    expect(store.services.repository.saveChanges).toHaveBeenCalledTimes(1);
  });

  test("asks the Graph to show the new people and the newly connected ones", async () => {
    const store = await createStoreWith(RECORDS);

    await importFileContent(store, NEW_CONNECTIONS);

    const { positions } = selectCameraRequest(store.getState(), NETWORK_ID);
    expect(positions.map(({ name }) => name)).toEqual(["Ana", "Cy", "Dev"]);
  });

  test("reports a pair that is already connected", async () => {
    const result = await importFileContent(
      await createStoreWith(RECORDS),
      "From,To,Type\nBen,Ana,Band",
    );

    expect(result).toMatchObject({
      connectionCount: 0,
      warnings: [{ kind: "existingConnection" }],
    });
  });

  test("connects a new person when a possible duplicate is selected", async () => {
    const store = await createStoreWith(RECORDS);
    const preview = await previewFileContent(store, "From,To\nAna,Ben");

    const plan = planImport(preview, new Set([preview.people[0].id]));
    const { personIds } = await store.dispatch(runImport(NETWORK_ID, plan, {}));

    expect(store.getDataset().connections[1]).toMatchObject({ aId: personIds[0], bId: "ben" });
  });

  test("leaves out the connections of an unselected person", async () => {
    const preview = await previewFileContent(await createStoreWith(RECORDS), "From,To\nAna,Dev");

    expect(planImport(preview, new Set()).connections).toEqual([]);
  });

  test("reports a name that matches two people of the network", async () => {
    const store = await createStoreWith({
      people: [buildPerson("Alex"), buildPerson("Alex", { id: "alex-2" })],
    });

    const result = await importFileContent(store, "From,To\nAlex,Ben");

    expect(result).toMatchObject({
      connectionCount: 0,
      warnings: [{ kind: "ambiguousName", subject: "Alex" }],
    });
  });

  test("shortens an over-long label and reports it", async () => {
    const store = await createTestStore();

    const { warnings } = await importFileContent(store, `From,To,Label\nAna,Ben,${"x".repeat(41)}`);

    expect(store.getDataset().connections[0].label).toHaveLength(40);
    expect(warnings).toEqual([{ kind: "truncatedValue", subject: "Ana – Ben" }]);
  });

  test("Undo removes the new people, connections and types", async () => {
    const store = await createStoreWith(RECORDS);
    await importFileContent(store, NEW_CONNECTIONS);

    store.dispatch(undoStep());

    expect(store.getDataset()).toEqual(buildDataset(RECORDS));
  });

  test("Undo keeps a new type that another network has since used", async () => {
    const people = ["Eva", "Flo"].map((name) => buildPerson(name, { networkId: "home" }));
    const networks = [buildNetwork(), buildNetwork("Home", { order: 1 })];
    const store = await createStoreWith({ networks, people: [...RECORDS.people, ...people] });
    const { personIds } = await importFileContent(store, NEW_CONNECTIONS);
    const request = { sourceNetworkId: NETWORK_ID, targetNetworkId: "home" };
    await copyNewPeople(store, { ...request, personIds: ["ana", ...personIds] });

    store.dispatch(undoStep());

    expect(store.getDataset().relationshipTypes.at(-1).name).toBe("Band");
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
    const store = await createStoreWith({ people });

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
    const store = await createStoreWith({ groups: [buildGroup("CHOIR")] });

    await importContacts(store, CONTACTS.slice(0, 1));

    expect(store.getDataset()).toMatchObject({
      groups: [{ id: "choir" }],
      people: [{ groupIds: ["choir"] }],
    });
  });
});

describe("filling in missing details", () => {
  const CARD = buildVCard("3.0", "FN:Ana", "ORG:Acme", "TEL:555 0100", "PHOTO;ENCODING=b:/9gA");

  test("adds the missing values and replaces none", async () => {
    const store = await createStoreWith({ people: [buildPerson("ana", { workplace: "Mill" })] });

    await importFileContent(store, CARD, { shouldFillDetails: true });

    expect(store.getDataset().people).toMatchObject([
      { name: "ana", workplace: "Mill", phone: "555 0100", photoUris: [expect.any(String)] },
    ]);
  });

  test("stores no photo for a person who has one", async () => {
    const people = [buildPerson("Ana", { photoUris: ["photos/ana.jpg"] })];
    const store = await createStoreWith({ people });

    await importFileContent(store, CARD, { shouldFillDetails: true });

    expect(await store.services.photoStore.listPhotos()).toEqual(["photos/ana.jpg"]);
  });

  test.each([
    ["gives a connection its missing role", "Name,Mother\nBen,Ana", {}, true, "parent"],
    ["takes a role from a list", "From,To,Role\nAna,Ben,Parent", {}, true, "parent"],
    ["replaces no role", "Name,Mother\nBen,Ana", { role: "sibling" }, true, "sibling"],
    ["adds no role until it is chosen", "Name,Mother\nBen,Ana", {}, false, undefined],
  ])("%s", async (_name, text, existingRole, shouldFillDetails, expectedRole) => {
    const store = await createStoreWith({
      people: [buildPerson("Ana"), buildPerson("Ben")],
      connections: [buildConnection("ben", "ana", existingRole)],
    });

    await importFileContent(store, text, { shouldFillDetails });

    const [{ role, fromPersonId }] = store.getDataset().connections;
    expect([role, fromPersonId]).toEqual([
      expectedRole,
      expectedRole === "parent" ? "ana" : undefined,
    ]);
  });

  test("completes a new person from their repeated entry", async () => {
    const store = await createTestStore();
    const text = `${CARD}\n${buildVCard("3.0", "FN:Ana", "TITLE:Chef")}`;

    await importFileContent(store, text, { shouldFillDetails: true });

    expect(store.getDataset().people).toMatchObject([{ workplace: "Acme", jobTitle: "Chef" }]);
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
