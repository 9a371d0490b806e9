import { computeRequestedViewport } from "./cameraRequests";

const VIEWPORT = { x: 0, y: 0, zoom: 0.8 };
const FRAME = { size: { width: 320, height: 400 }, topInset: 0, bottomInset: 80 };

function requestFit(position, frame) {
  return computeRequestedViewport(
    { kind: "fit", positions: [position], unlessInView: position },
    { viewport: VIEWPORT, frame, allPositions: [position] },
  );
}

test("a fit keeps the viewport while unlessInView is in view", () => {
  expect(requestFit({ x: 90, y: 80 }, FRAME)).toBe(VIEWPORT);
});

test("a fit moves to a position that overlayInset covers", () => {
  expect(requestFit({ x: 90, y: 80 }, { ...FRAME, overlayInset: 48 }).x).toBe(90);
});
