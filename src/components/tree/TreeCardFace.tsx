import { StyleSheet, Text, View } from "react-native";

import { PersonAvatar } from "@/components/people/PersonAvatar";
import { useTheme } from "@/context/ThemeContext";
import { splitCardName } from "@/lib/tree/describeTree";
import { CARD_HEIGHT } from "@/lib/tree/dimensions";
import type { TreeCard } from "@/lib/tree/types";
import { formatNumber } from "@/utils/counts";

const AVATAR_SIZE = 28;
const PADDING = 4;
const BORDER_RADIUS = 12;
/** A first name with more characters gets the smaller size, at which about 11 fit. */
const MAX_REGULAR_NAME_LENGTH = 8;
const FONT_SIZES = { name: 13, longName: 11, detail: 11, branch: 12 };

interface CardTextProps {
  fontSize: number;
  color: string;
  isBold?: boolean;
  children: string;
}

function CardText({ fontSize, color, isBold, children }: CardTextProps) {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.text, isBold && styles.bold, { fontSize, color }]}
    >
      {children}
    </Text>
  );
}

interface TreeCardFaceProps {
  card: TreeCard;
  isFocus: boolean;
  scale: number;
}

/** A person's avatar and name on two lines, or the "+ n more" of a hidden branch. */
export function TreeCardFace({ card: { person, branch }, isFocus, scale }: TreeCardFaceProps) {
  const { colors } = useTheme();
  const [firstName, detail] = splitCardName(person);
  const nameSize =
    firstName.length > MAX_REGULAR_NAME_LENGTH ? FONT_SIZES.longName : FONT_SIZES.name;
  const frameStyle = {
    height: CARD_HEIGHT * scale,
    borderWidth: scale,
    borderRadius: BORDER_RADIUS * scale,
  };

  if (branch) {
    return (
      <View
        style={[
          styles.branch,
          frameStyle,
          { borderColor: colors.border, backgroundColor: colors.background },
        ]}
      >
        <CardText isBold fontSize={FONT_SIZES.branch * scale} color={colors.accent}>
          {`+ ${formatNumber(branch.personCount)} more`}
        </CardText>
      </View>
    );
  }
  return (
    <View
      style={[
        styles.person,
        frameStyle,
        {
          paddingLeft: PADDING * scale,
          gap: PADDING * scale,
          borderColor: isFocus ? colors.active : colors.divider,
          backgroundColor: colors.inputBackground,
        },
      ]}
    >
      <PersonAvatar person={person} size={AVATAR_SIZE * scale} />
      <View style={styles.names}>
        <CardText isBold fontSize={nameSize * scale} color={colors.textPrimary}>
          {firstName}
        </CardText>
        {detail !== "" && (
          <CardText
            fontSize={FONT_SIZES.detail * scale}
            color={person.isMe ? colors.active : colors.textSecondary}
          >
            {detail}
          </CardText>
        )}
      </View>
    </View>
  );
}

// A tree mounts 150 cards at once, so they avoid NativeWind's per-view work.
const styles = StyleSheet.create({
  person: { flexDirection: "row", alignItems: "center" },
  branch: { alignItems: "center", justifyContent: "center", borderStyle: "dashed" },
  names: { flex: 1 },
  text: { textAlign: "left" },
  bold: { fontWeight: "600" },
});
