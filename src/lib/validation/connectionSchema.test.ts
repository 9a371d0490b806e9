import { connectionDetailsSchema } from "./connectionSchema";

test.each([
  [0, true],
  [40, true],
  [41, false],
])("validity of a label of %i characters is %s", (length, expectedValidity) => {
  const result = connectionDetailsSchema.shape.label.safeParse("a".repeat(length));

  expect(result.success).toBe(expectedValidity);
});
