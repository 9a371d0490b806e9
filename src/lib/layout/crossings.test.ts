import { countCrossings } from "./crossings";

const TOP_LEFT = { x: 0, y: 0 };
const TOP_RIGHT = { x: 10, y: 0 };
const BOTTOM_LEFT = { x: 0, y: 10 };
const BOTTOM_RIGHT = { x: 10, y: 10 };
const DIAGONAL = { first: TOP_LEFT, second: BOTTOM_RIGHT };

test("the diagonals of a square cross once", () => {
  expect(countCrossings([DIAGONAL, { first: TOP_RIGHT, second: BOTTOM_LEFT }])).toBe(1);
});

test("segments with a common end do not cross", () => {
  expect(countCrossings([DIAGONAL, { first: TOP_RIGHT, second: BOTTOM_RIGHT }])).toBe(0);
});

test("a segment that ends before it reaches another does not cross it", () => {
  expect(countCrossings([DIAGONAL, { first: TOP_RIGHT, second: { x: 6, y: 4 } }])).toBe(0);
});
