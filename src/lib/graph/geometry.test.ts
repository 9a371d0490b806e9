import { clipSegment, getDistanceToSegment } from "./geometry";

const BOUNDS = { x: 0, y: 0, width: 100, height: 100 };

function buildSegment([fromX, fromY, toX, toY]) {
  return { from: { x: fromX, y: fromY }, to: { x: toX, y: toY } };
}

test.each([
  ["keeps a segment inside the bounds", [10, 10, 90, 50], { start: 0, end: 1 }],
  ["clips both ends of a horizontal segment", [-100, 50, 300, 50], { start: 0.25, end: 0.5 }],
  ["clips the start of an upward segment", [50, 150, 50, 50], { start: 0.5, end: 1 }],
  ["rejects a segment beside the bounds", [-10, -50, -10, 150], undefined],
  ["rejects a segment that passes a corner", [-50, 20, 20, -50], undefined],
])("clipSegment %s", (_name, coordinates, expectedRange) => {
  expect(clipSegment(buildSegment(coordinates), BOUNDS)).toEqual(expectedRange);
});

test.each([
  ["the nearest point between the ends", [-10, 0, 10, 0], 4],
  ["the nearer end", [-10, 0, 0, 0], 5],
  ["a segment without length", [0, 0, 0, 0], 5],
])("getDistanceToSegment measures to %s", (_name, coordinates, expectedDistance) => {
  expect(getDistanceToSegment({ x: 3, y: 4 }, buildSegment(coordinates))).toBe(expectedDistance);
});
