// The twelve checks that define the product, each through the screens of the whole App.
import { fireEvent, screen, within } from "@testing-library/react-native";

import {
  chooseMenuItem,
  getNetworkRow,
  launchApp,
  openTab,
  performAccessibilityAction,
  pressButton,
  pressByRole,
  restartApp,
  typeText,
} from "@test/app";
import { buildConnection, buildDataset, buildPerson } from "@test/factories";
import {
  CANVAS_CENTER,
  dragPerson,
  getDrawnEdges,
  getNode,
  getNodeNames,
  getNodePosition,
  getZoom,
  isNodeOnScreen,
  launchGraph,
  openGraph,
  panCanvas,
  tapConnection,
  tapPerson,
  waitForAnimations,
} from "@test/graph";
import { buildPeopleAt, matchPoint } from "@test/scenes";

const FAMILY_GREEN = "#2ECC71";
const ANA_AND_BEN = buildPeopleAt({ Ana: [-100, 0], Ben: [100, 0] });
const UNCONNECTED_PAIR = buildDataset({ people: ANA_AND_BEN });
const CONNECTED_PAIR = buildDataset({
  people: ANA_AND_BEN,
  connections: [buildConnection("ana", "ben", { label: "cousin" })],
});
/** Labels and photos on the canvas are hidden from screen readers. */
const INCLUDE_HIDDEN = { includeHiddenElements: true };

