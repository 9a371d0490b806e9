import { Pressable } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { BAR_FONT_SCALE_LIMIT, Text } from "@/components/ui/Text";
import { useTheme } from "@/context/ThemeContext";
import type { ColorToken } from "@/lib/theme/palettes";
import type { IconName } from "@/types/icons";
import { mergeClassNames } from "@/utils/classNames";

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  /** Undefined for a button that is not a toggle. */
  isChecked?: boolean;
  checkedColor?: ColorToken;
  isDisabled: boolean;
  onPress: () => void;
}

export function ToolbarButton({
  icon,
  label,
  isChecked,
  checkedColor = "accent",
  isDisabled,
  onPress,
}: ToolbarButtonProps) {
  const { colors } = useTheme();
  const color = isChecked && !isDisabled ? checkedColor : "textLabel";
  return (
    <Pressable
      role={isChecked === undefined ? "button" : "switch"}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      className={mergeClassNames(
        "min-h-12 min-w-11 shrink grow items-center justify-center gap-0.5 active:opacity-60",
        isDisabled && "opacity-40",
      )}
      onPress={() => onPress()}
    >
      <Icon name={icon} size={22} color={color} />
      <Text
        // With a fixed line height, adjustsFontSizeToFit on iOS can shrink a label that fits to 4 pt.
        className="text-[11px]"
        style={{ color: colors[color] }}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
      >
        {label}
      </Text>
    </Pressable>
  );
}
