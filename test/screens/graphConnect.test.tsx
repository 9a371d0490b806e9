import { screen, within } from "@testing-library/react-native";

import { getLastAnnouncement, pressButton, pressByRole } from "@test/app";
import { buildConnection, buildDataset } from "@test/factories";
import { getDrawnEdges, getNode, launchGraph, tapConnection, tapPerson } from "@test/graph";
import { buildPeopleAt } from "@test/scenes";

const DATASET = buildDataset({
  people: buildPeopleAt({ Ana: [0, 0], Ben: [160, 0], Cy: [0, 200] }),
  connections: [buildConnection("ana", "ben", { label: "cousin" })],
});

describe("Connect mode", () => {
  async function launchAndPick(...names) {
    const services = await launchGraph(DATASET);
    await pressByRole("switch", "Connect");
    for (const name of names) await tapPerson(name);
    return services;
  }

  test("rings the first person and asks for the second", async () => {
    await launchAndPick("Ana");

    expect(within(getNode("Ana")).getByTestId("node-ring")).toBeOnTheScreen();
    expect(screen.getByText("Tap second person")).toBeOnTheScreen();
  });

  test("tells a screen reader which node is selected", async () => {
    await launchAndPick("Ana");

    expect(screen.getByHintText("Selected")).toHaveAccessibleName("Ana");
  });

  test("confirms a tap with a haptic and an announcement", async () => {
    const { system } = await launchAndPick("Ana");

    expect(system.playLightHaptic).toHaveBeenCalledTimes(1);
    expect(getLastAnnouncement()).toBe("Ana selected. Tap second person");
  });

  test("cancels the selection on a second tap of the same node", async () => {
    await launchAndPick("Ana", "Ana");

    expect(screen.getByText("Tap first person")).toBeOnTheScreen();
  });

  test("ignores an edge while it waits for the second person", async () => {
    await launchAndPick("Cy");

    await tapConnection("Ana", "Ben");

    expect(screen.queryByDisplayValue("cousin")).toBeNull();
  });

  test("stays on after Save", async () => {
    await launchAndPick("Ana", "Cy");

    await pressButton("Save");

    expect(getDrawnEdges()).toHaveLength(2);
    expect(screen.getByText("Tap first person")).toBeOnTheScreen();
  });

  test("ends with Done", async () => {
    await launchAndPick("Ana");

    await pressButton("Done");

    expect(screen.getByRole("switch", { name: "Connect" })).not.toBeChecked();
  });
});
