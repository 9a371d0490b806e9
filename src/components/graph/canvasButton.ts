import type { ViewProps } from "react-native";

const ACCESSIBILITY_ACTIONS = [{ name: "activate" }];

/** Makes a view a button for a screen reader. Touches go to the canvas, which does its own hit test. */
export function getCanvasButtonProps(label: string, activateButton: () => void): ViewProps {
  return {
    accessible: true,
    role: "button",
    "aria-label": label,
    // TalkBack sends the action, and VoiceOver the tap.
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: activateButton,
    onAccessibilityTap: activateButton,
  };
}
