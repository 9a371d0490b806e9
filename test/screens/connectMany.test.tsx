import { fireEvent, screen } from "@testing-library/react-native";

import { launchApp, openNetwork, pressButton, pressByRole, typeText } from "@test/app";
import { buildConnection, buildDataset, buildPerson } from "@test/factories";
import { launchPeople, selectPeople } from "@test/people";
import { launchProfile, submitName } from "@test/profile";

const NAMES = ["Ana", "Ben", "Cleo", "Dev", "Eli"];
const DATASET = buildDataset({
  people: NAMES.map((name) => buildPerson(name)),
  connections: [buildConnection("ana", "ben")],
});

describe("Connect to each other", () => {
  test("connects every pair of five people", async () => {
    const { repository } = await launchApp({ ...DATASET, connections: [] });
    await openNetwork();

    await pressButton("Search people");
    await selectPeople(...NAMES);
    await pressButton("Connect to each other");
    await pressByRole("radio", "Family");
    await pressButton("Save");

    const { connections } = await repository.loadDataset();
    expect(connections).toMatchObject(Array(10).fill({ typeId: "family" }));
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

  async function saveAndListTargetNames({ repository }) {
    await pressButton(/^Continue with/);
    await pressButton("Save");
    const { people, connections } = await repository.loadDataset();
    const targetIds = connections.slice(1).map(({ bId }) => bId);
    const targets = people.filter(({ id }) => targetIds.includes(id));
    return targets.map(({ id, name }) => (id === name.toLowerCase() ? name : `new ${name}`));
  }

  test("gives every connection the role and the label", async () => {
    const { repository } = await openConnectTo();
    await pressByRole("checkbox", "Cleo");
    await pressButton("Continue with 1 person");

    await pressByRole("checkbox", "Manager");
    await typeText("Label (optional)", "at Acme");
    await pressButton("Save");

    const { connections } = await repository.loadDataset();
    expect(connections[1]).toMatchObject({
      role: "manager",
      fromPersonId: "cleo",
      label: "at Acme",
    });
  });

  test("adds a typed name on Return", async () => {
    const services = await openConnectTo();

    await submitName("Zoe");
    await submitName("Yan");

    expect(await saveAndListTargetNames(services)).toEqual(["new Zoe", "new Yan"]);
  });

  test("keeps a typed name that was not added", async () => {
    const services = await openConnectTo();

    await typeText("Search", "Zoe");

    expect(await saveAndListTargetNames(services)).toEqual(["new Zoe"]);
  });

  test("does not add a query that found the ticked person", async () => {
    const services = await openConnectTo();

    await typeText("Search", "Cl");
    await pressByRole("checkbox", "Cleo");

    expect(await saveAndListTargetNames(services)).toEqual(["Cleo"]);
  });

  test("ticks the person who has the typed name on Return", async () => {
    const services = await openConnectTo();

    await submitName("cléo");

    expect(await saveAndListTargetNames(services)).toEqual(["Cleo"]);
  });

  test("adds a second person with an existing name on request", async () => {
    const services = await openConnectTo();

    await addTypedName("Ben");

    expect(await saveAndListTargetNames(services)).toEqual(["new Ben"]);
  });

  test("asks before the name of a connected person becomes a second person", async () => {
    await openConnectTo();

    await submitName("Ben");

    expect(screen.getByRole("alert")).toHaveTextContent(/That name is already here/);
  });

  test("does not report a new name as not found", async () => {
    await openConnectTo();

    await typeText("Search", "Zoe");

    expect(screen.queryByText("Nobody found")).toBeNull();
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
