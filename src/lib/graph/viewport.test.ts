import { matchPoint } from "@test/scenes";

import {
  convertScreenToWorld,
  convertWorldToScreen,
  interpolateViewport,
  panViewport,
  scaleZoom,
  zoomViewport,
} from "./viewport";

const SIZE = { width: 400, height: 600 };
const VIEWPORT = { x: 50, y: -20, zoom: 2 };
const MIN_ZOOM = 0.2;

test("the canvas centre shows the viewport's world point", () => {
  expect(convertScreenToWorld({ x: 200, y: 300 }, VIEWPORT, SIZE)).toEqual({ x: 50, y: -20 });
});

test("convertWorldToScreen inverts convertScreenToWorld", () => {
  const worldPoint = convertScreenToWorld({ x: 13, y: 570 }, VIEWPORT, SIZE);

  expect(convertWorldToScreen(worldPoint, VIEWPORT, SIZE)).toEqual({ x: 13, y: 570 });
});

test("panViewport moves the content by the offset in screen points", () => {
  const viewport = panViewport(VIEWPORT, { x: 30, y: -10 });

  expect(convertWorldToScreen(VIEWPORT, viewport, SIZE)).toEqual({ x: 230, y: 290 });
});

test("zoomViewport keeps the world point under the focus", () => {
  const focus = { x: 40, y: 500 };
  const expectedPoint = convertScreenToWorld(focus, VIEWPORT, SIZE);

  const viewport = zoomViewport(VIEWPORT, 0.7, focus, SIZE);

  expect(convertScreenToWorld(focus, viewport, SIZE)).toEqual(matchPoint(expectedPoint));
});

test("zoomViewport ignores a focus of NaN", () => {
  expect(zoomViewport(VIEWPORT, 0.7, { x: NaN, y: NaN }, SIZE)).toEqual(VIEWPORT);
});

test.each([
  ["stops at 4", { zoom: 3, scale: 2, expectedZoom: 4 }],
  ["stops at minZoom", { zoom: 0.3, scale: 0.1, expectedZoom: MIN_ZOOM }],
  ["does not snap up to minZoom", { zoom: 0.1, scale: 0.9, expectedZoom: 0.1 }],
  ["ignores a scale of NaN", { zoom: 1, scale: NaN, expectedZoom: 1 }],
])("scaleZoom %s", (_name, { zoom, scale, expectedZoom }) => {
  expect(scaleZoom(zoom, scale, MIN_ZOOM)).toBe(expectedZoom);
});

test.each([0.05, 2])("interpolateViewport ends at a target of zoom %d", (zoom) => {
  const viewport = interpolateViewport(VIEWPORT, { x: 900, y: 40, zoom }, 1);

  expect(viewport).toEqual({ x: 900, y: 40, zoom: expect.closeTo(zoom) });
});

test("interpolateViewport keeps the target on screen during a deep zoom", () => {
  const target = { x: 3000, y: 0, zoom: 1 };

  const viewport = interpolateViewport({ x: 0, y: 0, zoom: 0.05 }, target, 0.5);

  expect(convertWorldToScreen(target, viewport, SIZE).x).toBeLessThan(SIZE.width);
});
