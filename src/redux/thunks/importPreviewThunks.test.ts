import { buildDataset, buildNetwork, buildPerson, NETWORK_ID } from "@test/factories";
import { buildVCard } from "@test/importFixtures";
import { previewFileContent } from "@test/testImports";
import { createTestStore } from "@test/testStore";

import { previewContacts } from "./importPreviewThunks";

test.each([
  ["added", "was imported and then renamed", { name: "Annie", sourceContactId: "1" }],
  ["possibleDuplicate", "was typed in with the same digits", { phone: "(555) 01-42" }],
  ["new", "was typed in with another phone", { phone: "555 9999" }],
  [
    "possibleDuplicate",
    "has a contact id that Android has since replaced",
    { phone: "555 0142", sourceContactId: "2" },
  ],
  ["new", "is in another network", { networkId: "family", sourceContactId: "1" }],
])(
  "previewContacts marks a contact as %s when the person %s",
  async (status, _description, overrides) => {
    const networks = [buildNetwork(), buildNetwork("Family")];
    const dataset = buildDataset({ networks, people: [buildPerson("Ana", overrides)] });
    const { dispatch, services } = await createTestStore(dataset);
    services.contacts.listContacts.mockResolvedValue([
      { id: "1", name: "ANA", phone: "555 0142", company: "Acme" },
    ]);

    const { people } = await dispatch(previewContacts(NETWORK_ID, {}));

    expect(people).toMatchObject([{ status }]);
  },
);

test("previewSource refuses more than 100 types", async () => {
  const rows = Array.from({ length: 101 }, (_, index) => `Ana,Friend ${index},Kind ${index}`);

  const task = previewFileContent(await createTestStore(), ["From,To,Type", ...rows].join("\n"));

  await expect(task).rejects.toThrow("more than 100 types");
});

test("previewSource refuses more than 2,000 groups", async () => {
  const cards = Array.from({ length: 2001 }, (_, index) =>
    buildVCard("3.0", `FN:Friend ${index}`, `CATEGORIES:Club ${index}`),
  );

  const task = previewFileContent(await createTestStore(), cards.join("\n"));

  await expect(task).rejects.toThrow("more than 2,000 groups");
});
