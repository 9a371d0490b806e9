import { Pressable } from "react-native";

import type { ColorToken } from "@/lib/theme/palettes";
import type { IconName } from "@/types/icons";
import { mergeClassNames } from "@/utils/classNames";

import { Icon } from "./Icon";

interface IconButtonProps {
  icon: IconName;
  label: string;
  color?: ColorToken;
  className?: string;
  isDisabled?: boolean;
  onPress: () => void;
}

export function IconButton({
  icon,
  label,
  color,
  className,
  isDisabled,
  onPress,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      className={mergeClassNames(
        "h-11 w-11 items-center justify-center rounded-full active:opacity-60",
        isDisabled && "opacity-40",
        className,
      )}
      onPress={() => onPress()}
    >
      <Icon name={icon} color={color} />
    </Pressable>
  );
}
