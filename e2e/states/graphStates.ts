import {
  fillField,
  getControl,
  openNetwork,
  tapButton,
  tapControl,
  waitForTransitions,
} from "../support/actions";
import { getCenter, performTouchGesture } from "../support/touch";

/** Half the distance between the fingers at the start of a pinch. */
const PINCH_RADIUS = 50;

export function getCanvas(page) {
  return page.getByTestId("graph-canvas");
}

export function getNode(page, name) {
  return getControl(getCanvas(page), "button", name);
}

/** Nodes and labels receive no touches themselves, so this taps the canvas where one is drawn. */
export async function tapCanvasElement(page, locator) {
  const { x, y } = await getCenter(locator);
  await page.touchscreen.tap(x, y);
}

export async function pickPeople(page, ...names) {
  await tapControl(page, "switch", "Connect");
  for (const name of names) await tapCanvasElement(page, getNode(page, name));
}

export async function pinchCanvas(page, focus, scale) {
  const strokes = [-PINCH_RADIUS, PINCH_RADIUS].map((offset) => ({
    from: { x: focus.x, y: focus.y + offset },
    to: { x: focus.x, y: focus.y + offset * scale },
  }));
  await performTouchGesture(page, strokes);
  await waitForTransitions(page);
}

async function openZoomedNetwork(page, scale) {
  await openNetwork(page, "Everyone");
  await getCanvas(page).getByRole("button").first().waitFor();
  await pinchCanvas(page, await getCenter(getCanvas(page)), scale);
}

/** Returns an `enterState` that opens the sample network "Work" and then runs `action`. */
function createWorkState(action) {
  return async (page) => {
    await openNetwork(page, "Work");
    await action?.(page);
  };
}

function openEveryone(page) {
  return openNetwork(page, "Everyone");
}

const canvasStates = [
  { name: "graph", enterState: createWorkState() },
  { name: "graph-empty", scenario: "blank-network", enterState: createWorkState() },
  {
    name: "graph-one-person",
    scenario: "extremes",
    enterState: (page) => openNetwork(page, "One person"),
  },
  {
    name: "graph-extremes",
    scenario: "extremes",
    enterState: (page) => openNetwork(page, "Extremes.*"),
  },
  { name: "graph-500", scenario: "people-500", enterState: openEveryone },
  {
    name: "graph-500-zoomed",
    scenario: "people-500",
    enterState: (page) => openZoomedNetwork(page, 3),
  },
  { name: "graph-5000", scenario: "people-5000", enterState: openEveryone },
];

const toolbarStates = [
  { name: "graph-add-menu", enterState: createWorkState((page) => tapButton(page, "Add person")) },
  { name: "graph-connect-first", enterState: createWorkState(pickPeople) },
  {
    name: "graph-connect-second",
    enterState: createWorkState((page) => pickPeople(page, "Ana Silva")),
  },
  {
    name: "graph-layout-undo",
    enterState: createWorkState(async (page) => {
      await tapButton(page, "Auto Layout");
      await getControl(page, "button", "Undo").waitFor();
      await page.getByTestId("layout-transition").waitFor({ state: "detached" });
    }),
  },
  {
    name: "graph-layout-progress",
    scenario: "people-5000",
    async enterState(page) {
      await openEveryone(page);
      await getCanvas(page).getByRole("button").first().waitFor();
      // With a JIT and a desktop processor the run ends before its progress appears.
      const session = await page.context().newCDPSession(page);
      await session.send("Emulation.setCPUThrottlingRate", { rate: 8 });
      await tapButton(page, "Auto Layout");
      await page.getByRole("progressbar").waitFor();
    },
  },
];

const connectionEditorStates = [
  {
    name: "connection-editor-new",
    enterState: createWorkState(async (page) => {
      await pickPeople(page, "Kenji Mori", "Marcus Bell");
      await getControl(page, "heading", "Connection").waitFor();
    }),
  },
  {
    name: "connection-editor-existing",
    enterState: createWorkState((page) => tapCanvasElement(page, page.getByText("mentor"))),
  },
  {
    name: "connection-editor-error",
    enterState: createWorkState(async (page) => {
      await tapCanvasElement(page, page.getByText("mentor"));
      await fillField(page, "Label (optional)", "mentor since our first week at the Leeds office");
      await tapButton(page, "Save");
      await page.getByRole("alert").waitFor();
    }),
  },
];

export const graphStates = [...canvasStates, ...toolbarStates, ...connectionEditorStates];
