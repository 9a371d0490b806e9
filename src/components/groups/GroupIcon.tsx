import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { View } from "react-native";

/** The alpha of a group's tint, as a hex suffix: 18%. */
export const TINT_ALPHA_HEX = "2E";

export function GroupGlyph({ colorHex, size }: { colorHex: string; size: number }) {
  return <MaterialIcons name="workspaces" size={size} color={colorHex} aria-hidden />;
}

/** Stands for a group where a person has an avatar. */
export function GroupIcon({ colorHex, size = 48 }: { colorHex: string; size?: number }) {
  return (
    <View
      className="items-center justify-center rounded-xl"
      style={{ width: size, height: size, backgroundColor: colorHex + TINT_ALPHA_HEX }}
    >
      <GroupGlyph colorHex={colorHex} size={size / 2} />
    </View>
  );
}
