import { formatOccupation } from "./occupation";

test.each([
  [{ jobTitle: "Designer", workplace: "Globex" }, "Designer · Globex"],
  [{ jobTitle: "Designer" }, "Designer"],
  [{ workplace: "Globex" }, "Globex"],
  [{}, undefined],
])("formatOccupation(%j) returns %s", (details, expectedText) => {
  expect(formatOccupation({ name: "Mei", ...details })).toBe(expectedText);
});
