import { useMemo, useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import type { CanvasFrame } from "@/lib/graph/fit";
import type { Size } from "@/types/geometry";

function useMeasuredSize() {
  const [size, setSize] = useState<Size>();

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    // A screen that its navigator hides has no width, and keeps its last size.
    if (width > 0 && (width !== size?.width || height !== size.height)) setSize({ width, height });
  }

  return [size, handleLayout] as const;
}

/** Measures the canvas and the controls that overlay it. `frame` is undefined until layout. */
export function useCanvasFrame(overlayInset = 0) {
  const [size, onCanvasLayout] = useMeasuredSize();
  const [topSize, onTopControlsLayout] = useMeasuredSize();
  const [bottomSize, onBottomControlsLayout] = useMeasuredSize();
  const frame = useMemo<CanvasFrame | undefined>(
    () =>
      size && {
        size,
        topInset: topSize?.height ?? 0,
        bottomInset: bottomSize?.height ?? 0,
        overlayInset,
      },
    [size, topSize, bottomSize, overlayInset],
  );
  return { frame, onCanvasLayout, onTopControlsLayout, onBottomControlsLayout };
}
