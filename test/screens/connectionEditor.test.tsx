import { fireEvent, screen } from "@testing-library/react-native";

import { pressButton, pressByRole, typeText } from "@test/app";
import { buildConnection, buildDataset, buildPerson } from "@test/factories";
import { launchGraph, tapPerson } from "@test/graph";
import { launchProfile } from "@test/profile";
import { parseRoles } from "@test/roleConnections";

const CONNECTION = buildConnection("ana", "ben", { label: "cousin" });
const DATASET = buildDataset({
  people: [buildPerson("Ana"), buildPerson("Ben", { x: 120 }), buildPerson("Cy", { y: 120 })],
  connections: [CONNECTION],
});

async function loadConnections(services) {
  return (await services.repository.loadDataset()).connections;
}

describe("a new connection", () => {
  async function launchEditor() {
    const services = await launchGraph(DATASET);
    await pressByRole("switch", "Connect");
    await tapPerson("Ana");
    await tapPerson("Cy");
    return services;
  }

  test("is Personal, strong and unlabelled by default", async () => {
    const services = await launchEditor();

    await pressButton("Save");

    const newConnection = (await loadConnections(services)).find(({ id }) => id !== CONNECTION.id);
    expect(newConnection).toMatchObject({ typeId: "personal", strength: "strong" });
    expect(newConnection.label).toBeUndefined();
  });

  test("selects the type that matches a role", async () => {
    await launchEditor();

    await pressByRole("checkbox", "Manager");

    expect(screen.getByRole("radio", { name: "Professional" })).toBeChecked();
  });

  test("keeps a chosen type when a role is selected", async () => {
    await launchEditor();
    await pressByRole("radio", "Family");

    await pressByRole("checkbox", "Manager");

    expect(screen.getByRole("radio", { name: "Family" })).toBeChecked();
  });

  test.each([
    ["Parent", "ana"],
    ["Child", "cy"],
  ])("stores the direction of “Ana is Cy's %s”", async (roleLabel, expectedParentId) => {
    const services = await launchEditor();

    await pressByRole("checkbox", roleLabel);
    await pressButton("Save");

    const [, connection] = await loadConnections(services);
    expect(connection).toMatchObject({ role: "parent", fromPersonId: expectedParentId });
  });

  test.each([
    ["Parent", "arrowhead-right"],
    ["Child", "arrowhead-left"],
  ])("points the sample line at the child for %s", async (roleLabel, expectedTestId) => {
    await launchEditor();

    await pressByRole("checkbox", roleLabel);

    expect(screen.getByTestId(expectedTestId, { includeHiddenElements: true })).toBeTruthy();
  });

  test("starts with the type that was used last", async () => {
    await launchEditor();
    await pressByRole("radio", "Family");
    await pressButton("Save");

    await tapPerson("Ben");
    await tapPerson("Cy");

    expect(screen.getByRole("radio", { name: "Family" })).toBeChecked();
  });
});

describe("an existing connection", () => {
  async function launchEditor() {
    const services = await launchProfile(DATASET);
    await pressButton("Ben, Personal, Strong, cousin");
    return services;
  }

  test("takes another type and strength, and an empty label", async () => {
    const services = await launchEditor();

    await pressByRole("radio", "Family");
    await fireEvent(screen.getByLabelText("Strong connection"), "valueChange", false);
    await typeText("Label (optional)", "");
    await pressButton("Save");

    expect(await loadConnections(services)).toEqual([
      { ...CONNECTION, typeId: "family", strength: "weak", label: undefined },
    ]);
  });

  test("remounts its sample line when the strength changes", async () => {
    const getSampleLine = () => screen.container.queryAll(({ type }) => type === "RNSVGLine")[0];
    await launchEditor();
    const solidLine = getSampleLine();

    await fireEvent(screen.getByLabelText("Strong connection"), "valueChange", false);

    expect(getSampleLine()).not.toBe(solidLine);
  });

  test("rejects a label of 41 characters", async () => {
    await launchEditor();
    await typeText("Label (optional)", "a".repeat(41));

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent("Use 40 characters or fewer.");
  });

  test("keeps the edits when the user declines to discard them", async () => {
    const { dialogs } = await launchEditor();
    dialogs.requestConfirmation.mockResolvedValue(false);
    await pressByRole("radio", "Family");

    await pressButton("Dismiss");

    expect(screen.getByRole("radio", { name: "Family" })).toBeChecked();
  });

  test("is removed from the Profile when it is deleted", async () => {
    await launchEditor();

    await pressButton("Delete connection");

    expect(screen.getByText("No connections yet")).toBeOnTheScreen();
  });

  test("is restored unchanged by Undo", async () => {
    const services = await launchEditor();
    await pressButton("Delete connection");

    await pressButton("Undo");

    expect(await loadConnections(services)).toEqual([CONNECTION]);
  });
});

describe("an existing role", () => {
  async function launchEditor(statements) {
    const services = await launchProfile({ ...DATASET, connections: parseRoles(statements) });
    await pressButton(/^Ben, /);
    return services;
  }

  test("is selected as the Profile's row shows it", async () => {
    await launchEditor("ana>ben");

    expect(screen.getByRole("checkbox", { name: "Child" })).toBeChecked();
  });

  test("is cleared by a press on its chip", async () => {
    const services = await launchEditor("ana>ben");

    await pressByRole("checkbox", "Child");
    await pressButton("Save");

    expect(await loadConnections(services)).toEqual(parseRoles("ana-ben"));
  });

  test("can be reversed without changing the type", async () => {
    const services = await launchEditor("ana>ben");

    await pressByRole("checkbox", "Parent");
    await pressButton("Save");

    expect(await loadConnections(services)).toMatchObject([
      { fromPersonId: "ben", typeId: "personal" },
    ]);
  });

  test("is not replaced by one that forms a cycle", async () => {
    await launchEditor("ana~ben ana>cy cy>ben");

    await pressByRole("checkbox", "Parent");

    expect(screen.getByRole("alert")).toHaveTextContent(
      "Ben can't be Ana's parent: Ana is already Ben's ancestor.",
    );
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });
});
