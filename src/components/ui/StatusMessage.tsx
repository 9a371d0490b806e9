import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { IconName } from "@/types/icons";

import { IconDisc } from "./IconDisc";
import { Text } from "./Text";

const ICON_COLORS = { neutral: "textSecondary", success: "success", error: "danger" } as const;

interface StatusMessageProps {
  /** An icon's name, or a drawing. */
  icon: IconName | ReactElement;
  tone?: keyof typeof ICON_COLORS;
  title: string;
  message: string;
  /** Action buttons, shown under the message. */
  children?: ReactNode;
}

/** Fills its parent with an empty, error or success state, and announces it. */
export function StatusMessage({
  icon,
  tone = "neutral",
  title,
  message,
  children,
}: StatusMessageProps) {
  useAnnouncement(tone === "error" ? `${title}. ${message}` : title);

  return (
    <ScrollView
      contentContainerClassName="grow items-center justify-center px-8 py-6"
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      {typeof icon === "string" ? (
        <IconDisc icon={icon} size={72} color={ICON_COLORS[tone]} />
      ) : (
        icon
      )}
      <Text role="heading" variant="title" className="mt-5 text-center">
        {title}
      </Text>
      <Text variant="secondary" className="mt-2 max-w-80 text-center">
        {message}
      </Text>
      <View className="mt-6 items-center gap-2 self-stretch">{children}</View>
    </ScrollView>
  );
}
