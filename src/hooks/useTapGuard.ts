import { useCallback, useRef } from "react";

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * For controls whose press puts another control under the finger. The returned function runs `action`
 * unless it ran one just before, so the second tap of a double tap does nothing.
 */
export function useTapGuard(): (action: () => void) => void {
  const lastTapTimeRef = useRef(-Infinity);
  return useCallback((action) => {
    if (performance.now() - lastTapTimeRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastTapTimeRef.current = performance.now();
    action();
  }, []);
}
