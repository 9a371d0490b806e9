import { Keyboard, Pressable, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { BAR_FONT_SCALE_LIMIT, Text } from "@/components/ui/Text";
import type { MenuAction } from "@/context/ActionMenuContext";
import { mergeClassNames } from "@/utils/classNames";

export function SelectionActionButton({
  label,
  icon,
  isDestructive,
  isDisabled,
  onPress,
}: MenuAction & { isDisabled: boolean }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      className="min-h-11 flex-1 active:opacity-60"
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    >
      <View className={mergeClassNames("items-center gap-0.5", isDisabled && "opacity-40")}>
        <Icon name={icon} color={isDestructive ? "danger" : "accent"} />
        <Text
          className={mergeClassNames(
            "px-0.5 text-center text-xs font-medium",
            isDestructive && "text-danger",
          )}
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
