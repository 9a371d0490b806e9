import { screen, within } from "@testing-library/react-native";

import { chooseMenuItem, getLastAnnouncement, pressButton, pressByRole, typeText } from "@test/app";
import { buildConnection, buildDataset } from "@test/factories";
import {
  getDrawnEdges,
  getNode,
  getNodePosition,
  tapCanvas,
  launchGraph,
  tapConnection,
  tapPerson,
} from "@test/graph";
import { buildPeopleAt } from "@test/scenes";

const DATASET = buildDataset({
  people: buildPeopleAt({ Ana: [0, 0], Ben: [160, 0], Cy: [0, 200] }),
  connections: [buildConnection("ana", "ben", { label: "cousin" })],
});

describe("Connect mode", () => {
  async function launchAndSelect(...names) {
    const services = await launchGraph(DATASET);
    await pressByRole("switch", "Connect");
    for (const name of names) await tapPerson(name);
    return services;
  }

  test("draws a ring around the first person and asks for the second", async () => {
    await launchAndSelect("Ana");

    expect(within(getNode("Ana")).getByTestId("node-ring")).toBeOnTheScreen();
    expect(screen.getByText("Tap second person")).toBeOnTheScreen();
  });

  test("tells a screen reader which node is selected", async () => {
    await launchAndSelect("Ana");

    expect(
      screen.getByRole("button", { selected: true, name: /^(Ana|Ben|Cy)$/ }),
    ).toHaveAccessibleName("Ana");
  });

  test("confirms a tap with a haptic and an announcement", async () => {
    const { system } = await launchAndSelect("Ana");

    expect(system.playLightHaptic).toHaveBeenCalledTimes(1);
    expect(getLastAnnouncement()).toBe("Ana selected. Tap second person");
  });

  test("cancels the selection on a second tap of the same node", async () => {
    await launchAndSelect("Ana", "Ana");

    expect(screen.getByText("Tap first person")).toBeOnTheScreen();
  });

  test("ignores an edge while it waits for the second person", async () => {
    await launchAndSelect("Cy");

    await tapConnection("Ana", "Ben");

    expect(screen.queryByDisplayValue("cousin")).toBeNull();
  });

  test("picks the person whom a tap on their line narrowly misses", async () => {
    await launchAndSelect();
    const { x, y } = getNodePosition("Ana");

    await tapCanvas({ x: x + 40, y });

    expect(screen.getByText("Tap second person")).toBeOnTheScreen();
  });

  test("stays on after Save", async () => {
    await launchAndSelect("Ana", "Cy");

    await pressButton("Save");

    expect(getDrawnEdges()).toHaveLength(2);
    expect(screen.getByText("Tap first person")).toBeOnTheScreen();
  });

  test("does not resume after the network had fewer than two people", async () => {
    await launchGraph(buildDataset({ people: buildPeopleAt({ Ana: [0, 0], Ben: [160, 0] }) }));
    await pressByRole("switch", "Connect");
    await pressButton("Search people");
    await pressButton(/^Ben/);
    await chooseMenuItem("More", "Delete");

    await chooseMenuItem("Add person", "New person");
    await typeText("Name", "Cy");
    await pressButton("Save");

    expect(screen.getByRole("switch", { name: "Connect" })).not.toBeChecked();
  });

  test("ends with Done", async () => {
    await launchAndSelect("Ana");

    await pressButton("Done");

    expect(screen.getByRole("switch", { name: "Connect" })).not.toBeChecked();
  });
});
