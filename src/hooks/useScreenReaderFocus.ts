import { useRef } from "react";
import { AccessibilityInfo, type HostInstance } from "react-native";

/** Returns the props that move a screen reader to a view once that view is laid out. */
export function useScreenReaderFocus(isEnabled: boolean) {
  const ref = useRef<HostInstance>(null);

  function onLayout() {
    if (isEnabled && ref.current) AccessibilityInfo.sendAccessibilityEvent(ref.current, "focus");
  }

  return { ref, onLayout };
}
