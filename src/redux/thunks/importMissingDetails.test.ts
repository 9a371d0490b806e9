import { buildConnection, buildDataset, buildPerson } from "@test/factories";
import { buildVCard } from "@test/importFixtures";
import { importFileContent } from "@test/testImports";
import { createTestStore } from "@test/testStore";

describe("filling in missing details", () => {
  const CARD = buildVCard("3.0", "FN:Ana", "ORG:Acme", "TEL:555 0100", "PHOTO;ENCODING=b:/9gA");

  test("adds the missing values and replaces none", async () => {
    const store = await createTestStore(
      buildDataset({ people: [buildPerson("ana", { workplace: "Mill" })] }),
    );

    await importFileContent(store, CARD, { shouldFillDetails: true });

    expect(store.getDataset().people).toMatchObject([
      { name: "ana", workplace: "Mill", phone: "555 0100", photoUris: [expect.any(String)] },
    ]);
  });

  test("stores no photo for a person who has one", async () => {
    const people = [buildPerson("Ana", { photoUris: ["photos/ana.jpg"] })];
    const store = await createTestStore(buildDataset({ people }));

    await importFileContent(store, CARD, { shouldFillDetails: true });

    expect(await store.services.photoStore.listPhotos()).toEqual(["photos/ana.jpg"]);
  });

  test.each([
    ["gives a connection its missing role", "Name,Mother\nBen,Ana", {}, true, "parent"],
    ["takes a role from a list", "From,To,Role\nAna,Ben,Parent", {}, true, "parent"],
    ["replaces no role", "Name,Mother\nBen,Ana", { role: "sibling" }, true, "sibling"],
    ["adds no role until it is chosen", "Name,Mother\nBen,Ana", {}, false, undefined],
  ])("%s", async (_name, text, existingRole, shouldFillDetails, expectedRole) => {
    const store = await createTestStore(
      buildDataset({
        people: [buildPerson("Ana"), buildPerson("Ben")],
        connections: [buildConnection("ben", "ana", existingRole)],
      }),
    );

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
