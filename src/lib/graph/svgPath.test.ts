import { formatPoint } from "./svgPath";

test("formatPoint rounds to one decimal place", () => {
  expect(formatPoint({ x: 1.26, y: -300.04 })).toBe("1.3 -300");
});

test("formatPoint replaces NaN and Infinity with 0", () => {
  expect(formatPoint({ x: NaN, y: Infinity })).toBe("0 0");
});
