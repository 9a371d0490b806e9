import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import { useReducedMotion } from "react-native-reanimated";

/** Returns the options of a stack's screens. With Reduce Motion, a fade replaces `animation`. */
export function useStackOptions(
  animation: NativeStackNavigationOptions["animation"] = "default",
): NativeStackNavigationOptions {
  const isMotionReduced = useReducedMotion();
  return { headerShown: false, animation: isMotionReduced ? "fade" : animation };
}
