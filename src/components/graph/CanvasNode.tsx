import { memo } from "react";
import { View } from "react-native";
import type { DerivedValue } from "react-native-reanimated";

import { getLayoutScale, getTextScale, MARKER_DIAMETER } from "@/lib/graph/detailLevel";
import { NODE_DIAMETER } from "@/lib/graph/metrics";

import { FixedSizeView } from "./FixedSizeView";
import { NodeFigure, type NodeAppearance } from "./NodeFigure";
import { getCenteredStyle } from "./canvasStyles";

/** The name is passed as primitives, so that a redraw after a pan skips the node. */
interface CanvasNodeProps extends NodeAppearance {
  zoom: number;
  /** Only for a marker, which keeps its size on screen: the scale that cancels the live zoom. */
  counterScale: DerivedValue<number> | undefined;
  nameText: string | undefined;
  /** From the centre of the avatar to that of the name, in world units. */
  nameOffsetX: number;
  nameOffsetY: number;
  isHidden: boolean;
  onActivate: (personId: string) => void;
}

export const CanvasNode = memo(function CanvasNode(props: CanvasNodeProps) {
  const { zoom, counterScale, nameText, nameOffsetX, nameOffsetY, isHidden, ...figureProps } =
    props;
  const layoutScale = counterScale ? zoom : getLayoutScale(zoom);
  const diameter = counterScale ? MARKER_DIAMETER : NODE_DIAMETER * layoutScale;
  const name =
    nameText === undefined
      ? undefined
      : {
          text: nameText,
          offset: { x: nameOffsetX * layoutScale, y: nameOffsetY * layoutScale },
          scale: (getTextScale(zoom) * layoutScale) / zoom,
        };
  const style = { ...getCenteredStyle(props.person, diameter), opacity: isHidden ? 0 : 1 };
  const testID = props.isDimmed ? "dimmed-node" : undefined;
  const figure = <NodeFigure {...figureProps} diameter={diameter} name={name} />;

  return counterScale ? (
    <FixedSizeView testID={testID} style={style} counterScale={counterScale}>
      {figure}
    </FixedSizeView>
  ) : (
    <View
      cssInterop={false}
      testID={testID}
      style={[style, { transform: [{ scale: 1 / layoutScale }] }]}
    >
      {figure}
    </View>
  );
});
