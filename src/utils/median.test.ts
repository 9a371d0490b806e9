import { getMedian } from "./median";

test("getMedian returns the middle value in numeric order", () => {
  expect(getMedian([100, 9, 20])).toBe(20);
});

test("getMedian averages the two middle values of an even count", () => {
  expect(getMedian([4, 1, 2, 9])).toBe(3);
});
