import { memo } from "react";
import { useDerivedValue, type SharedValue } from "react-native-reanimated";
import { Path } from "react-native-svg";

import { useTheme } from "@/context/ThemeContext";
import { MARKER_DIAMETER } from "@/lib/graph/detailLevel";
import type { Drawing } from "@/lib/graph/drawing";
import { getBoundsCenter } from "@/lib/graph/geometry";
import { NODE_DIAMETER } from "@/lib/graph/metrics";
import type { NodeView } from "@/lib/graph/names";
import { getBackdropColor } from "@/lib/graph/regionPaths";
import type { SceneNode } from "@/lib/graph/scene";
import type { Viewport } from "@/types/geometry";

import { CanvasNode } from "./CanvasNode";
import { EdgeLabel } from "./EdgeLabel";
import { RegionName } from "./RegionName";
import { SurfaceSvg } from "./SurfaceSvg";

/** Above this zoom a marker grows like an avatar, which replaces it at the next redraw. */
const MAX_MARKER_ZOOM = MARKER_DIAMETER / NODE_DIAMETER;

interface DrawingLayerProps {
  drawing: Drawing;
  liveViewport: SharedValue<Viewport>;
  draggedNode?: SceneNode;
  /** Passed to SurfaceSvg. */
  resolution?: number;
  onPersonActivate: (personId: string) => void;
  onGroupActivate: (groupId: string) => void;
}

/** Mounts a Drawing in world space. */
export const DrawingLayer = memo(function DrawingLayer(props: DrawingLayerProps) {
  const { drawing, liveViewport, draggedNode, resolution, onPersonActivate, onGroupActivate } =
    props;
  const { colorScheme } = useTheme();
  const { zoom } = drawing.surface.viewport;
  const counterScale = useDerivedValue(() => 1 / liveViewport.get().zoom);
  const markerScale = useDerivedValue(() => Math.max(counterScale.get(), 1 / MAX_MARKER_ZOOM));

  function renderNode({ node, name }: NodeView) {
    const nameCenter = name ? getBoundsCenter(name.bounds) : node;
    return (
      <CanvasNode
        key={node.person.id}
        person={node.person}
        isSelected={node.isSelected}
        isDimmed={node.isDimmed}
        backdropColor={getBackdropColor(node, colorScheme)}
        zoom={zoom}
        counterScale={drawing.hasAvatars ? undefined : markerScale}
        nameText={name?.text}
        nameOffsetX={nameCenter.x - node.x}
        nameOffsetY={nameCenter.y - node.y}
        // A dragged node stays mounted, so that its photo need not load again when the drag ends.
        isHidden={node === draggedNode}
        onActivate={onPersonActivate}
      />
    );
  }

  // One array lets a node keep its view when a highlight moves it behind the Svg.
  return [
    ...drawing.nodeViews.filter(({ node }) => node.isDimmed).map(renderNode),
    <SurfaceSvg key="surface" surface={drawing.surface} resolution={resolution}>
      {drawing.paths.map(({ key, pathData, style }) => (
        <Path key={key} d={pathData} {...style} />
      ))}
    </SurfaceSvg>,
    ...drawing.edgeLabels.map(({ connection, text, color, bounds }) => (
      <EdgeLabel
        key={`label ${connection.id}`}
        {...getBoundsCenter(bounds)}
        text={text}
        color={color}
        zoom={zoom}
      />
    )),
    ...drawing.groupNames.map(({ group: { group, color }, text, bounds }) => (
      <RegionName
        key={`group ${group.id}`}
        {...getBoundsCenter(bounds)}
        width={bounds.width * zoom}
        height={bounds.height * zoom}
        group={group}
        text={text}
        color={color}
        counterScale={counterScale}
        onActivate={onGroupActivate}
      />
    )),
    ...drawing.nodeViews.filter(({ node }) => !node.isDimmed).map(renderNode),
  ];
});
