import { useSharedValue } from "react-native-reanimated";

import { DrawingLayer } from "@/components/graph/DrawingLayer";
import { WorldView } from "@/components/graph/WorldView";
import type { Figure } from "@/lib/picture/types";

import { ScaledView } from "./ScaledView";

interface NetworkFigureProps {
  figure: Extract<Figure, { kind: "network" }>;
  scale: number;
}

function ignoreActivation() {}

/** The canvas's drawing under a fixed camera. Another `figure` needs another mount. */
export function NetworkFigure({ figure: { size, drawing, viewport }, scale }: NetworkFigureProps) {
  const fixedViewport = useSharedValue(viewport);
  return (
    <ScaledView size={size} scale={scale}>
      <WorldView viewport={fixedViewport} canvasSize={size}>
        {/* At a resolution of 1, the bitmap of a large figure would exceed Android's 100 MB. */}
        <DrawingLayer
          drawing={drawing}
          liveViewport={fixedViewport}
          resolution={scale}
          onPersonActivate={ignoreActivation}
          onGroupActivate={ignoreActivation}
        />
      </WorldView>
    </ScaledView>
  );
}
