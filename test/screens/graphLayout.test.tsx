import { screen } from "@testing-library/react-native";

import { computeLayout } from "@/lib/layout/computeLayout";
import { throwIfCancelled } from "@/utils/cancellation";
import { advanceTime, chooseMenuItem, getLastAnnouncement, pressButton } from "@test/app";
import { buildConnection, buildDataset } from "@test/factories";
import {
  dragPerson,
  getNodePosition,
  isNodeOnScreen,
  launchGraph,
  panCanvas,
  tapPerson,
  waitForAnimations,
} from "@test/graph";
import { buildPeopleAt } from "@test/scenes";

// Under fake timers the real computeLayout takes no time, so a mock sets the duration.
jest.mock("@/lib/layout/computeLayout");

const DATASET = buildDataset({
  people: buildPeopleAt({ Ana: [0, 0], Ben: [100, 0] }),
  connections: [buildConnection("ben", "ana", { label: "cousin" })],
});
const ARRANGED_POSITIONS = [
  { x: 2000, y: 0 },
  { x: 2400, y: 300 },
];
const SLOW_RUN_MS = 3000;

function setLayoutDuration(durationMs) {
  computeLayout.mockReset().mockImplementation(async (_positions, _edges, { signal }) => {
    await new Promise((resolve) => setTimeout(resolve, durationMs));
    throwIfCancelled(signal);
    return ARRANGED_POSITIONS;
  });
}

async function launchAndArrange(durationMs = 0, dataset = DATASET) {
  setLayoutDuration(durationMs);
  const { repository } = await launchGraph(dataset);
  await pressButton("Auto Layout");
  return repository;
}

describe("Auto Layout", () => {
  test("receives index pairs", async () => {
    await launchAndArrange();

    const [, edges] = computeLayout.mock.lastCall;
    expect(edges).toEqual([[1, 0]]);
  });

  test("saves the result before the animation ends", async () => {
    const repository = await launchAndArrange();

    expect(screen.getByTestId("layout-transition", { hidden: true })).toBeOnTheScreen();
    expect((await repository.loadDataset()).people).toMatchObject(ARRANGED_POSITIONS);
  });

  test("ends with all nodes on screen", async () => {
    await launchAndArrange();

    await waitForAnimations();

    expect(screen.queryByTestId("layout-transition", { hidden: true })).toBeNull();
    expect(isNodeOnScreen("Ana")).toBe(true);
    expect(isNodeOnScreen("Ben")).toBe(true);
  });

  test("ignores a second tap during the animation", async () => {
    await launchAndArrange();

    await pressButton("Auto Layout");

    expect(computeLayout).toHaveBeenCalledTimes(1);
  });

  test("does nothing with one person", async () => {
    await launchAndArrange(0, buildDataset({ people: buildPeopleAt({ Ana: [0, 0] }) }));

    expect(computeLayout).not.toHaveBeenCalled();
  });
});

describe("a slow Auto Layout", () => {
  test.each([
    [900, 0],
    [1000, 1],
  ])("after %d ms shows %d progress bars", async (elapsedMs, expectedCount) => {
    await launchAndArrange(SLOW_RUN_MS);

    await advanceTime(elapsedMs);

    expect(screen.queryAllByRole("progressbar")).toHaveLength(expectedCount);
  });

  test("keeps a drag that happens meanwhile, and drops its own result", async () => {
    const repository = await launchAndArrange(SLOW_RUN_MS);

    await dragPerson("Ben", { x: 0, y: 50 });
    await advanceTime(SLOW_RUN_MS);

    expect((await repository.loadDataset()).people).toMatchObject([
      { x: 0, y: 0 },
      { x: 100, y: 50 },
    ]);
  });

  test("keeps the screen awake until it ends", async () => {
    setLayoutDuration(SLOW_RUN_MS);
    const { system } = await launchGraph(DATASET);
    await pressButton("Auto Layout");
    const allowScreenSleep = system.keepScreenAwake.mock.results[0].value;

    await advanceTime(SLOW_RUN_MS - 100);
    const releaseCountBefore = allowScreenSleep.mock.calls.length;
    await advanceTime(100);

    expect([releaseCountBefore, allowScreenSleep.mock.calls.length]).toEqual([0, 1]);
  });

  test("is announced", async () => {
    await launchAndArrange(SLOW_RUN_MS);

    await advanceTime(1000);

    expect(getLastAnnouncement()).toBe("Arranging people…");
  });

  test.each(["Cancel", "Back", "Search people"])("changes nothing after %s", async (buttonName) => {
    const repository = await launchAndArrange(SLOW_RUN_MS);
    await advanceTime(1000);

    await pressButton(buttonName);
    await advanceTime(SLOW_RUN_MS);

    expect(await repository.loadDataset()).toEqual(DATASET);
  });
});

describe("Undo", () => {
  test("restores the positions and the view", async () => {
    setLayoutDuration(0);
    await launchGraph(DATASET);
    await panCanvas({ x: 30, y: 40 });
    const expectedPositions = ["Ana", "Ben"].map(getNodePosition);
    await pressButton("Auto Layout");
    await waitForAnimations();

    await pressButton("Undo");
    await waitForAnimations();

    expect(["Ana", "Ben"].map(getNodePosition)).toEqual(expectedPositions);
  });

  test.each([
    [4900, 1],
    [5000, 0],
  ])("after %d ms shows %d snackbar buttons", async (elapsedMs, expectedCount) => {
    await launchAndArrange();

    await advanceTime(elapsedMs);

    expect(screen.queryAllByRole("button", { name: "Undo" })).toHaveLength(expectedCount);
  });

  test("stays longer with a screen reader", async () => {
    setLayoutDuration(0);
    const { system } = await launchGraph(DATASET);
    system.isScreenReaderEnabled.mockResolvedValue(true);
    await pressButton("Auto Layout");

    await advanceTime(6000);

    expect(screen.getByRole("button", { name: "Undo" })).toBeOnTheScreen();
  });

  test("works after the Graph has closed", async () => {
    const repository = await launchAndArrange();
    await pressButton("Back");

    await pressButton("Undo");

    expect(await repository.loadDataset()).toEqual(DATASET);
  });

  test("is not offered once a person has been deleted", async () => {
    await launchAndArrange();
    await waitForAnimations();
    await tapPerson("Ben");

    await chooseMenuItem("More", "Delete");

    expect(screen.queryByRole("button", { name: "Undo", disabled: false })).toBeNull();
  });
});
