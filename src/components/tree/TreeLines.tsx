import { StyleSheet, View } from "react-native";

import { useTheme } from "@/context/ThemeContext";
import { useAppSelector } from "@/hooks/useStore";
import { RELATIVE_ROLES } from "@/lib/model/roles";
import { getVisibleColor } from "@/lib/theme/visibleColor";
import type { TreeLayout } from "@/lib/tree/types";
import { selectRelationshipTypesById } from "@/redux/selectors/relationshipTypeSelectors";

const LINE_WIDTH = 1.5;
const SLASH_LENGTH = 14;

/** Each line is a view, because on Android an Svg as large as the tree is a bitmap of that size. */
export function TreeLines({ layout, scale }: { layout: TreeLayout; scale: number }) {
  const { colors, colorScheme } = useTheme();
  const typesById = useAppSelector(selectRelationshipTypesById);

  function createRectangle(x: number, y: number, width: number, height: number) {
    return {
      position: "absolute",
      left: (x - LINE_WIDTH / 2) * scale,
      top: (y - LINE_WIDTH / 2) * scale,
      width: (width + LINE_WIDTH) * scale,
      height: (height + LINE_WIDTH) * scale,
    } as const;
  }

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {layout.lines.map(({ from, to, role }, index) => (
        <View
          key={index}
          style={{
            ...createRectangle(from.x, from.y, to.x - from.x, to.y - from.y),
            backgroundColor: getVisibleColor(
              typesById[RELATIVE_ROLES[role].typeId].colorHex,
              colorScheme,
            ),
          }}
        />
      ))}
      {layout.slashes.map(({ x, y }, index) => (
        <View
          key={index}
          style={{
            ...createRectangle(x - SLASH_LENGTH / 2, y, SLASH_LENGTH, 0),
            backgroundColor: colors.textPrimary,
            transform: [{ rotate: "-30deg" }],
          }}
        />
      ))}
    </View>
  );
}
