import { memo, type ComponentRef, type Ref } from "react";
import { View } from "react-native";

import { TreeDrawing } from "@/components/tree/TreeDrawing";
import { useTheme } from "@/context/ThemeContext";
import {
  CAPTION_FONT,
  FRAME_MARGIN,
  SECTION_GAP,
  TITLE_FONT,
  type PictureLayout,
} from "@/lib/picture/pictureLayout";
import type { Figure } from "@/lib/picture/types";

import { FrameText } from "./FrameText";
import { NetworkFigure } from "./NetworkFigure";
import { PictureLegend } from "./PictureLegend";
import { ScaledView } from "./ScaledView";

interface PictureViewProps {
  ref: Ref<ComponentRef<typeof View>>;
  figure: Figure;
  layout: PictureLayout;
}

/** The view that is captured: a heading, the figure and a legend. */
export const PictureView = memo(function PictureView({ ref, figure, layout }: PictureViewProps) {
  const { colors } = useTheme();
  const { viewSize, figureScale, frameScale, title, subtitle, legendRows } = layout;
  return (
    <View
      ref={ref}
      testID="picture"
      collapsable={false}
      style={{
        ...viewSize,
        padding: FRAME_MARGIN * frameScale,
        overflow: "hidden",
        backgroundColor: colors.background,
      }}
    >
      <FrameText
        text={title.text}
        font={TITLE_FONT}
        scale={frameScale}
        style={{ color: colors.textPrimary, fontWeight: "700" }}
      />
      <FrameText
        text={subtitle.text}
        font={CAPTION_FONT}
        scale={frameScale}
        style={{ color: colors.textSecondary }}
      />
      <View className="items-center" style={{ marginTop: SECTION_GAP * frameScale }}>
        {/* A transform keeps the proportions, which layout would round at a small scale. */}
        <ScaledView size={figure.size} scale={figureScale}>
          {figure.kind === "network" ? (
            <NetworkFigure figure={figure} resolution={figureScale} />
          ) : (
            <TreeDrawing tree={figure.tree} scale={1} />
          )}
        </ScaledView>
      </View>
      {legendRows.length > 0 && <PictureLegend rows={legendRows} scale={frameScale} />}
    </View>
  );
});
