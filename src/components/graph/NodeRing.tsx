import { StyleSheet, View } from "react-native";

import { useTheme } from "@/context/ThemeContext";
import { NODE_DIAMETER, RING_DIAMETER } from "@/lib/graph/metrics";

import { getCircleStyle } from "./canvasStyles";

// In world units.
const RING_WIDTH = 2.5;
const HALO_DIAMETER = NODE_DIAMETER + 28;

/** The ring and halo behind a selected avatar. `scale` is in layout points per world unit. */
export function NodeRing({ scale }: { scale: number }) {
  const { colors } = useTheme();
  const haloStyle = { backgroundColor: colors.active };
  const ringStyle = {
    backgroundColor: colors.background,
    borderColor: colors.active,
    borderWidth: RING_WIDTH * scale,
  };

  return (
    <>
      <View
        cssInterop={false}
        style={[styles.halo, getCircleStyle(HALO_DIAMETER * scale), haloStyle]}
      />
      <View
        cssInterop={false}
        testID="node-ring"
        style={[styles.ring, getCircleStyle(RING_DIAMETER * scale), ringStyle]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  halo: { position: "absolute", opacity: 0.22 },
  ring: { position: "absolute" },
});
