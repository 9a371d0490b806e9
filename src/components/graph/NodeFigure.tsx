import { StyleSheet, View, type ViewProps } from "react-native";

import { PersonAvatar } from "@/components/people/PersonAvatar";
import { useTheme } from "@/context/ThemeContext";
import { DIMMED_NODE_OPACITY } from "@/lib/graph/dotPaths";
import { NAME_METRICS, NODE_DIAMETER } from "@/lib/graph/metrics";
import type { Person } from "@/types/entities";
import type { Point } from "@/types/geometry";

import { CanvasText } from "./CanvasText";
import { NodeRing } from "./NodeRing";
import { getCanvasButtonProps } from "./canvasButton";
import { getCircleStyle } from "./canvasStyles";

/** In world units. A circle in the backdrop's colour separates the avatar from its edges. */
const BACKDROP_DIAMETER = NODE_DIAMETER + 6;

const NAME_CORNER_RADIUS = 6;

export interface NodeAppearance {
  person: Person;
  isSelected: boolean;
  isDimmed: boolean;
  /** The colour of the canvas or of the region behind the node. */
  backdropColor: string;
}

/** Lengths are in layout points. */
interface NodeFigureProps extends NodeAppearance {
  diameter: number;
  /** `offset` is from the centre of the avatar to that of the name. `scale` multiplies NAME_METRICS. */
  name?: { text: string; offset: Point; scale: number };
  /** Called by a screen reader. */
  onActivate?: (personId: string) => void;
}

function getButtonProps({ person, isSelected, isDimmed, onActivate }: NodeFigureProps): ViewProps {
  if (!onActivate) return {};
  const hints = [person.isMe && "This is you", isDimmed && "Not highlighted"].filter(Boolean);
  return {
    ...getCanvasButtonProps(person.name, () => onActivate(person.id)),
    "aria-selected": isSelected,
    accessibilityHint: hints.length > 0 ? hints.join(". ") : undefined,
  };
}

/** A person's avatar, ring and name, for a parent of the avatar's size that centres its children. */
export function NodeFigure(props: NodeFigureProps) {
  const { person, isSelected, isDimmed, backdropColor, diameter, name } = props;
  const { colors } = useTheme();
  const scale = diameter / NODE_DIAMETER;
  const backgroundColor = isDimmed ? undefined : backdropColor;
  const opacity = isDimmed ? DIMMED_NODE_OPACITY : 1;
  const nameStyle = person.isMe
    ? { color: colors.onFill, backgroundColor: colors.buttonBackground, opacity }
    : { color: colors.textPrimary, backgroundColor, opacity };

  return (
    <>
      <View
        cssInterop={false}
        {...getButtonProps(props)}
        style={[
          styles.backdrop,
          getCircleStyle(BACKDROP_DIAMETER * scale),
          { backgroundColor, opacity },
        ]}
      >
        {isSelected && <NodeRing scale={scale} />}
        <PersonAvatar person={person} size={diameter} />
      </View>
      {name && (
        <CanvasText
          text={name.text}
          center={{ x: diameter / 2 + name.offset.x, y: diameter / 2 + name.offset.y }}
          metrics={NAME_METRICS}
          scale={name.scale}
          style={{ ...nameStyle, borderRadius: NAME_CORNER_RADIUS * name.scale }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: "center", justifyContent: "center" },
});
