import type { ViewProps } from "react-native";
import Animated, { useAnimatedStyle, type DerivedValue } from "react-native-reanimated";

interface FixedSizeViewProps extends ViewProps {
  /** The scale that cancels the live zoom. */
  counterScale: DerivedValue<number>;
}

/** A view in world space that keeps its size on screen, during a pinch too. */
export function FixedSizeView({ counterScale, style, ...viewProps }: FixedSizeViewProps) {
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: counterScale.get() }] }));
  return <Animated.View {...viewProps} style={[style, scaleStyle]} />;
}
