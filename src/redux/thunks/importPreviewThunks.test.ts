import { buildDataset, buildNetwork, buildPerson, NETWORK_ID } from "@test/factories";
import { buildPickedFile } from "@test/testFiles";
import { previewFileContent } from "@test/testImports";
import { createTestStore } from "@test/testStore";

import { previewContacts, previewFile } from "./importPreviewThunks";

test.each([
  ["added", "was imported and then renamed", { name: "Annie", sourceContactId: "1" }],
  ["possibleDuplicate", "was typed in with the same digits", { phone: "(555) 01-42" }],
  ["new", "was typed in with another phone", { phone: "555 9999" }],
  ["new", "came from another contact", { phone: "555 0142", sourceContactId: "2" }],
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

test("previewFile releases an oversized file without reading it", async () => {
  const { dispatch } = await createTestStore();
  const file = { ...buildPickedFile("film.mov", ""), byteCount: 2 ** 30 };

  await expect(dispatch(previewFile(NETWORK_ID, file, {}))).rejects.toThrow("50 MB");

  expect(file.readBytes).not.toHaveBeenCalled();
  expect(file.releaseFile).toHaveBeenCalled();
});

test("previewFile refuses more than 100 types", async () => {
  const rows = Array.from({ length: 101 }, (_, index) => `Ana,Friend ${index},Kind ${index}`);

  const task = previewFileContent(await createTestStore(), ["From,To,Type", ...rows].join("\n"));

  await expect(task).rejects.toThrow("more than 100 types");
});
