import { act, screen, within } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";

import { pressButton, pressByRole } from "@test/app";
import { buildConnection, buildDataset } from "@test/factories";
import {
  CANVAS_CENTER,
  getDrawnEdges,
  getNode,
  getNodePosition,
  launchGraph,
  layOutView,
  openGraph,
  panCanvas,
  tapPerson,
  waitForAnimations,
} from "@test/graph";
import { buildPeopleAt } from "@test/scenes";

const PERSONAL_COLOR = "#4A90E2";
const CARD_HEIGHT = 200;
const DATASET = buildDataset({
  people: buildPeopleAt({ Ana: [0, 0], Ben: [160, 0], Cy: [3000, 3000] }),
  connections: [buildConnection("ana", "ben", { strength: "weak" })],
});

async function launchAndLocate(name) {
  await launchGraph(DATASET);
  await pressButton("Search people");
  await pressButton(`Show ${name} on the graph`);
}

describe("a located person", () => {
  test("has a ring", async () => {
    await launchAndLocate("Ben");

    expect(within(getNode("Ben")).getByTestId("node-ring")).toBeOnTheScreen();
  });

  test("is centred above the card that appears with the highlight", async () => {
    await launchAndLocate("Cy");
    await waitForAnimations();

    await layOutView("graph-bottom-controls", CARD_HEIGHT);
    await waitForAnimations();

    expect(getNodePosition("Cy")).toEqual({
      x: CANVAS_CENTER.x,
      y: CANVAS_CENTER.y - CARD_HEIGHT / 2,
    });
  });

  test("is not centred again when the card grows after a pan", async () => {
    await launchAndLocate("Cy");
    await waitForAnimations();
    await panCanvas({ x: 50, y: 0 });

    await layOutView("graph-bottom-controls", CARD_HEIGHT);
    await waitForAnimations();

    expect(getNodePosition("Cy")).toEqual({ x: CANVAS_CENTER.x + 50, y: CANVAS_CENTER.y });
  });

  test("is not centred again when the Graph regains focus", async () => {
    await launchAndLocate("Cy");
    await waitForAnimations();
    await panCanvas({ x: 50, y: 0 });

    await pressButton("Search people");
    await pressButton("Back");
    await waitForAnimations();

    expect(getNodePosition("Cy").x).toBe(CANVAS_CENTER.x + 50);
  });
});

describe("Focus", () => {
  beforeEach(async () => {
    const people = buildPeopleAt({ Ana: [0, 0], Ben: [160, 0], Cy: [80, 120] });
    await launchGraph({ ...DATASET, people });
    await tapPerson("Ana");
    await pressButton("Focus");
  });

  test("dims the people outside the neighbourhood", () => {
    const isDimmed = (name) => getNode(name).parent.props.testID === "dimmed-node";

    expect(["Ana", "Ben", "Cy"].filter(isDimmed)).toEqual(["Cy"]);
  });

  test("draws the dimmed people behind the lines", () => {
    const layers = screen.getAllByTestId(/^(dimmed-node|graph-surface)$/, { hidden: true });

    expect(layers.map(({ props }) => props.testID)).toEqual(["dimmed-node", "graph-surface"]);
  });

  test("tells a screen reader who is outside the neighbourhood", () => {
    expect(screen.getByHintText("Not highlighted")).toHaveAccessibleName("Cy");
  });
});

describe("a filter", () => {
  beforeEach(async () => {
    await launchGraph(DATASET);
    await pressByRole("checkbox", "Strong only");
  });

  test("stays visible in Connect mode", async () => {
    await pressByRole("switch", "Connect");

    expect(screen.getByRole("checkbox", { name: "Strong only" })).toBeChecked();
  });

  test("is reset when the Graph closes", async () => {
    await pressButton("Back");
    await openGraph();

    expect(getDrawnEdges()).toEqual([{ color: PERSONAL_COLOR, isDashed: true, isDimmed: false }]);
  });
});

if (Platform.OS === "android") {
  describe("Android's back press", () => {
    async function pressBack() {
      await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
    }

    test("clears a highlight first", async () => {
      await launchAndLocate("Ben");
      await pressByRole("switch", "Connect");

      await pressBack();

      expect(screen.queryByTestId("node-ring")).toBeNull();
      expect(screen.getByRole("switch", { name: "Connect" })).toBeChecked();
    });

    test("leaves Connect mode before it leaves the Graph", async () => {
      await launchGraph(DATASET);
      await pressByRole("switch", "Connect");

      await pressBack();

      expect(screen.getByRole("switch", { name: "Connect" })).not.toBeChecked();
    });
  });
}
