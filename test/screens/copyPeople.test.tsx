import { screen } from "@testing-library/react-native";

import { pressButton, pressByRole } from "@test/app";
import { buildDataset, buildNetwork, buildPerson } from "@test/factories";
import { launchPeople, selectPeople } from "@test/people";

const DATASET = buildDataset({
  networks: [buildNetwork(), buildNetwork("Home", { order: 1 })],
  people: [
    buildPerson("Ana"),
    buildPerson("Ben"),
    buildPerson("Ben", { id: "home-ben", networkId: "home" }),
  ],
});

async function startCopy() {
  const { repository } = await launchPeople(DATASET);
  await selectPeople("Ana", "Ben");
  await pressButton("Copy to another network");
  await pressButton("Copy");
  return repository;
}

test("a possible duplicate is listed first and unticked before anything is copied", async () => {
  await startCopy();

  const [firstRow] = screen.getAllByRole("checkbox");
  expect(firstRow).toHaveAccessibleName("Ben, Possible duplicate");
  expect(firstRow).not.toBeChecked();
});

test("a ticked possible duplicate is copied as a separate person", async () => {
  const repository = await startCopy();

  await pressByRole("checkbox", "Ben, Possible duplicate");
  await pressButton("Copy 2 people");

  const { people } = await repository.loadDataset();
  expect(people.filter(({ networkId }) => networkId === "home")).toHaveLength(3);
});
