import { TYPE_PALETTE } from "@/lib/model/relationshipTypes";

import { getContrastRatio, getVisibleColor, mixColors } from "./visibleColor";

test("black and white have a contrast ratio of 21", () => {
  expect(getContrastRatio("#000000", "#FFFFFF")).toBeCloseTo(21);
});

test("mixColors blends each channel by the opacity", () => {
  expect(mixColors("#000000", "#FF6400", 0.2)).toBe("#331400");
});

test.each([
  ["#000000", "dark"],
  ["#FFFFFF", "light"],
])("%s gets a contrast ratio of 3 in the %s theme", (background, colorScheme) => {
  const color = getVisibleColor(background, colorScheme);

  expect(getContrastRatio(color, background)).toBeGreaterThanOrEqual(3);
});

test.each(["dark", "light"])("the palette is unchanged in the %s theme", (colorScheme) => {
  const colors = TYPE_PALETTE.map(({ colorHex }) => colorHex);

  expect(colors.map((color) => getVisibleColor(color, colorScheme))).toEqual(colors);
});
