import { BUILT_IN_TYPES } from "@/lib/model/defaults";

import { createUniqueTypeSchema } from "./relationshipTypeSchema";

const { name: nameSchema, colorHex: colorSchema } = createUniqueTypeSchema(BUILT_IN_TYPES).shape;

test.each(["ff9900", "#FF9900", "#f90", " #ff9900 "])("%j is stored as #FF9900", (text) => {
  expect(colorSchema.parse(text)).toBe("#FF9900");
});

test.each(["", "orange", "#FF99", "#FF99001"])("the colour %j is rejected", (text) => {
  expect(colorSchema.safeParse(text).success).toBe(false);
});

test("a name that differs from an existing name only in case is rejected", () => {
  expect(nameSchema.safeParse(" fAMILY ").success).toBe(false);
});

test("a name of 25 characters is rejected", () => {
  expect(nameSchema.safeParse("a".repeat(25)).success).toBe(false);
});
