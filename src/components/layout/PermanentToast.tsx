import type { ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";
import ToastContainer from "react-native-toast-notifications";

/** The space between a toast and the bottom of its parent. */
export const TOAST_MARGIN = 10;

/** `renderToast` replaces the empty message. */
function showToast(container: ToastContainer | null): void {
  container?.show("");
}

/**
 * Shows one toast at the bottom of its parent for as long as it is mounted. The container keeps the
 * first `children`, so they must read any changing value from the store or a context.
 */
export function PermanentToast({ children }: { children: ReactElement }) {
  const isMotionReduced = useReducedMotion();
  return (
    <ToastContainer
      ref={showToast}
      offset={TOAST_MARGIN}
      duration={0}
      animationDuration={isMotionReduced ? 0 : undefined}
      swipeEnabled={false}
      renderToast={() => children}
    />
  );
}
