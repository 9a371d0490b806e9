import { getDistance } from "@/lib/graph/geometry";
import { pressButton, restartApp } from "@test/app";
import { buildConnection, buildDataset, buildPerson } from "@test/factories";
import {
  dragPerson,
  getNodePosition,
  getZoom,
  isNodeOnScreen,
  launchGraph,
  openGraph,
  panCanvas,
  waitForAnimations,
} from "@test/graph";
import { buildPeopleAt, matchPoint } from "@test/scenes";

const ANA_AND_BEN = buildPeopleAt({ Ana: [-100, 0], Ben: [100, 0] });
const CONNECTED_PAIR = buildDataset({
  people: ANA_AND_BEN,
  connections: [buildConnection("ana", "ben", { label: "cousin" })],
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
