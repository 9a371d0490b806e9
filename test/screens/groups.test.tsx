import { screen } from "@testing-library/react-native";

import { chooseMenuItem, pressButton, pressByRole, typeText } from "@test/app";
import { buildDataset, buildGroup, buildPerson } from "@test/factories";
import { launchGraph, tapPerson } from "@test/graph";
import { launchPeople, selectPeople } from "@test/people";

const DATASET = buildDataset({
  people: [
    buildPerson("Ana", { x: -100, groupIds: ["choir", "acme"] }),
    buildPerson("Ben", { x: 100, groupIds: ["choir"] }),
    buildPerson("Cleo", { y: 150 }),
  ],
  groups: [buildGroup("Choir"), buildGroup("Acme", { colorHex: "#4A90E2" })],
});

/** Returns the names of each person's groups, by the person's name. */
async function loadGroupNames({ repository }) {
  const { people, groups } = await repository.loadDataset();
  const getGroupName = (groupId) => groups.find(({ id }) => id === groupId).name;
  return Object.fromEntries(people.map(({ name, groupIds }) => [name, groupIds.map(getGroupName)]));
}

async function launchGroups() {
  const services = await launchGraph(DATASET);
  await pressButton("2 groups");
  return services;
}

async function launchChoirCard() {
  const services = await launchGroups();
  await pressButton(/^Choir, 2 people/);
  return services;
}

async function launchPersonEditor(name) {
  const services = await launchGraph(DATASET);
  await tapPerson(name);
  await pressButton("Edit");
  return services;
}

describe("from Select in People", () => {
  test("a new group gets the selected people", async () => {
    const services = await launchPeople(DATASET);
    await selectPeople("Ben", "Cleo");
    await chooseMenuItem("Add to a group", "New group…");

    await typeText("Name", "Climbing");
    await pressButton("Save");

    expect(await loadGroupNames(services)).toMatchObject({
      Ben: ["Choir", "Climbing"],
      Cleo: ["Climbing"],
    });
  });

  test("people join an existing group", async () => {
    const services = await launchPeople(DATASET);
    await selectPeople("Cleo");

    await chooseMenuItem("Add to a group", "Acme");

    expect((await loadGroupNames(services)).Cleo).toEqual(["Acme"]);
  });

  test("the message counts only those who were not yet members", async () => {
    await launchPeople(DATASET);
    await selectPeople("Ana", "Cleo");

    await chooseMenuItem("Add to a group", "Acme");

    expect(screen.getByText("1 person added to Acme")).toBeOnTheScreen();
  });
});

describe("from the Graph's chip", () => {
  test("a new group asks for its members", async () => {
    const services = await launchGroups();
    await pressButton("New group");
    await typeText("Name", "Climbing");
    await pressButton("Save");

    await pressByRole("checkbox", "Cleo");
    await pressButton("Save");

    expect((await loadGroupNames(services)).Cleo).toEqual(["Climbing"]);
  });

  test("a group's row lists its members by name", async () => {
    await launchGraph({ ...DATASET, people: DATASET.people.toReversed() });

    await pressButton("2 groups");

    expect(screen.getByText("2 people · Ana, Ben")).toBeOnTheScreen();
  });

  test("a name that is in use is refused", async () => {
    await launchGroups();
    await pressButton("New group");

    await typeText("Name", "choir");
    await pressButton("Save");

    expect(screen.getByText("You already have a group with this name.")).toBeOnTheScreen();
  });

  test("a group is renamed and recoloured", async () => {
    const { repository } = await launchGroups();
    await pressButton("Edit Choir");

    await typeText("Name", "Chorus");
    await pressByRole("radio", "Teal");
    await pressButton("Save");

    expect((await repository.loadDataset()).groups[0]).toMatchObject({
      name: "Chorus",
      colorHex: "#14B8A6",
    });
  });

  test("deleting a group keeps its people", async () => {
    const services = await launchGroups();
    await pressButton("Edit Choir");

    await pressButton("Delete group");

    expect(await loadGroupNames(services)).toEqual({ Ana: ["Acme"], Ben: [], Cleo: [] });
  });

  test("Undo restores a deleted group with its members", async () => {
    const services = await launchGroups();
    await pressButton("Edit Choir");
    await pressButton("Delete group");

    await pressButton("Undo");

    expect(await loadGroupNames(services)).toEqual({
      Ana: ["Choir", "Acme"],
      Ben: ["Choir"],
      Cleo: [],
    });
  });
});

describe("the card of a highlighted group", () => {
  test("names the members", async () => {
    await launchChoirCard();

    expect(screen.getByText("2 people · Ana, Ben")).toBeOnTheScreen();
  });

  test("opens the list of the members", async () => {
    await launchChoirCard();

    await pressButton("Members");

    expect(screen.getAllByRole("button", { name: /^Show .* on the graph$/ })).toHaveLength(2);
  });

  test("follows a change of the members", async () => {
    await launchChoirCard();
    await pressButton("Add people");

    await pressByRole("checkbox", "Ana");
    await pressByRole("checkbox", "Cleo");
    await pressButton("Save");

    expect(screen.getByText("2 people · Ben, Cleo")).toBeOnTheScreen();
  });
});

describe("in the Person editor", () => {
  test("the user chooses the group that a person is drawn in", async () => {
    const services = await launchPersonEditor("Ana");

    await chooseMenuItem("Acme, group", "Show in Acme on the graph");
    await pressButton("Save");

    expect((await loadGroupNames(services)).Ana).toEqual(["Acme", "Choir"]);
  });

  test("a group that is created there is added to the person", async () => {
    const services = await launchPersonEditor("Cleo");
    await chooseMenuItem("Add to a group", "New group…");
    await typeText("Name", "Climbing");
    await pressButton("Save");

    await pressButton("Save");

    expect((await loadGroupNames(services)).Cleo).toEqual(["Climbing"]);
  });
});

test("the name of a group finds its members in People", async () => {
  await launchPeople(DATASET);

  await typeText("Search", "acme");

  expect(await screen.findByRole("button", { name: "Ana, Group: Acme" })).toBeOnTheScreen();
});
