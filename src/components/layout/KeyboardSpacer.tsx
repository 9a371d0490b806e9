import { useReanimatedKeyboardAnimation } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { useWindowBottomDistance } from "@/hooks/useWindowBottomDistance";

/** As the last child of a Screen, fills the height that the keyboard and the raised footer cover. */
export function KeyboardSpacer() {
  const windowBottomDistance = useWindowBottomDistance();
  // `height` is a translation: it is negative while the keyboard is open.
  const { height: keyboardOffsetY } = useReanimatedKeyboardAnimation();
  const heightStyle = useAnimatedStyle(() => ({
    height: Math.max(-keyboardOffsetY.get() - windowBottomDistance, 0),
  }));

  return <Animated.View testID="keyboard-spacer" style={heightStyle} />;
}
