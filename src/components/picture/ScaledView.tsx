import type { ReactNode } from "react";
import { View } from "react-native";

import type { Size } from "@/types/geometry";

interface ScaledViewProps {
  /** The size at which `children` are laid out. */
  size: Size;
  scale: number;
  children: ReactNode;
}

/** Transforms its children by `scale`, and takes up only their transformed size. */
export function ScaledView({ size: { width, height }, scale, children }: ScaledViewProps) {
  return (
    <View style={{ width: width * scale, height: height * scale }}>
      <View
        style={{
          position: "absolute",
          width,
          height,
          transformOrigin: "top left",
          transform: [{ scale }],
        }}
      >
        {children}
      </View>
    </View>
  );
}
