import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { BAR_FONT_SCALE_LIMIT, Text } from "@/components/ui/Text";
import type { IconName } from "@/types/icons";

interface ListNoticeProps {
  icon: IconName;
  message: string;
  /** An action at the right end. */
  children?: ReactNode;
}

/** A slim bar between the search field and the rows. */
export function ListNotice({ icon, message, children }: ListNoticeProps) {
  return (
    <View className="mx-4 mb-2 flex-row items-center gap-2.5 rounded-xl border border-divider bg-cardBackground px-3">
      <Icon name={icon} size={18} color="textSecondary" />
      <Text
        variant="secondary"
        className="flex-1 py-2"
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
      >
        {message}
      </Text>
      {children}
    </View>
  );
}
