import { fireEvent, screen } from "@testing-library/react-native";

import { launchApp, openNetwork, pressButton, pressByRole, typeText } from "@test/app";
import { buildConnection, buildDataset, buildPerson } from "@test/factories";
import { launchPeople, selectPeople } from "@test/people";
import { launchProfile } from "@test/profile";

const NAMES = ["Ana", "Ben", "Cleo", "Dev", "Eli"];
const DATASET = buildDataset({
  people: NAMES.map((name) => buildPerson(name)),
  connections: [buildConnection("ana", "ben")],
});

describe("Connect to each other", () => {
  test("connects five people in 10 taps from the Graph", async () => {
    const { repository } = await launchApp({ ...DATASET, connections: [] });
    await openNetwork();
    const pressSpy = jest.spyOn(fireEvent, "press");

    await pressButton("Search people");
    await selectPeople(...NAMES);
    await pressButton("Connect to each other");
    await pressByRole("radio", "Family");
    await pressButton("Save");

    const { connections } = await repository.loadDataset();
    expect(connections).toMatchObject(Array(10).fill({ typeId: "family" }));
    expect(pressSpy).toHaveBeenCalledTimes(10);
  });

  test("has an Undo that keeps the connections that existed before", async () => {
    const { repository } = await launchPeople(DATASET);
    await selectPeople("Ana", "Ben", "Cleo");
    await pressButton("Connect to each other");
    await pressButton("Save");

    await pressButton("Undo");

    expect(await repository.loadDataset()).toEqual(DATASET);
  });

  test("states the limit when 31 people are selected", async () => {
    const people = Array.from({ length: 31 }, (_, index) => buildPerson(`Person ${index}`));
    await launchPeople(buildDataset({ people }));
    await pressButton("Select");
    await pressButton("Select all");

    await pressButton("Connect to each other");

    expect(screen.getByText(/^Select up to 30 people/)).toBeOnTheScreen();
  });
});

describe("Connect to…", () => {
  async function openConnectTo() {
    const services = await launchProfile(DATASET, "Ana");
    await pressButton("Connect to…");
    return services;
  }

  async function addTypedName(name) {
    await typeText("Search", name);
    await pressButton(`Add “${name}” as a new person`);
  }

  test("gives picked and typed people one type and strength", async () => {
    const { repository } = await openConnectTo();

    await pressByRole("checkbox", "Cleo");
    await addTypedName("Zoe");
    await pressButton("Continue with 2 people");
    await pressByRole("radio", "Family");
    await fireEvent(screen.getByLabelText("Strong connection"), "valueChange", false);
    await pressButton("Save");

    const { people, connections } = await repository.loadDataset();
    const details = { aId: "ana", typeId: "family", strength: "weak" };
    expect(connections).toMatchObject([
      ...DATASET.connections,
      { ...details, bId: "cleo" },
      { ...details, bId: people.find((person) => person.name === "Zoe").id },
    ]);
  });

  test("marks a person who is already connected", async () => {
    await openConnectTo();

    expect(screen.getByRole("checkbox", { name: "Ben, Connected" })).toBeDisabled();
  });

  test("does not offer an existing name as a new person", async () => {
    await openConnectTo();

    await typeText("Search", "cléo");

    expect(screen.queryByText("as a new person")).toBeNull();
  });

  test("creates nobody when it is closed before Save", async () => {
    const { repository } = await openConnectTo();
    await addTypedName("Zoe");

    await pressButton("Close");

    expect(await repository.loadDataset()).toEqual(DATASET);
  });

  test("rejects a typed name that is too long", async () => {
    await openConnectTo();

    await typeText("Search", "z".repeat(201));

    expect(screen.getByRole("alert")).toHaveTextContent("Use 200 characters or fewer.");
  });
});
