import { render, screen } from "@testing-library/react-native";
import { Profiler } from "react";

import { rootReducer } from "@/redux/rootReducer";
import { advanceTime } from "@test/app";
import {
  CANVAS_CENTER,
  CANVAS_SIZE,
  getZoom,
  openGraph,
  pinchCanvas,
  startPinch,
  startTouch,
} from "@test/graph";
import { createTestServices } from "@test/testServices";

import { App } from "../../App";
import { generateDataset } from "../../dev/samples/generateDataset";

jest.mock("@/redux/rootReducer", () => ({
  rootReducer: jest.fn(jest.requireActual("@/redux/rootReducer").rootReducer),
}));

const FRAME_COUNT = 30;
const ZOOMS = [4, 0.5, 0.4, 0.01];
const MAX_VIEW_COUNT = 1500;
/** The generator places people on a grid, 130 pt apart. */
const POINT_BETWEEN_NODES = { x: CANVAS_CENTER.x + 65, y: CANVAS_CENTER.y + 65 };
const NO_WORK = { renderCount: 0, dispatchCount: 0 };

const recordRender = jest.fn();

async function countFrameWork(runFrame) {
  recordRender.mockClear();
  rootReducer.mockClear();
  for (let frame = 1; frame <= FRAME_COUNT; frame++) await runFrame(frame);
  return {
    renderCount: recordRender.mock.calls.length,
    dispatchCount: rootReducer.mock.calls.length,
  };
}

async function measureAtEachZoom(measureCanvas) {
  const results = [];
  for (const zoom of ZOOMS) {
    await pinchCanvas(zoom / getZoom());
    results.push(measureCanvas());
  }
  return results;
}

describe.each([
  [500, 1500],
  [5000, 15_000],
])("with %d people and %d connections", (personCount, connectionCount) => {
  const dataset = generateDataset({ personCount, connectionCount, seed: 1 });
  const { x, y } = dataset.people[personCount / 2];
  const networks = [{ ...dataset.networks[0], viewport: { x, y, zoom: 1 } }];
  let services;

  beforeEach(async () => {
    services = createTestServices({ ...dataset, networks });
    await render(
      <Profiler id="App" onRender={recordRender}>
        <App services={services} />
      </Profiler>,
    );
    await advanceTime(0);
    await openGraph("Everyone");
  });

  test("a pan within the margin neither renders nor dispatches", async () => {
    const touch = await startTouch(POINT_BETWEEN_NODES);

    const work = await countFrameWork((frame) => touch.movePointer({ x: 2 * frame, y: 0 }));

    expect(work).toEqual(NO_WORK);
  });

  test("a long pan renders once each time it leaves the margin", async () => {
    const touch = await startTouch(POINT_BETWEEN_NODES);

    const work = await countFrameWork((frame) => touch.movePointer({ x: 0, y: 10 * frame }));

    // The pan covers 300 pt, and the vertical margin is about 120 pt.
    expect(work).toEqual({ renderCount: 2, dispatchCount: 0 });
  });

  test("a pinch within the margin neither renders nor dispatches", async () => {
    const pinch = await startPinch();

    const work = await countFrameWork((frame) => pinch.setScale(1 + frame / FRAME_COUNT));

    expect({ ...work, zoom: getZoom() }).toEqual({ ...NO_WORK, zoom: expect.closeTo(2) });
  });

  test("a drag neither renders nor dispatches while it moves", async () => {
    const touch = await startTouch(CANVAS_CENTER);
    await touch.movePointer({ x: 10, y: 0 });

    const work = await countFrameWork((frame) => touch.movePointer({ x: 10, y: 5 * frame }));

    expect(work).toEqual(NO_WORK);
  });

  test("the end of a drag writes one person", async () => {
    const touch = await startTouch(CANVAS_CENTER);
    await touch.movePointer({ x: 10, y: 50 });

    await touch.releasePointer();

    const expectedChanges = { people: { upserted: [{ x: x + 10, y: y + 50 }] } };
    expect(services.repository.saveChanges.mock.calls).toMatchObject([[expectedChanges]]);
  });

  test("the Svg is 1.5 times the canvas at every zoom", async () => {
    const sizes = await measureAtEachZoom(() => {
      const { width, height } = screen.getByTestId("graph-surface", { hidden: true }).props;
      return { width, height };
    });

    const expectedSize = { width: 1.5 * CANVAS_SIZE.width, height: 1.5 * CANVAS_SIZE.height };
    expect(sizes).toEqual(ZOOMS.map(() => expectedSize));
  });

  test("the number of views is bounded at every zoom", async () => {
    const viewCounts = await measureAtEachZoom(
      () => screen.getByTestId("graph-world").queryAll(() => true).length,
    );

    expect(Math.max(...viewCounts)).toBeLessThan(MAX_VIEW_COUNT);
  });
});
