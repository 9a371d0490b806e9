import { Pressable, View } from "react-native";

import { CONTROL_FONT_SCALE_LIMIT, Text } from "@/components/ui/Text";
import type { Group } from "@/types/entities";

import { GroupGlyph, TINT_ALPHA_HEX } from "./GroupIcon";

interface GroupChipProps {
  group: Group;
  accessibilityHint: string;
  onPress: (group: Group) => void;
}

/** A tinted rectangle, so that it is not taken for the pill of a relationship type. */
export function GroupChip({ group, accessibilityHint, onPress }: GroupChipProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${group.name}, group`}
      accessibilityHint={accessibilityHint}
      className="min-h-11 max-w-full justify-center active:opacity-70"
      onPress={() => onPress(group)}
    >
      <View
        className="min-h-8 flex-row items-center gap-1.5 rounded-lg px-2.5"
        style={{ backgroundColor: group.colorHex + TINT_ALPHA_HEX }}
      >
        <GroupGlyph colorHex={group.colorHex} size={16} />
        <Text
          className="shrink text-sm font-medium"
          numberOfLines={1}
          maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}
        >
          {group.name}
        </Text>
      </View>
    </Pressable>
  );
}
