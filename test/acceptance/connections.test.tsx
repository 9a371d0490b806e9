import { fireEvent, screen } from "@testing-library/react-native";

import { openTab, pressButton, pressByRole, typeText } from "@test/app";
import { buildConnection, buildDataset } from "@test/factories";
import { getDrawnEdges, launchGraph, openGraph, tapConnection, tapPerson } from "@test/graph";
import { buildPeopleAt } from "@test/scenes";

const FAMILY_GREEN = "#2ECC71";
const ANA_AND_BEN = buildPeopleAt({ Ana: [-100, 0], Ben: [100, 0] });
const UNCONNECTED_PAIR = buildDataset({ people: ANA_AND_BEN });
const CONNECTED_PAIR = buildDataset({
  people: ANA_AND_BEN,
  connections: [buildConnection("ana", "ben", { label: "cousin" })],
});
/** Also finds what is hidden from screen readers. */
const INCLUDE_HIDDEN = { includeHiddenElements: true };

async function startConnection(firstName, secondName) {
  await pressByRole("switch", "Connect");
  await tapPerson(firstName);
  await tapPerson(secondName);
}

test("4. A weak Family connection is a green dashed edge with its label", async () => {
  await launchGraph(UNCONNECTED_PAIR);

  await startConnection("Ana", "Ben");
  await pressByRole("radio", "Family");
  await fireEvent.press(screen.getByText("Weak", INCLUDE_HIDDEN));
  await typeText("Label (optional)", "cousin");
  await pressButton("Save");

  expect(getDrawnEdges()).toMatchObject([{ color: FAMILY_GREEN, isDashed: true }]);
  expect(screen.getByText("cousin", INCLUDE_HIDDEN)).toBeOnTheScreen();
});

describe("5. Labels", () => {
  beforeEach(async () => {
    await launchGraph(CONNECTED_PAIR);
    await pressByRole("switch", "Labels");
  });

  test("hides the label", () => {
    expect(screen.queryByText("cousin", INCLUDE_HIDDEN)).toBeNull();
  });

  test("keeps it hidden when the network is opened again", async () => {
    await pressButton("Back");
    await openGraph();

    expect(getDrawnEdges()).toHaveLength(1);
    expect(screen.queryByText("cousin", INCLUDE_HIDDEN)).toBeNull();
  });
});

describe("6. Connecting a connected pair", () => {
  beforeEach(async () => {
    await launchGraph(CONNECTED_PAIR);
    await startConnection("Ben", "Ana");
  });

  test("opens the existing connection", () => {
    expect(screen.getByDisplayValue("cousin")).toBeOnTheScreen();
  });

  test("draws no second edge", async () => {
    await pressButton("Save");

    expect(getDrawnEdges()).toHaveLength(1);
  });
});

describe("12. A custom type", () => {
  beforeEach(async () => {
    await launchGraph(UNCONNECTED_PAIR);
    await openTab("Settings");
    await pressButton("Add type");
    await typeText("Name", "Band");
    await typeText("Hex code", "#FF9900");
    await pressButton("Save");
    await openTab("Networks");
    await startConnection("Ana", "Ben");
    await pressByRole("radio", "Band");
    await pressButton("Save");
  });

  test("colours its connection", () => {
    expect(getDrawnEdges()).toMatchObject([{ color: "#FF9900" }]);
  });

  test("leaves its connection as Acquaintance when it is deleted", async () => {
    await pressByRole("switch", "Connect");
    await openTab("Settings");
    await pressButton(/^Band/);

    await pressButton("Delete type");
    await openTab("Networks");
    await tapConnection("Ana", "Ben");

    expect(screen.getByRole("radio", { name: "Acquaintance" })).toBeChecked();
  });
});
