import { screen } from "@testing-library/react-native";

import { advanceTime, chooseMenuItem, pressButton, pressByRole, typeText } from "@test/app";
import { buildConnection, buildDataset, buildNetwork, buildPerson } from "@test/factories";
import {
  dragPerson,
  getDrawnEdges,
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
import { selectPeople } from "@test/people";

const DATASET = buildDataset({
  networks: [buildNetwork("Work"), buildNetwork("Home", { order: 1 })],
  people: [
    buildPerson("Ana", { x: -100 }),
    buildPerson("Ben", { x: 100 }),
    buildPerson("Cleo", { y: 150 }),
  ],
  connections: [buildConnection("ana", "ben")],
});

async function pressAndWait(name) {
  await pressButton(name);
  await waitForAnimations();
}

async function launchAndMoveBen() {
  const services = await launchGraph(DATASET);
  const firstPosition = getNodePosition("Ben");
  await dragPerson("Ben", { x: 0, y: -120 });
  return { services, firstPosition };
}

test("a pan is no step, so the buttons stay hidden", async () => {
  await launchGraph(DATASET);

  await panCanvas({ x: 50, y: 0 });

  expect(screen.queryByRole("button", { name: /^Undo/ })).toBeNull();
});

test("Undo returns a dragged person", async () => {
  const { firstPosition } = await launchAndMoveBen();

  await pressAndWait("Undo: move Ben");

  expect(getNodePosition("Ben")).toEqual(firstPosition);
});

test("Undo says what it undid", async () => {
  await launchAndMoveBen();

  await pressButton("Undo: move Ben");

  expect(screen.getByText("Undid: move Ben")).toBeOnTheScreen();
});

test("Redo moves the person again", async () => {
  await launchAndMoveBen();
  const movedPosition = getNodePosition("Ben");
  await pressAndWait("Undo: move Ben");

  await pressAndWait("Redo: move Ben");

  expect(getNodePosition("Ben")).toEqual(movedPosition);
});

test("Undo brings a person who is out of view into view", async () => {
  await launchAndMoveBen();
  await panCanvas({ x: 3000, y: 0 });

  await pressAndWait("Undo: move Ben");

  expect(isNodeOnScreen("Ben")).toBe(true);
});

test("two Undos restore the arrangement from before two Auto Layouts", async () => {
  await launchGraph(DATASET);
  const firstPosition = getNodePosition("Cleo");
  await pressAndWait("Auto Layout");
  await waitForAnimations();
  await pressAndWait("Auto Layout");
  await waitForAnimations();

  await pressAndWait("Undo: Auto Layout");
  await pressAndWait("Undo: Auto Layout");

  expect(getNodePosition("Cleo")).toEqual(firstPosition);
});

test("Undo of Auto Layout restores the view after the Graph was closed and reopened", async () => {
  await launchGraph(DATASET);
  await panCanvas({ x: 20, y: 30 });
  const firstView = { position: getNodePosition("Cleo"), zoom: getZoom() };
  await pressAndWait("Auto Layout");
  await pressButton("Back");
  await openGraph("Work");

  await pressAndWait("Undo");

  expect({ position: getNodePosition("Cleo"), zoom: getZoom() }).toEqual(firstView);
});

test("Undo of the first person and Redo show the person again", async () => {
  await launchGraph(buildDataset());
  await chooseMenuItem("Add person", "New person");
  await typeText("Name", "Ana");
  await pressAndWait("Save");
  await pressAndWait("Undo: add Ana");

  await pressAndWait("Redo: add Ana");

  expect(getNodeNames()).toEqual(["Ana"]);
});

test("opening another network ends the history", async () => {
  await launchAndMoveBen();
  await pressButton("Back");
  await openGraph("Home");
  await pressButton("Back");

  await openGraph("Work");

  expect(screen.queryByRole("button", { name: /^Undo/ })).toBeNull();
});

test("the confirmation of a deletion names the people and the loss of Undo", async () => {
  const { services } = await launchAndMoveBen();
  await pressButton("Search people");
  await selectPeople("Ana", "Cleo");

  await pressButton("Delete");

  expect(services.dialogs.requestConfirmation.mock.lastCall[0].message).toBe(
    "You will lose Ana and Cleo, with their connections and photos. This can't be undone, and it clears your earlier Undo steps.",
  );
});

describe("the snackbar's Undo", () => {
  async function deleteConnection() {
    await launchGraph(DATASET);
    await tapConnection("Ana", "Ben");
    await pressButton("Delete connection");
    await advanceTime(100);
  }

  test("uses the history, so Redo repeats the edit", async () => {
    await deleteConnection();
    await pressAndWait("Undo");

    await pressAndWait("Redo: disconnect Ana and Ben");

    expect(getDrawnEdges()).toEqual([]);
  });

  test("disappears after another edit", async () => {
    await deleteConnection();

    await dragPerson("Ben", { x: 0, y: -120 });

    expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
  });

  test("is not offered in an editor", async () => {
    await deleteConnection();
    await tapPerson("Ana");

    await pressByRole("button", "Edit");

    expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
  });
});
