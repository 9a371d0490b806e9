import { View } from "react-native";

import { PersonAvatar } from "@/components/people/PersonAvatar";
import { Button } from "@/components/ui/Button";
import { IconDisc } from "@/components/ui/IconDisc";
import { BAR_FONT_SCALE_LIMIT, Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { Person } from "@/types/entities";

interface PathEndpointsProps {
  source: Person | undefined;
  onClearSource: () => void;
}

/** Indicates whether the list below it selects the source or the target of the path. */
export function PathEndpoints({ source, onClearSource }: PathEndpointsProps) {
  const title = source ? `From ${source.isMe ? "you" : source.name}` : "Who can introduce whom?";
  const instruction = source ? "Choose who to reach" : "Choose who to start from";
  useAnnouncement(instruction);

  return (
    <View className="flex-row items-center gap-3 px-4 pt-3">
      {source ? <PersonAvatar person={source} /> : <IconDisc icon="route" size={48} />}
      <View className="flex-1">
        <Text variant="row" numberOfLines={2} maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
          {title}
        </Text>
        <Text variant="secondary" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
          {instruction}
        </Text>
      </View>
      {source && (
        <Button
          label="Change"
          accessibilityLabel="Change who to start from"
          variant="link"
          size="small"
          onPress={onClearSource}
        />
      )}
    </View>
  );
}
