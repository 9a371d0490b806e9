import { cva } from "class-variance-authority";
import { Pressable, View } from "react-native";

import { useTheme } from "@/context/ThemeContext";
import type { ColorToken } from "@/lib/theme/palettes";
import type { IconName } from "@/types/icons";
import { mergeClassNames } from "@/utils/classNames";

import { Icon } from "./Icon";
import { BAR_FONT_SCALE_LIMIT, Text } from "./Text";

const CONTENT_COLORS = {
  primary: "onFill",
  outline: "textPrimary",
  destructive: "danger",
  link: "accent",
  plain: "textPrimary",
} satisfies Record<string, ColorToken>;

const getPillClassName = cva("flex-row items-center justify-center gap-2 rounded-full", {
  variants: {
    size: { regular: "min-h-12 px-6 py-2", small: "min-h-9 px-4 py-1" },
    variant: {
      primary: "bg-buttonBackground",
      outline: "border border-border",
      destructive: "border border-border",
      link: "px-0",
      plain: "px-0",
    },
    isDisabled: { true: "" },
  },
  compoundVariants: [{ variant: "primary", isDisabled: true, className: "bg-divider" }],
});

interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  icon?: IconName;
  variant?: keyof typeof CONTENT_COLORS;
  size?: "regular" | "small";
  isDisabled?: boolean;
  className?: string;
  onPress: () => void;
}

/** The touch target is at least 44 pt high, also when `size` is "small". */
export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = "primary",
  size = "regular",
  isDisabled = false,
  className,
  onPress,
}: ButtonProps) {
  const { colors } = useTheme();
  const contentColor = isDisabled ? "textSecondary" : CONTENT_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      className={mergeClassNames("min-h-11 min-w-11 justify-center active:opacity-70", className)}
      onPress={() => onPress()}
    >
      <View className={mergeClassNames(getPillClassName({ size, variant, isDisabled }))}>
        {icon && <Icon name={icon} size={18} color={contentColor} />}
        <Text
          className={mergeClassNames(
            "shrink text-center",
            variant !== "plain" && "text-[15px] font-medium",
          )}
          style={{ color: colors[contentColor] }}
          maxFontSizeMultiplier={size === "small" ? BAR_FONT_SCALE_LIMIT : undefined}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
