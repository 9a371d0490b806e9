import { useSharedValue } from "react-native-reanimated";

import { DrawingLayer } from "@/components/graph/DrawingLayer";
import { WorldView } from "@/components/graph/WorldView";
import type { Figure } from "@/lib/picture/types";

interface NetworkFigureProps {
  figure: Extract<Figure, { kind: "network" }>;
  /** The scale at which the figure is shown. At 1, a large Svg would exceed Android's bitmap limit. */
  resolution: number;
}

function ignoreActivation() {}

/** The canvas's drawing under a fixed camera. Another `figure` needs another mount. */
export function NetworkFigure({
  figure: { size, drawing, viewport },
  resolution,
}: NetworkFigureProps) {
  const fixedViewport = useSharedValue(viewport);
  return (
    <WorldView viewport={fixedViewport} canvasSize={size}>
      <DrawingLayer
        drawing={drawing}
        liveViewport={fixedViewport}
        resolution={resolution}
        onPersonActivate={ignoreActivation}
        onGroupActivate={ignoreActivation}
      />
    </WorldView>
  );
}
