import { computeFitViewport, computeMinZoom, computeRevealViewport } from "./fit";
import { ORIGIN } from "./geometry";
import { NODE_RADIUS } from "./metrics";
import { convertWorldToScreen } from "./viewport";

const SIZE = { width: 400, height: 600 };
const FRAME = { size: SIZE, topInset: 0, bottomInset: 0 };

test("computeFitViewport resets to zoom 1 at the origin without nodes", () => {
  expect(computeFitViewport([], FRAME)).toEqual({ x: 0, y: 0, zoom: 1 });
});

test("computeFitViewport caps the zoom at 1.5", () => {
  expect(computeFitViewport([{ x: 70, y: 30 }], FRAME)).toEqual({ x: 70, y: 30, zoom: 1.5 });
});

test("computeFitViewport leaves 40 pt beside a wide network", () => {
  const viewport = computeFitViewport([ORIGIN, { x: 1000, y: 0 }], FRAME);

  expect(convertWorldToScreen({ x: -NODE_RADIUS, y: 0 }, viewport, SIZE).x).toBeCloseTo(40);
});

test("computeFitViewport leaves 40 pt between a tall network and each inset", () => {
  const frame = { size: SIZE, topInset: 50, bottomInset: 200 };

  const viewport = computeFitViewport([ORIGIN, { x: 0, y: 1000 }], frame);

  const top = convertWorldToScreen({ x: 0, y: -NODE_RADIUS }, viewport, SIZE).y;
  const bottom = convertWorldToScreen({ x: 0, y: 1000 + NODE_RADIUS }, viewport, SIZE).y;
  expect(top).toBeCloseTo(frame.topInset + 40);
  expect(bottom).toBeCloseTo(SIZE.height - frame.bottomInset - 40);
});

test("computeFitViewport keeps the zoom positive when the insets cover the canvas", () => {
  const frame = { size: SIZE, topInset: 300, bottomInset: 400 };

  expect(computeFitViewport([ORIGIN], frame).zoom).toBeGreaterThan(0);
});

test("computeRevealViewport centres a single person at zoom 1", () => {
  expect(computeRevealViewport([{ x: 70, y: 30 }], FRAME)).toEqual({ x: 70, y: 30, zoom: 1 });
});

test("computeMinZoom is 0.2 for a small network", () => {
  expect(computeMinZoom([ORIGIN], FRAME)).toBe(0.2);
});

test("computeMinZoom is the fit zoom for a large network", () => {
  const positions = [ORIGIN, { x: 9000, y: 0 }];

  expect(computeMinZoom(positions, FRAME)).toBe(computeFitViewport(positions, FRAME).zoom);
});

test.each([600, 3000])("computeFitViewport clears overlayInset for a height of %d", (height) => {
  const viewport = computeFitViewport([ORIGIN, { x: 0, y: -height }], {
    ...FRAME,
    overlayInset: 48,
  });

  const bottomEdge = convertWorldToScreen({ x: 0, y: NODE_RADIUS }, viewport, SIZE);
  expect(SIZE.height - bottomEdge.y).toBeCloseTo(88);
});

test("computeFitViewport ignores overlayInset when clearing it would hide the labels", () => {
  const positions = [ORIGIN, { x: 0, y: 950 }];

  expect(computeFitViewport(positions, { ...FRAME, overlayInset: 48 })).toEqual(
    computeFitViewport(positions, FRAME),
  );
});

test("computeFitViewport ignores overlayInset when clearing it would hide the avatars", () => {
  const positions = [ORIGIN, { x: 0, y: 1600 }];

  expect(computeFitViewport(positions, { ...FRAME, overlayInset: 48 })).toEqual(
    computeFitViewport(positions, FRAME),
  );
});
