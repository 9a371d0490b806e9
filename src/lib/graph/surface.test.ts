import { isOutsideSurfaceMargin } from "./surface";

const CANVAS_SIZE = { width: 400, height: 600 };
const DRAWN_VIEWPORT = { x: 0, y: 0, zoom: 1 };

test.each([
  ["a short pan", false, { x: 60, y: -90, zoom: 1 }],
  ["zooming in", false, { x: 150, y: 0, zoom: 4 }],
  ["a pan almost to the surface's border", true, { x: 90, y: 0, zoom: 1 }],
  ["zooming out", true, { x: 0, y: 0, zoom: 0.7 }],
])("after %s isOutsideSurfaceMargin is %s", (_name, expectedResult, viewport) => {
  expect(isOutsideSurfaceMargin(viewport, DRAWN_VIEWPORT, CANVAS_SIZE)).toBe(expectedResult);
});
