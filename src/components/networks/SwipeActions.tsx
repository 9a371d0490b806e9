import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { BAR_FONT_SCALE_LIMIT, Text } from "@/components/ui/Text";
import type { IconName } from "@/types/icons";
import { mergeClassNames } from "@/utils/classNames";

export interface SwipeAction {
  name: string;
  icon: IconName;
  className: string;
  onSelect: () => void;
}

interface SwipeActionsProps {
  actions: SwipeAction[];
  networkName: string;
  isOpen: boolean;
  onClose: () => void;
}

/** The buttons behind a network's row. They stay mounted while the row covers them. */
export function SwipeActions({ actions, networkName, isOpen, onClose }: SwipeActionsProps) {
  return (
    <View className="flex-row" aria-hidden={!isOpen}>
      {actions.map(({ name, icon, className, onSelect }) => (
        <Pressable
          key={name}
          role="button"
          aria-label={`${name} ${networkName}`}
          disabled={!isOpen}
          className={mergeClassNames(
            "w-[76px] items-center justify-center active:opacity-70",
            className,
          )}
          onPress={() => {
            onClose();
            onSelect();
          }}
        >
          <Icon name={icon} color="onFill" />
          <Text className="text-sm text-onFill" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
            {name}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
