import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { useRowLineCount } from "@/hooks/useRowLineCount";
import { splitAtQuery } from "@/lib/search/matchRanges";

import { PersonAvatar, type AvatarSubject } from "./PersonAvatar";

export interface PersonSummaryProps {
  person: AvatarSubject;
  subtitle?: string;
  /** The word of this query that the subtitle has is bold. */
  query?: string;
}

/** The avatar, name and second line that every row of people shows. */
export function PersonSummary({
  person,
  subtitle,
  query,
  children,
}: PropsWithChildren<PersonSummaryProps>) {
  const lineCount = useRowLineCount();
  const parts = subtitle && query ? splitAtQuery(subtitle, query) : undefined;
  return (
    <View className="flex-1 flex-row items-center gap-3 py-3">
      <PersonAvatar person={person} />
      <View className="flex-1">
        <Text variant="row" numberOfLines={lineCount}>
          {person.name}
        </Text>
        {subtitle !== undefined && (
          <Text variant="secondary" numberOfLines={lineCount}>
            {parts ? (
              <>
                {parts.before}
                <Text variant="secondary" className="font-bold">
                  {parts.match}
                </Text>
                {parts.after}
              </>
            ) : (
              subtitle
            )}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}
