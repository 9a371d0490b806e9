import { StyleSheet, Text, View, type ViewProps } from "react-native";

import { PersonAvatar } from "@/components/people/PersonAvatar";
import { useTheme } from "@/context/ThemeContext";
import { DIMMED_NODE_OPACITY } from "@/lib/graph/dotPaths";
import { NODE_DIAMETER, type NAME_METRICS } from "@/lib/graph/metrics";
import type { Person } from "@/types/entities";

// In world units.
const BACKING_DIAMETER = NODE_DIAMETER + 6;
const RING_DIAMETER = NODE_DIAMETER + 11;
const RING_WIDTH = 2.5;
const HALO_DIAMETER = NODE_DIAMETER + 28;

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
  nameMetrics?: typeof NAME_METRICS;
  /** Called by a screen reader. Touches go to the canvas, which does its own hit testing. */
  onActivate?: (personId: string) => void;
}

function getCircleStyle(diameter: number) {
  return { width: diameter, height: diameter, borderRadius: diameter / 2 };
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
  const backingStyle = { backgroundColor: colors.background };
  const haloStyle = { backgroundColor: colors.active };
  const ringStyle = {
    ...backingStyle,
    borderColor: colors.active,
    borderWidth: RING_WIDTH * scale,
  };

  return (
    <View
      {...(onActivate && getButtonProps(props, () => onActivate(person.id)))}
      style={[styles.backing, getCircleStyle(BACKING_DIAMETER * scale), backingStyle]}
    >
      {isRinged && (
        <>
          <View style={[styles.halo, getCircleStyle(HALO_DIAMETER * scale), haloStyle]} />
          <View
            testID="node-ring"
            style={[styles.ring, getCircleStyle(RING_DIAMETER * scale), ringStyle]}
          />
        </>
      )}
      <View
        testID={isDimmed ? "dimmed-node" : undefined}
        style={[styles.content, isDimmed && styles.dimmed]}
      >
        <PersonAvatar person={person} size={NODE_DIAMETER * scale} />
        {nameMetrics && (
          <View
            style={[
              styles.nameRow,
              { top: NODE_DIAMETER * scale + nameMetrics.gap, width: nameMetrics.maxWidth },
            ]}
          >
            <Text
              numberOfLines={1}
              allowFontScaling={false}
              style={{
                ...backingStyle,
                ...styles.name,
                color: colors.textPrimary,
                fontSize: nameMetrics.fontSize,
                lineHeight: nameMetrics.height,
                paddingHorizontal: nameMetrics.paddingX,
                borderRadius: nameMetrics.height / 3,
              }}
            >
              {person.name}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backing: { alignItems: "center", justifyContent: "center" },
  halo: { position: "absolute", opacity: 0.22 },
  ring: { position: "absolute" },
  content: { alignItems: "center" },
  dimmed: { opacity: DIMMED_NODE_OPACITY },
  nameRow: { position: "absolute", alignItems: "center" },
  name: { fontWeight: "500", overflow: "hidden" },
});
