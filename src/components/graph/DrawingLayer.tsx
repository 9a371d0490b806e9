import { memo } from "react";
import { useDerivedValue, type SharedValue } from "react-native-reanimated";
import { Path } from "react-native-svg";

import { getLayoutScale, isOverview, OVERVIEW_ZOOM } from "@/lib/graph/detailLevel";
import type { Drawing } from "@/lib/graph/drawing";
import type { SceneNode } from "@/lib/graph/scene";
import { getLabelCenter } from "@/lib/graph/textBounds";
import type { Viewport } from "@/types/geometry";

import { AvatarNode } from "./AvatarNode";
import { EdgeLabel } from "./EdgeLabel";
import { MarkerNode } from "./MarkerNode";
import { SurfaceSvg } from "./SurfaceSvg";

interface DrawingLayerProps {
  drawing: Drawing;
  liveViewport: SharedValue<Viewport>;
  draggedNode: SceneNode | undefined;
  onPersonActivate: (personId: string) => void;
}

/** Mounts a Drawing in world space. */
export const DrawingLayer = memo(function DrawingLayer(props: DrawingLayerProps) {
  const { drawing, liveViewport, draggedNode, onPersonActivate } = props;
  const drawnZoom = drawing.surface.viewport.zoom;
  const layoutScale = getLayoutScale(drawnZoom);
  // Above OVERVIEW_ZOOM a marker grows like an avatar, which replaces it at the next redraw.
  const counterScale = useDerivedValue(() => 1 / Math.min(liveViewport.get().zoom, OVERVIEW_ZOOM));

  function getNodeProps(node: SceneNode) {
    const { person, isRinged, isDimmed } = node;
    // A dragged node stays mounted, so that its photo need not load again when the drag ends.
    const isHidden = node === draggedNode;
    return { person, isRinged, isDimmed, isHidden, onActivate: onPersonActivate };
  }

  return (
    <>
      <SurfaceSvg surface={drawing.surface}>
        {drawing.paths.map(({ key, pathData, style }) => (
          <Path key={key} d={pathData} {...style} />
        ))}
      </SurfaceSvg>
      {drawing.labeledEdges.map((edge) => (
        <EdgeLabel
          key={edge.connection.id}
          {...getLabelCenter(edge)}
          label={edge.connection.label ?? ""}
          color={edge.color}
          layoutScale={layoutScale}
        />
      ))}
      {drawing.avatarNodes.map((node) => (
        <AvatarNode
          key={node.person.id}
          {...getNodeProps(node)}
          layoutScale={layoutScale}
          isNameVisible={!isOverview(drawnZoom)}
        />
      ))}
      {drawing.markerNodes.map((node) => (
        <MarkerNode key={node.person.id} {...getNodeProps(node)} counterScale={counterScale} />
      ))}
    </>
  );
});