function getDistance(first, second) {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

async function createNetwork(name, icon) {
  await pressButton(/^(Create|New network)$/);
  await typeText("Name", name);
  await typeText("Or type any emoji or character", icon);
  await pressButton("Save");
}

async function startConnection(firstName, secondName) {
  await pressByRole("switch", "Connect");
  await tapPerson(firstName);
  await tapPerson(secondName);
}

describe("1. Empty start", () => {
  beforeEach(() => launchApp());

  test("Networks shows the empty state", () => {
    expect(screen.getByText("No networks yet")).toBeOnTheScreen();
  });

  test("Settings lists the five built-in types", async () => {
    await openTab("Settings");

    for (const name of ["Personal", "Professional", "Family", "Romantic", "Acquaintance"]) {
      expect(screen.getByText(name)).toBeOnTheScreen();
    }
  });
});

test("2. Reordered networks keep their order after a restart", async () => {
  const services = await launchApp();
  await createNetwork("Work", "💼");
  await createNetwork("Family", "🏠");

  // The drag needs real layout: e2e/networks.spec.ts performs it.
  await performAccessibilityAction(getNetworkRow("Family"), "Move up");
  await restartApp(services);

  const names = screen.getAllByText(/^(Work|Family)$/).map((text) => text.props.children);
  expect(names).toEqual(["Family", "Work"]);
});

test("3. A new person's node shows her photo near the centre of the screen", async () => {
  const { photoPicker } = await launchGraph(buildDataset());
  photoPicker.pickFromLibrary.mockResolvedValue({ status: "picked", imageUris: ["ana.jpg"] });

  await chooseMenuItem("Add person", "New person");
  await typeText("Name", "Ana");
  await typeText("Workplace", "Acme");
  await chooseMenuItem("Add photo", "Choose from library");
  await pressButton("Save");
  await waitForAnimations();

  expect(within(getNode("Ana")).getByLabelText("Photo of Ana", INCLUDE_HIDDEN)).toBeOnTheScreen();
  expect(getDistance(getNodePosition("Ana"), CANVAS_CENTER)).toBeLessThan(50);
});

test("4. A weak Family connection is a green dashed edge with its label", async () => {
  await launchGraph(UNCONNECTED_PAIR);

  await startConnection("Ana", "Ben");
  await pressByRole("radio", "Family");
  await fireEvent(screen.getByLabelText("Strong connection"), "valueChange", false);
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

test("7. A dragged person is at the new position after a restart", async () => {
  const services = await launchGraph(CONNECTED_PAIR);
  const { x, y } = getNodePosition("Ben");

  await dragPerson("Ben", { x: -40, y: 120 });
  await restartApp(services);
  await openGraph();

  expect(getNodePosition("Ben")).toEqual(matchPoint({ x: x - 40, y: y + 120 }));
});

describe("8. Auto Layout of 10 people with 12 connections", () => {
  const NAMES = [..."abcdefghij"];
  const LINKED_PAIRS = ["ab", "bc", "ac", "cd", "de", "ef", "df", "fg", "gh", "hi", "ij", "hj"];
  const ALL_PAIRS = NAMES.flatMap((name, index) => NAMES.slice(index + 1).map((b) => name + b));

  function getWorldDistance([firstName, secondName]) {
    return getDistance(getNodePosition(firstName), getNodePosition(secondName)) / getZoom();
  }

  function getMeanDistance(pairs) {
    return pairs.reduce((sum, pair) => sum + getWorldDistance(pair), 0) / pairs.length;
  }

  async function runAutoLayout() {
    await pressButton("Auto Layout");
    await waitForAnimations();
  }

  beforeEach(async () => {
    const people = NAMES.map((name, index) => buildPerson(name, { x: 5 * index, y: index % 3 }));
    const connections = LINKED_PAIRS.map(([aId, bId]) => buildConnection(aId, bId));
    await launchGraph(buildDataset({ people, connections }));
  });

  test("moves the nodes apart", async () => {
    await runAutoLayout();

    expect(Math.min(...ALL_PAIRS.map(getWorldDistance))).toBeGreaterThanOrEqual(80);
  });

  test("puts linked nodes closer together than the others", async () => {
    const unlinkedPairs = ALL_PAIRS.filter((pair) => !LINKED_PAIRS.includes(pair));

    await runAutoLayout();

    expect(getMeanDistance(LINKED_PAIRS)).toBeLessThan(getMeanDistance(unlinkedPairs));
  });

  test("is reverted by Undo", async () => {
    const expectedPositions = NAMES.map((name) => matchPoint(getNodePosition(name)));
    await runAutoLayout();

    await pressButton("Undo");
    await waitForAnimations();

    expect(NAMES.map(getNodePosition)).toEqual(expectedPositions);
  });
});

test("9. Recenter brings every node back on screen", async () => {
  await launchGraph(CONNECTED_PAIR);
  await panCanvas({ x: 3000, y: 3000 });
  expect(["Ana", "Ben"].filter(isNodeOnScreen)).toEqual([]);

  await pressButton("Recenter");
  await waitForAnimations();

  expect(["Ana", "Ben"].filter(isNodeOnScreen)).toEqual(["Ana", "Ben"]);
});

describe("10. Deleting a person with three connections", () => {
  beforeEach(async () => {
    const people = [...ANA_AND_BEN, ...buildPeopleAt({ Cy: [0, 200], Di: [0, -200] })];
    const connections = ["ben", "cy", "di"].map((personId) => buildConnection("ana", personId));
    await launchGraph(buildDataset({ people, connections }));
    await tapPerson("Ana");
    await chooseMenuItem("More", "Delete");
  });

  test("removes her node and its edges", () => {
    expect([getNodeNames(), getDrawnEdges()]).toEqual([["Ben", "Cy", "Di"], []]);
  });

  test("removes her from the other profiles", async () => {
    await tapPerson("Ben");

    expect(screen.getByRole("heading", { name: "Ben" })).toBeOnTheScreen();
    expect(screen.queryByText("Ana")).toBeNull();
  });
});

describe("11. Importing two contacts", () => {
  async function importBothContacts() {
    await chooseMenuItem("Add person", "Import from Contacts");
    await pressByRole("checkbox", /^Maya Ortiz/);
    await pressByRole("checkbox", /^Noor Aziz/);
    await pressButton(/^Import( \d|$)/);
  }

  beforeEach(async () => {
    const { contacts } = await launchGraph(buildDataset());
    contacts.listContacts.mockResolvedValue([
      { id: "C1", name: "Maya Ortiz", company: "Brightline", phone: "555 0142" },
      { id: "C2", name: "Noor Aziz" },
    ]);
    await importBothContacts();
    await waitForAnimations();
  });

  test("creates two people", () => {
    expect(getNodeNames()).toEqual(["Maya Ortiz", "Noor Aziz"]);
  });

  test("adds nobody the second time", async () => {
    await importBothContacts();
    await pressButton("Close");

    expect(getNodeNames()).toEqual(["Maya Ortiz", "Noor Aziz"]);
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
