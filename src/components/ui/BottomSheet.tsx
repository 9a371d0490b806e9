import { useEffect, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

const ENTRY_OFFSET = 160;
const DRAG_START_DISTANCE = 10;
const DISMISS_DISTANCE = 80;
const TIMING_CONFIG = { duration: 200 };

interface BottomSheetProps {
  /** Drawn under the handle. Dragging either of them down dismisses the sheet. */
  header?: ReactNode;
  onDismiss: () => void;
  children: ReactNode;
}

/** Fills its parent with a scrim, and a sheet at the bottom. */
export function BottomSheet({ header, onDismiss, children }: BottomSheetProps) {
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(withTiming(0, TIMING_CONFIG));
  }, [offsetY]);

  const dragGesture = usePanGesture({
    activeOffsetY: DRAG_START_DISTANCE,
    onUpdate: ({ translationY }) => {
      "worklet";
      offsetY.set(Math.max(translationY, 0));
    },
    onDeactivate: ({ translationY }) => {
      "worklet";
      // The sheet returns in either case, because an editor can refuse the dismissal.
      offsetY.set(withTiming(0, TIMING_CONFIG));
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
    },
  });

  return (
    <View
      className="flex-1 justify-end"
      style={{ paddingTop: insets.top + 8 }}
      onAccessibilityEscape={onDismiss}
    >
      <Pressable
        role="button"
        aria-label="Dismiss"
        className="absolute inset-0 bg-scrim"
        onPress={() => onDismiss()}
      />
      <Animated.View style={[{ flexShrink: 1 }, offsetStyle]}>
        <View
          className="shrink rounded-t-2xl border border-b-0 border-divider bg-cardBackground"
          style={{ paddingBottom: insets.bottom }}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View className="mb-0.5 mt-2 h-1 w-9 self-center rounded-full bg-border" />
              {header}
            </View>
          </GestureDetector>
          {children}
        </View>
      </Animated.View>
    </View>
  );
}
