import { useMemo } from "react";
import { PixelRatio } from "react-native";
import { useAnimatedProps, type SharedValue } from "react-native-reanimated";

import {
  batchDraggedEdges,
  formatDraggedEdges,
  type DraggedEdgeBatch,
} from "@/lib/graph/dragPaths";
import type { Scene, SceneNode } from "@/lib/graph/scene";
import type { Surface } from "@/lib/graph/surface";
import type { Point, Size, Viewport } from "@/types/geometry";

import { AnimatedPath } from "./AnimatedPath";
import { SurfaceSvg } from "./SurfaceSvg";

/**
 * Android allocates a new bitmap for the overlay in every frame. At this density it has about an
 * eighth of the pixels that a 3.5× display would give it.
 */
const OVERLAY_PIXELS_PER_POINT = 1.25;

interface BatchPathProps {
  batch: DraggedEdgeBatch;
  position: SharedValue<Point>;
  surface: Surface;
}

function BatchPath({ batch: { style, fixedPoints }, position, surface }: BatchPathProps) {
  const animatedProps = useAnimatedProps(() => ({
    d: formatDraggedEdges(fixedPoints, position.get(), surface),
  }));
  return <AnimatedPath {...style} animatedProps={animatedProps} />;
}

interface DraggedEdgesProps {
  scene: Scene;
  node: SceneNode;
  position: SharedValue<Point>;
  viewport: Viewport;
  canvasSize: Size;
}

/** The edges of the dragged node, in their own Svg so that the others are not rasterised again. */
export function DraggedEdges({ scene, node, position, viewport, canvasSize }: DraggedEdgesProps) {
  const surface = useMemo(() => ({ viewport, size: canvasSize }), [viewport, canvasSize]);
  const batches = useMemo(() => batchDraggedEdges(scene, node, surface), [scene, node, surface]);
  if (batches.length === 0) return null;
  const resolution = Math.min(OVERLAY_PIXELS_PER_POINT / PixelRatio.get(), 1);
  return (
    <SurfaceSvg testID="drag-surface" surface={surface} resolution={resolution}>
      {batches.map((batch) => (
        <BatchPath key={batch.key} batch={batch} position={position} surface={surface} />
      ))}
    </SurfaceSvg>
  );
}
