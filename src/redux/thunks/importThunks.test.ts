import { listNewCandidateIds, planImport } from "@/lib/import/planImport";
import { CancellationError } from "@/utils/scheduler";
import {
  buildConnection,
  buildDataset,
  buildNetwork,
  buildPerson,
  NETWORK_ID,
} from "@test/factories";
import { buildVCard } from "@test/importFixtures";
import { UNREADABLE_IMAGE_URI } from "@test/inMemoryPhotoStore";
import { buildPickedFile } from "@test/testFiles";
import { createTestStore } from "@test/testStore";

import { previewContacts, previewFile, runImport, undoImport } from "./importThunks";
import { updateConnection } from "../slices/connectionsSlice";
import { selectPendingFitPersonIds } from "../slices/graphViewSlice";

function importNewPeople({ dispatch }, preview, options = {}) {
  const plan = planImport(preview, new Set(listNewCandidateIds(preview.people)));
  return dispatch(runImport(NETWORK_ID, plan, options));
}

async function importContacts(store, contacts, options) {
  store.services.contacts.listContacts.mockResolvedValue(contacts);
  return importNewPeople(store, await store.dispatch(previewContacts(NETWORK_ID, {})), options);
}

function previewText({ dispatch }, text) {
  return dispatch(previewFile(NETWORK_ID, buildPickedFile("people", text), {}));
}

async function importText(store, text) {
  return importNewPeople(store, await previewText(store, text));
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

  test("keeps relatives who share a phone separate, each at a position of their own", async () => {
    const store = await createStoreWith({ people: [buildPerson("Mum", { phone: "555" })] });

    await importContacts(
      store,
      ["Dad", "Gran"].map((name) => ({ id: name, name, phone: "555" })),
    );

    expect(new Set(store.getDataset().people.map(({ x, y }) => `${x},${y}`)).size).toBe(3);
  });

  test.each([
    ["added", "was imported and then renamed", { name: "Annie", sourceContactId: "1" }],
    ["possibleDuplicate", "was typed in with the same digits", { phone: "(555) 01-42" }],
    ["new", "was typed in with another phone", { phone: "555 9999" }],
    ["new", "came from another contact", { phone: "555 0142", sourceContactId: "2" }],
    ["new", "is in another network", { networkId: "family", sourceContactId: "1" }],
  ])("marks a contact as %s when the person %s", async (status, _description, overrides) => {
    const networks = [buildNetwork(), buildNetwork("Family")];
    const { dispatch, services } = await createStoreWith({
      networks,
      people: [buildPerson("Ana", overrides)],
    });
    services.contacts.listContacts.mockResolvedValue([
      { id: "1", name: "ANA", phone: "555 0142", company: "Acme" },
    ]);

    const { people } = await dispatch(previewContacts(NETWORK_ID, {}));

    expect(people).toMatchObject([{ status }]);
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

      const task = importContacts(store, [{ id: "1" }, { id: "2" }], { signal: controller.signal });

      await expect(task).rejects.toThrow(CancellationError);
      expect(store.getDataset().people).toEqual([]);
      expect(await store.services.photoStore.listPhotos()).toEqual([]);
    },
  );
});

