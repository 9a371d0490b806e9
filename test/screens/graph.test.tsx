import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import {
  chooseMenuItem,
  performAccessibilityAction,
  pressButton,
  sendAppToBackground,
  typeText,
} from "@test/app";
import { buildConnection, buildDataset, buildNetwork } from "@test/factories";
import {
  CANVAS_CENTER,
  getNode,
  getNodePosition,
  isNodeOnScreen,
  launchGraph,
  openGraph,
  panCanvas,
  tapConnection,
  tapPerson,
  waitForAnimations,
} from "@test/graph";
import { buildPeopleAt } from "@test/scenes";

const DATASET = buildDataset({
  people: buildPeopleAt({ Ana: [0, 0], Ben: [160, 0], Cy: [0, 200] }),
  connections: [buildConnection("ana", "ben", { label: "cousin" })],
});

async function loadViewport({ repository }) {
  return (await repository.loadDataset()).networks[0].viewport;
}

test("a menu moves the screen reader to one item when it opens", async () => {
  await launchGraph(DATASET);
  await pressButton("Add person");

  for (const item of screen.getAllByRole("menuitem")) await fireEvent(item, "layout");

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledTimes(1);
});

describe("the empty Graph", () => {
  test("asks for the first person", async () => {
    await launchGraph(buildDataset());

    expect(screen.getByRole("heading", { name: "Add your first person" })).toBeOnTheScreen();
  });

  test("offers the contacts import", async () => {
    const { contacts } = await launchGraph(buildDataset());

    await pressButton("Import from Contacts");

    expect(contacts.listContacts).toHaveBeenCalled();
  });

  test("resets to zoom 1 at the origin", async () => {
    const networks = [buildNetwork("Work", { viewport: { x: 0, y: 0, zoom: 0.05 } })];
    const services = await launchGraph(buildDataset({ networks }));

    await pressButton("Back");

    expect(await loadViewport(services)).toEqual({ x: 0, y: 0, zoom: 1 });
  });
});

describe("a tap", () => {
  test.each([
    ["a finger", () => tapPerson("Ana")],
    ["TalkBack", () => performAccessibilityAction(getNode("Ana"), "activate")],
    ["VoiceOver", () => fireEvent(getNode("Ana"), "accessibilityTap")],
  ])("on a node by %s opens the Profile", async (_name, activateNode) => {
    await launchGraph(DATASET);

    await activateNode();

    expect(screen.getByRole("heading", { name: "Ana" })).toBeOnTheScreen();
  });

  test("on a node opens the Profile while Recenter is still moving the view", async () => {
    await launchGraph(DATASET);
    await pressButton("Recenter");

    await tapPerson("Ana");

    expect(screen.getByRole("heading", { name: "Ana" })).toBeOnTheScreen();
  });

  test("on an edge opens its Connection editor", async () => {
    await launchGraph(DATASET);

    await tapConnection("Ana", "Ben");

    expect(screen.getByDisplayValue("cousin")).toBeOnTheScreen();
  });
});

describe("the viewport", () => {
  test("is restored when the network is opened again", async () => {
    await launchGraph(DATASET);
    await panCanvas({ x: 50, y: 30 });

    await pressButton("Back");
    await openGraph();

    expect(getNodePosition("Ana")).toEqual({ x: CANVAS_CENTER.x + 50, y: CANVAS_CENTER.y + 30 });
  });

  test("is saved when the app goes to the background", async () => {
    const services = await launchGraph(DATASET);
    await panCanvas({ x: 50, y: 30 });

    await sendAppToBackground();

    expect(await loadViewport(services)).toEqual({ x: -50, y: -30, zoom: 1 });
  });

  test("determines where a new person is placed", async () => {
    await launchGraph(DATASET);
    await panCanvas({ x: 2000, y: 0 });

    await chooseMenuItem("Add person", "New person");
    await typeText("Name", "Di");
    await pressButton("Save");
    await waitForAnimations();

    expect(isNodeOnScreen("Di")).toBe(true);
    expect(isNodeOnScreen("Ana")).toBe(false);
  });
});
