import type { ReactNode } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";

import { AvatarStack } from "@/components/people/AvatarStack";
import { Text } from "@/components/ui/Text";
import type { Person } from "@/types/entities";
import { joinLabelParts } from "@/utils/accessibilityLabel";

/** Below this window width, at a font scale of 1, the row's text needs the avatars' width. */
const MIN_WIDTH_FOR_AVATARS = 350;
const MAX_AVATAR_COUNT = 2;
const CONTENT_CLASS_NAME = "flex-1 flex-row items-center gap-2 py-2.5 pl-4 pr-2";

interface SuggestionRowProps {
  people: Person[];
  title: string;
  reason: string;
  /** The button that accepts the suggestion. */
  children: ReactNode;
  onPress?: () => void;
}

export function SuggestionRow({ people, title, reason, children, onPress }: SuggestionRowProps) {
  const { width, fontScale } = useWindowDimensions();
  const content = (
    <>
      {width / fontScale >= MIN_WIDTH_FOR_AVATARS && (
        <AvatarStack people={people} maxCount={MAX_AVATAR_COUNT} />
      )}
      <View className="flex-1">
        <Text variant="row" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {reason}
        </Text>
      </View>
    </>
  );
  return (
    <View className="flex-row items-center pr-3">
      {onPress ? (
        <Pressable
          role="button"
          aria-label={joinLabelParts(title, reason)}
          accessibilityHint="Shows these people on the graph"
          className={`${CONTENT_CLASS_NAME} active:opacity-70`}
          onPress={onPress}
        >
          {content}
        </Pressable>
      ) : (
        <View className={CONTENT_CLASS_NAME}>{content}</View>
      )}
      {children}
    </View>
  );
}
