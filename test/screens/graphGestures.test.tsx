import { screen } from "@testing-library/react-native";

import { NAME_METRICS } from "@/lib/graph/metrics";
import { advanceTime, pressButton } from "@test/app";
import { buildConnection, buildDataset } from "@test/factories";
import {
  CANVAS_CENTER,
  getNodePosition,
  getZoom,
  launchGraph,
  layOutView,
  pinchCanvas,
  startTouch,
  tapCanvas,
  tapPerson,
  waitForAnimations,
} from "@test/graph";
import { buildPeopleAt, matchPoint } from "@test/scenes";

const DATASET = buildDataset({
  people: buildPeopleAt({ Ana: [0, 0], Ben: [160, 0], Cy: [0, 200] }),
  connections: [buildConnection("ana", "ben", { label: "cousin" })],
});

describe("pan and pinch", () => {
  const PAN_DISTANCE = 20;
  const FLING_SPEED = 600;

  async function flingCanvas() {
    const touch = await startTouch({ x: 10, y: 10 });
    await touch.movePointer({ x: PAN_DISTANCE, y: 0 });
    await touch.releasePointer({ x: FLING_SPEED, y: 0 });
  }

  test("a fling continues the pan and then stops", async () => {
    await launchGraph(DATASET);

    await flingCanvas();
    await waitForAnimations();

    // A cubic ease-out of 0.7 s averages a third of its initial speed.
    const flingDistance = (0.7 * FLING_SPEED) / 3;
    expect(getNodePosition("Ana").x).toBeCloseTo(CANVAS_CENTER.x + PAN_DISTANCE + flingDistance);
  });

  test("a tap that stops a fling opens nothing", async () => {
    await launchGraph(DATASET);
    await flingCanvas();

    await tapPerson("Ana");

    expect(screen.queryByRole("heading", { name: "Ana" })).toBeNull();
  });

  test("a pinch zooms around its focus", async () => {
    await launchGraph(DATASET);
    const focus = getNodePosition("Ben");

    await pinchCanvas(2, focus);

    expect(getZoom()).toBe(2);
    expect(getNodePosition("Ben")).toEqual(matchPoint(focus));
  });

  test("a pinch stops at 0.2×", async () => {
    await launchGraph(DATASET);

    await pinchCanvas(0.01);

    expect(getZoom()).toBe(0.2);
  });

  test("a zoomed-in name is laid out at its size on screen", async () => {
    await launchGraph(DATASET);

    await pinchCanvas(4);

    expect(screen.getByText("Ana", { hidden: true })).toHaveStyle({
      fontSize: 2 * NAME_METRICS.fontSize,
    });
  });

  test("Recenter centres the network between the controls", async () => {
    await launchGraph(buildDataset({ people: buildPeopleAt({ Ana: [900, 900] }) }));
    await layOutView("graph-top-controls", 50);
    await layOutView("graph-bottom-controls", 250);

    await pressButton("Recenter");
    await waitForAnimations();

    const expectedPosition = { x: CANVAS_CENTER.x, y: CANVAS_CENTER.y + (50 - 250) / 2 };
    expect(getNodePosition("Ana")).toEqual(matchPoint(expectedPosition));
  });
});

describe("a second tap on the background", () => {
  const BACKGROUND_POINT = { x: CANVAS_CENTER.x - 100, y: CANVAS_CENTER.y - 100 };

  async function tapTwice({ delayMs = 0, secondPoint = BACKGROUND_POINT } = {}) {
    await launchGraph(DATASET);
    await tapCanvas(BACKGROUND_POINT);
    await advanceTime(delayMs);
    await tapCanvas(secondPoint);
    await waitForAnimations();
  }

  test("doubles the zoom around the tap", async () => {
    await tapTwice();

    const expectedPosition = { x: CANVAS_CENTER.x + 100, y: CANVAS_CENTER.y + 100 };
    expect(getNodePosition("Ana")).toEqual(matchPoint(expectedPosition));
  });

  // tapCanvas itself takes 119 ms.
  test.each([
    [340, 2],
    [360, 1],
  ])("after %d ms ends at zoom %d", async (intervalMs, expectedZoom) => {
    await tapTwice({ delayMs: intervalMs - 119 });

    expect(getZoom()).toBe(expectedZoom);
  });

  test("does not zoom at another position", async () => {
    await tapTwice({ secondPoint: { x: 10, y: 10 } });

    expect(getZoom()).toBe(1);
  });
});
