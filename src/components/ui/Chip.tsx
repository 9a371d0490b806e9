import { Pressable, View } from "react-native";
import { Chip as PaperChip } from "react-native-paper";

import { useTheme } from "@/context/ThemeContext";

import { ColorDot } from "./ColorDot";
import { CONTROL_FONT_SCALE_LIMIT } from "./Text";

interface ChipProps {
  label: string;
  dotColor?: string;
  role: "radio" | "checkbox";
  isSelected: boolean;
  onPress: () => void;
}

/** Paper's chip is 34 pt high and has no checked state, so a Pressable around it supplies both. */
export function Chip({ label, dotColor, role, isSelected, onPress }: ChipProps) {
  const { colors } = useTheme();
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      className="min-h-11 max-w-full justify-center py-1 active:opacity-70"
      onPress={() => onPress()}
    >
      <View className="pointer-events-none" aria-hidden>
        <PaperChip
          mode="outlined"
          accessibilityRole="none"
          icon={dotColor === undefined ? undefined : () => <ColorDot color={dotColor} />}
          maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}
          style={{
            paddingLeft: dotColor === undefined ? 0 : 4,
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
