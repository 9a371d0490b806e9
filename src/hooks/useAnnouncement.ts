import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Announces a defined `message` to the screen reader, on mount and whenever it changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message === undefined) return;
    // Without `queue`, VoiceOver cuts off one announcement with the next.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
