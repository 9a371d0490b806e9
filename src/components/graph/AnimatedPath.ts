import Animated from "react-native-reanimated";
import { Path } from "react-native-svg";

/** Each change rasterises the whole Svg again, so it belongs only in a short-lived overlay. */
export const AnimatedPath = Animated.createAnimatedComponent(Path);
