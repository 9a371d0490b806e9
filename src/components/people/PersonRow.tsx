import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { joinLabelParts } from "@/utils/accessibilityLabel";

import { PersonSummary, type PersonSummaryProps } from "./PersonSummary";

interface PersonRowProps extends PersonSummaryProps {
  /** A badge or a second button, beside the row's own touch target. */
  trailing?: ReactNode;
  onPress: (personId: string) => void;
}

export function PersonRow({ person, subtitle, query, trailing, onPress }: PersonRowProps) {
  return (
    <View className="flex-row items-center border-b border-divider">
      <Pressable
        role="button"
        aria-label={joinLabelParts(person.name, subtitle)}
        className="flex-1 flex-row px-4 active:opacity-60"
        onPress={() => onPress(person.id)}
      >
        <PersonSummary person={person} subtitle={subtitle} query={query} />
      </Pressable>
      {trailing}
    </View>
  );
}