describe("importing a file", () => {
  test("stores the bytes of an embedded photo", async () => {
    const store = await createTestStore();

    await importText(store, buildVCard("3.0", "FN:Ana", "PHOTO;ENCODING=b:/9g", "  A"));

    const [photoPath] = store.getDataset().people[0].photoUris;
    expect(await store.services.photoStore.readPhoto(photoPath)).toEqual(
      Uint8Array.of(255, 216, 0),
    );
  });

  test("adds nothing the second time, even where a value was shortened", async () => {
    const store = await createTestStore();
    const text = `Name,Phone\nAna,${"5".repeat(40)}\nBen,`;
    await importText(store, text);

    const { personIds } = await importText(store, text);

    expect(personIds).toEqual([]);
  });

  test("treats the same name at another workplace as a new person", async () => {
    const store = await createStoreWith({ people: [buildPerson("Ana", { workplace: "Acme" })] });

    const { personIds } = await importText(store, "Name,Workplace\nAna,Northwind");

    expect(personIds).toHaveLength(1);
  });

  test("releases an oversized file without reading it", async () => {
    const { dispatch } = await createTestStore();
    const file = { ...buildPickedFile("film.mov", ""), byteCount: 2 ** 30 };

    await expect(dispatch(previewFile(NETWORK_ID, file, {}))).rejects.toThrow("50 MB");

    expect(file.readBytes).not.toHaveBeenCalled();
    expect(file.releaseFile).toHaveBeenCalled();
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

    await importText(store, "From,To,Type\nana,Cy,FAMILY");

    expect(store.getDataset().connections[1]).toMatchObject({
      aId: "ana",
      bId: "cy",
      typeId: "family",
    });
  });

  test("creates a missing type once", async () => {
    const store = await createStoreWith(RECORDS);

    await importText(store, NEW_CONNECTIONS);

    expect(store.getDataset().relationshipTypes.slice(5)).toMatchObject([{ name: "Band" }]);
  });

  test("saves people, types and connections in one transaction", async () => {
    const store = await createStoreWith(RECORDS);

    await importText(store, NEW_CONNECTIONS);
    await store.flushWrites();

    expect(store.services.repository.saveChanges).toHaveBeenCalledTimes(1);
  });

  test("asks the Graph to show the new people and the newly connected ones", async () => {
    const store = await createStoreWith(RECORDS);

    const { personIds } = await importText(store, NEW_CONNECTIONS);

    expect(selectPendingFitPersonIds(store.getState())).toEqual([...personIds, "ana", "cy"]);
  });

  test("reports a pair that is already connected", async () => {
    const result = await importText(await createStoreWith(RECORDS), "From,To,Type\nBen,Ana,Band");

    expect(result).toMatchObject({
      connectionIds: [],
      typeIds: [],
      warnings: [{ kind: "existingConnection" }],
    });
  });

  test("connects a new person when a possible duplicate is ticked", async () => {
    const store = await createStoreWith(RECORDS);
    const preview = await previewText(store, "From,To\nAna,Ben");

    const plan = planImport(preview, new Set([preview.people[0].id]));
    const { personIds } = await store.dispatch(runImport(NETWORK_ID, plan, {}));

    expect(store.getDataset().connections[1]).toMatchObject({ aId: personIds[0], bId: "ben" });
  });

  test("leaves out the connections of an unticked person", async () => {
    const preview = await previewText(await createStoreWith(RECORDS), "From,To\nAna,Dev");

    expect(planImport(preview, new Set()).connections).toEqual([]);
  });

  test("reports a name that matches two people of the network", async () => {
    const store = await createStoreWith({
      people: [buildPerson("Alex"), buildPerson("Alex", { id: "alex-2" })],
    });

    const result = await importText(store, "From,To\nAlex,Ben");

    expect(result).toMatchObject({
      connectionIds: [],
      warnings: [{ kind: "ambiguousName", subject: "Alex" }],
    });
  });

  test("shortens an over-long label and reports it", async () => {
    const store = await createTestStore();

    const { warnings } = await importText(store, `From,To,Label\nAna,Ben,${"x".repeat(41)}`);

    expect(store.getDataset().connections[0].label).toHaveLength(40);
    expect(warnings).toEqual([{ kind: "truncatedValue", subject: "Ana – Ben" }]);
  });

  test("refuses more than 100 types", async () => {
    const rows = Array.from({ length: 101 }, (_, index) => `Ana,Friend ${index},Kind ${index}`);

    const task = previewText(await createTestStore(), ["From,To,Type", ...rows].join("\n"));

    await expect(task).rejects.toThrow("more than 100 types");
  });

  test("Undo removes the new people, connections and types", async () => {
    const store = await createStoreWith(RECORDS);
    const result = await importText(store, NEW_CONNECTIONS);

    store.dispatch(undoImport(result));

    expect(store.getDataset()).toEqual(buildDataset(RECORDS));
  });

  test("Undo keeps a new type that another connection has since used", async () => {
    const store = await createStoreWith(RECORDS);
    const result = await importText(store, NEW_CONNECTIONS);
    store.dispatch(updateConnection({ id: "ana-ben", changes: { typeId: result.typeIds[0] } }));

    store.dispatch(undoImport(result));

    expect(store.getDataset().relationshipTypes.at(-1).name).toBe("Band");
  });
});
