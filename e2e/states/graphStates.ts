import {
  fillField,
  getControl,
  openNetwork,
  tapButton,
  waitForTransitions,
} from "../support/actions";
import {
  getCanvas,
  getNode,
  pinchCanvas,
  selectInConnectMode,
  tapCanvasElement,
} from "../support/canvas";
import { getCenter } from "../support/touch";

async function openGeneratedNetwork(page) {
  await openNetwork(page, "Everyone");
  await getCanvas(page).getByRole("button").first().waitFor();
}

async function openFittedNetwork(page) {
  await openGeneratedNetwork(page);
  await tapButton(page, "Recenter");
  await waitForTransitions(page);
}

async function openZoomedNetwork(page, scale) {
  await openGeneratedNetwork(page);
  await pinchCanvas(page, await getCenter(getCanvas(page)), scale);
}

/** Returns an `enterState` that opens the sample network "Work" and then runs `action`. */
function createEnterState(action) {
  return async (page) => {
    await openNetwork(page, "Work");
    await action?.(page);
  };
}

const canvasStates = [
  { name: "graph", enterState: createEnterState() },
  { name: "graph-empty", scenario: "blank-network", enterState: createEnterState() },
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
  { name: "graph-500", scenario: "people-500", enterState: openGeneratedNetwork },
  {
    name: "graph-500-zoomed",
    scenario: "people-500",
    enterState: (page) => openZoomedNetwork(page, 3),
  },
  { name: "graph-5000", scenario: "people-5000", enterState: openGeneratedNetwork },
  { name: "graph-5000-groups", scenario: "groups-5000", enterState: openGeneratedNetwork },
  {
    name: "graph-drag",
    enterState: createEnterState(async (page) => {
      const { x, y } = await getCenter(getNode(page, "Ana Silva"));
      await page.mouse.move(x, y);
      await page.mouse.down();
      await page.mouse.move(x - 50, y + 30, { steps: 10 });
      await page.getByTestId("drag-surface").waitFor();
    }),
  },
  { name: "graph-family", enterState: (page) => openNetwork(page, "Family") },
  { name: "graph-long-names", scenario: "long-names", enterState: openFittedNetwork },
  {
    name: "graph-long-names-zoomed",
    scenario: "long-names",
    enterState: (page) => openZoomedNetwork(page, 2.4),
  },
  { name: "graph-address-book", scenario: "address-book", enterState: openFittedNetwork },
  {
    name: "graph-address-book-zoomed",
    scenario: "address-book",
    enterState: (page) => openZoomedNetwork(page, 4.2),
  },
  {
    name: "graph-address-book-group",
    scenario: "address-book",
    async enterState(page) {
      await openFittedNetwork(page);
      await tapCanvasElement(page, getNode(page, "Globex group"));
      await getNode(page, "Acme group").waitFor({ state: "detached" });
      await waitForTransitions(page);
    },
  },
];

const toolbarStates = [
  { name: "graph-add-menu", enterState: createEnterState((page) => tapButton(page, "Add person")) },
  { name: "graph-connect-first", enterState: createEnterState(selectInConnectMode) },
  {
    name: "graph-connect-second",
    enterState: createEnterState((page) => selectInConnectMode(page, "Ana Silva")),
  },
  {
    name: "graph-layout-undo",
    enterState: createEnterState(async (page) => {
      await tapButton(page, "Auto Layout");
      await getControl(page, "button", "Undo").waitFor();
      await page.getByTestId("layout-transition").waitFor({ state: "detached" });
    }),
  },
  {
    name: "graph-layout-progress",
    scenario: "people-5000",
    async enterState(page) {
      await openGeneratedNetwork(page);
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
    enterState: createEnterState(async (page) => {
      await selectInConnectMode(page, "Kenji Mori", "Marcus Bell");
      await getControl(page, "heading", "Connection").waitFor();
    }),
  },
  {
    name: "connection-editor-existing",
    enterState: createEnterState((page) => tapCanvasElement(page, page.getByText("mentor"))),
  },
  {
    name: "connection-editor-error",
    enterState: createEnterState(async (page) => {
      await tapCanvasElement(page, page.getByText("mentor"));
      await fillField(page, "Label (optional)", "mentor since our first week at the Leeds office");
      await tapButton(page, "Save");
      await page.getByRole("alert").waitFor();
    }),
  },
];

export const graphStates = [...canvasStates, ...toolbarStates, ...connectionEditorStates];
