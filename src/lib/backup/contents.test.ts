import { buildNetwork } from "@test/factories";

import { isPossibleDuplicate } from "./contents";

test.each([
  ["its renamed original", buildNetwork("Office", { id: "work" }), true],
  ["a copy with a new id", buildNetwork("WORK", { id: "restored" }), true],
  ["another network", buildNetwork("Home"), false],
])("isPossibleDuplicate compares a network with %s", (_description, existingNetwork, expected) => {
  expect(isPossibleDuplicate(buildNetwork("Work"), [existingNetwork])).toBe(expected);
});
