import { Pressable, View } from "react-native";
import { Chip as PaperChip } from "react-native-paper";

import { useTheme } from "@/context/ThemeContext";
import type { IconName } from "@/types/icons";

import { ColorDot } from "./ColorDot";
import { Icon } from "./Icon";
import { CONTROL_FONT_SCALE_LIMIT } from "./Text";

interface ChipProps {
  label: string;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  dotColor?: string;
  /** Replaces the dot. */
  icon?: IconName;
  role: "radio" | "checkbox" | "button";
  /** Undefined for a button. */
  isSelected?: boolean;
  onPress: () => void;
}

/** Paper's chip is 34 pt high and has no checked state, so a Pressable around it supplies both. */
export function Chip({
  label,
  accessibilityLabel = label,
  dotColor,
  icon,
  role,
  isSelected,
  onPress,
}: ChipProps) {
  const { colors } = useTheme();
  const dot = dotColor === undefined ? undefined : <ColorDot color={dotColor} />;
  const leading = icon ? (
    <Icon name={icon} size={18} color={isSelected ? "background" : "accent"} />
  ) : (
    dot
  );
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      className="min-h-11 max-w-full justify-center py-1 active:opacity-70"
      onPress={() => onPress()}
    >
      <View className="pointer-events-none" aria-hidden>
        <PaperChip
          mode="outlined"
          accessibilityRole="none"
          icon={leading && (() => leading)}
          maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}
          style={{
            paddingLeft: leading ? 4 : 0,
            borderRadius: 999,
            borderColor: isSelected ? colors.textPrimary : colors.border,
            backgroundColor: isSelected ? colors.textPrimary : colors.background,
          }}
          textStyle={{
            marginRight: 14,
            color: isSelected ? colors.background : colors.textPrimary,
          }}
        >
          {label}
        </PaperChip>
      </View>
    </Pressable>
  );
}
