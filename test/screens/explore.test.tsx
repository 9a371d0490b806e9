import { screen } from "@testing-library/react-native";

import { chooseMenuItem, openTab, pressButton, pressByRole } from "@test/app";
import { buildConnection, buildDataset, buildPerson } from "@test/factories";
import { getDrawnEdges, launchGraph, waitForAnimations } from "@test/graph";
import { launchProfile } from "@test/profile";

const FAMILY_COLOR = "#2ECC71";
const DATASET = buildDataset({
  people: [
    buildPerson("Ana", { x: -100, workplace: "Acme" }),
    buildPerson("Ben", { y: -100, workplace: "Acme" }),
    buildPerson("Cleo", { y: 100, workplace: "Acme" }),
    buildPerson("Dev", { x: 100 }),
    buildPerson("Tom", { y: 220 }),
  ],
  connections: [
    buildConnection("ana", "ben", { typeId: "family" }),
    buildConnection("ana", "cleo", { strength: "weak" }),
    buildConnection("ben", "cleo", { label: "gym" }),
    buildConnection("ben", "dev"),
    buildConnection("cleo", "dev"),
  ],
});

async function countHighlightedEdges() {
  await waitForAnimations();
  return getDrawnEdges().filter((edge) => !edge.isDimmed).length;
}

async function findPath(sourceName, targetName) {
  await launchGraph(DATASET);
  await chooseMenuItem("More", "Find a path");
  await pressButton(new RegExp(`^${sourceName}`));
  await waitForAnimations();
  await pressButton(new RegExp(`^${targetName}`));
}

describe("the filter", () => {
  test("draws only the connections of the selected chip", async () => {
    await launchGraph(DATASET);

    await pressByRole("checkbox", "Family");

    expect(getDrawnEdges()).toMatchObject([{ color: FAMILY_COLOR }]);
  });

  test("is cleared with one tap", async () => {
    await launchGraph(DATASET);
    await pressByRole("checkbox", "Strong only");

    await pressButton("4 of 5 connections, Clear filter");

    expect(getDrawnEdges()).toHaveLength(5);
  });
});

test("Focus extends from direct connections to two steps", async () => {
  await launchProfile(DATASET);
  await pressButton("Focus");

  await pressByRole("radio", "Two steps");

  expect(screen.getByText("3 people within two steps")).toBeOnTheScreen();
});

describe("a path", () => {
  test("lists each step of the strongest path", async () => {
    await findPath("Ana", "Cleo");

    const steps = screen.getAllByRole("button", { name: /, through / });

    expect(steps.map((step) => step.props.accessibilityLabel)).toEqual([
      "Ben, through a strong Family connection",
      "Cleo, through a strong Personal connection, gym",
    ]);
  });

  test("highlights the shortest path on request", async () => {
    await findPath("Ana", "Cleo");

    await pressByRole("radio", "Shortest");

    expect(await countHighlightedEdges()).toBe(1);
  });

  test("is reported as missing between unlinked people", async () => {
    await findPath("Ana", "Tom");

    expect(screen.getByText("No path between Ana and Tom")).toBeOnTheScreen();
  });

  test("dims nothing after it is cleared", async () => {
    await findPath("Ana", "Cleo");

    await pressButton("Clear highlight");

    expect(await countHighlightedEdges()).toBe(5);
  });

  test("does not reopen the Graph when the user later switches tabs", async () => {
    await findPath("Ana", "Cleo");
    await pressButton("Back");

    await openTab("Settings");
    await openTab("Networks");

    expect(screen.getByRole("heading", { name: "Networks" })).toBeOnTheScreen();
  });

  test("that starts in a Profile returns to the open Graph, not to a second one", async () => {
    await launchProfile(DATASET);
    await pressButton("Find a path");

    await pressButton(/^Dev, \d connections/);
    await pressButton("Back");

    expect(screen.getByRole("heading", { name: "Networks" })).toBeOnTheScreen();
  });
});
