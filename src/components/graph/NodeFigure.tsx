import { StyleSheet, View, type ViewProps } from "react-native";

import { PersonAvatar } from "@/components/people/PersonAvatar";
import { useTheme } from "@/context/ThemeContext";
import { DIMMED_NODE_OPACITY } from "@/lib/graph/dotPaths";
import { NODE_DIAMETER, type NameMetrics } from "@/lib/graph/metrics";
import type { Person } from "@/types/entities";

import { NodeName } from "./NodeName";
import { NodeRing } from "./NodeRing";
import { getCircleStyle } from "./canvasStyles";

/** In world units. A circle in the background colour separates the avatar from its edges. */
const BACKGROUND_DIAMETER = NODE_DIAMETER + 6;

const ACCESSIBILITY_ACTIONS = [{ name: "activate" }];

export interface NodeAppearance {
  person: Person;
  isRinged: boolean;
  isDimmed: boolean;
}

interface NodeFigureProps extends NodeAppearance {
  /** Layout points per world unit. */
  scale: number;
  /** In layout points. Without it the name is hidden. */
  nameMetrics?: NameMetrics;
  /** Called by a screen reader. Touches go to the canvas, which does its own hit testing. */
  onActivate?: (personId: string) => void;
}

/** ARIA gives a button no selected state, so a hint says what the ring and the dimming show. */
function getAppearanceHint({ isRinged, isDimmed }: NodeAppearance): string | undefined {
  if (isRinged) return "Selected";
  return isDimmed ? "Not highlighted" : undefined;
}

function getButtonProps(appearance: NodeAppearance, activateButton: () => void): ViewProps {
  return {
    accessible: true,
    role: "button",
    "aria-label": appearance.person.name,
    accessibilityHint: getAppearanceHint(appearance),
    // TalkBack sends the action, and VoiceOver the tap.
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: activateButton,
    onAccessibilityTap: activateButton,
  };
}

/** A person's avatar, ring and name. The avatar's centre is the centre of the layout box. */
export function NodeFigure(props: NodeFigureProps) {
  const { person, isRinged, isDimmed, scale, nameMetrics, onActivate } = props;
  const { colors } = useTheme();
  const avatarDiameter = NODE_DIAMETER * scale;
  const buttonProps = onActivate ? getButtonProps(props, () => onActivate(person.id)) : undefined;

  return (
    <View
      {...buttonProps}
      style={[
        styles.background,
        getCircleStyle(BACKGROUND_DIAMETER * scale),
        { backgroundColor: colors.background },
      ]}
    >
      {isRinged && <NodeRing scale={scale} />}
      <View
        testID={isDimmed ? "dimmed-node" : undefined}
        style={[styles.content, isDimmed && styles.dimmed]}
      >
        <PersonAvatar person={person} size={avatarDiameter} />
        {nameMetrics && (
          <NodeName name={person.name} avatarDiameter={avatarDiameter} metrics={nameMetrics} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { alignItems: "center", justifyContent: "center" },
  content: { alignItems: "center" },
  dimmed: { opacity: DIMMED_NODE_OPACITY },
});
