import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { PersonAvatar } from "@/components/people/PersonAvatar";
import { IconButton } from "@/components/ui/IconButton";
import { BAR_FONT_SCALE_LIMIT, Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useAppDispatch } from "@/hooks/useStore";
import { clearHighlight } from "@/redux/slices/graphViewSlice";
import type { Person } from "@/types/entities";
import { joinLabelParts } from "@/utils/accessibilityLabel";

export interface ProfileLink {
  person: Person;
  onPress: (personId: string) => void;
}

interface HighlightHeaderProps {
  networkId: string;
  title: string;
  subtitle?: string;
  /** Adds the person's avatar, and makes the text a button. */
  profileLink?: ProfileLink;
  /** Shown before the text of a highlight that is not about one person. */
  icon?: ReactNode;
}

/** The first row of every highlight card: what is highlighted, and the button that clears it. */
export function HighlightHeader({
  networkId,
  title,
  subtitle,
  profileLink,
  icon,
}: HighlightHeaderProps) {
  const dispatch = useAppDispatch();
  const accessibilityLabel = joinLabelParts(title, subtitle);
  useAnnouncement(accessibilityLabel);

  const textProps = {
    numberOfLines: profileLink || icon ? 1 : 2,
    maxFontSizeMultiplier: BAR_FONT_SCALE_LIMIT,
  };
  const textColumn = (
    <View className="flex-1">
      <Text variant="row" {...textProps}>
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="secondary" {...textProps}>
          {subtitle}
        </Text>
      )}
    </View>
  );

  return (
    <View className="flex-row items-center pl-4 pr-1">
      {icon ? <View className="mr-3">{icon}</View> : null}
      {profileLink ? (
        <Pressable
          role="button"
          aria-label={accessibilityLabel}
          className="min-h-11 flex-1 flex-row items-center gap-3 active:opacity-60"
          onPress={() => profileLink.onPress(profileLink.person.id)}
        >
          <PersonAvatar person={profileLink.person} size={40} />
          {textColumn}
        </Pressable>
      ) : (
        textColumn
      )}
      <IconButton
        icon="close"
        label="Clear highlight"
        onPress={() => dispatch(clearHighlight(networkId))}
      />
    </View>
  );
}
