import { buildDataset, buildNetwork, buildPerson, NETWORK_ID } from "@test/factories";
import { createTestStore } from "@test/testStore";

import { createPeople, editPerson } from "./personThunks";

const DRAFT = { name: "Ana", photoUris: [], mainPhotoIndex: 0 };

test("createPeople places a person within the jitter of the viewport centre", async () => {
  const network = buildNetwork("Work", { viewport: { x: 900, y: -400, zoom: 2 } });
  const { dispatch } = await createTestStore(buildDataset({ networks: [network] }));

  const [person] = dispatch(createPeople(NETWORK_ID, [DRAFT]));

  expect(Math.hypot(person.x - 900, person.y + 400)).toBeLessThan(30);
});

test("editPerson advances updatedAt", async () => {
  const ana = buildPerson("Ana");
  const { dispatch, getDataset } = await createTestStore(buildDataset({ people: [ana] }));

  dispatch(editPerson(ana.id, DRAFT));

  const [{ updatedAt }] = getDataset().people;
  expect(Date.parse(updatedAt)).toBeGreaterThan(Date.parse(ana.updatedAt));
});
