import { BUILT_IN_TYPES } from "./defaults";
import { suggestTypeColor, TYPE_PALETTE } from "./relationshipTypes";

test("suggestTypeColor returns the first unused palette colour", () => {
  expect(suggestTypeColor(BUILT_IN_TYPES)).toBe("#FF9900");
});

test("suggestTypeColor starts again when every palette colour is in use", () => {
  expect(suggestTypeColor(TYPE_PALETTE)).toBe("#4A90E2");
});
