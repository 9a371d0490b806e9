import { fireEvent, screen } from "@testing-library/react-native";

import { pressButton, pressByRole, typeText } from "@test/app";
import { buildConnection, buildDataset, buildPerson } from "@test/factories";
import { launchGraph, tapPerson } from "@test/graph";
import { launchProfile } from "@test/profile";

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
