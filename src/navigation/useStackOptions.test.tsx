import { renderHook } from "@testing-library/react-native";
import { useReducedMotion } from "react-native-reanimated";

import { useStackOptions } from "./useStackOptions";

jest.mock("react-native-reanimated", () => ({ useReducedMotion: jest.fn() }));

test.each([
  [false, "slide_from_bottom"],
  [true, "fade"],
])("with Reduce Motion %s, the animation is %s", async (isMotionReduced, expectedAnimation) => {
  useReducedMotion.mockReturnValue(isMotionReduced);

  const { result } = await renderHook(() => useStackOptions("slide_from_bottom"));

  expect(result.current.animation).toBe(expectedAnimation);
});
