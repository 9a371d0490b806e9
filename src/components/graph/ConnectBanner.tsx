import { View } from "react-native";

import { PersonAvatar } from "@/components/people/PersonAvatar";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { BAR_FONT_SCALE_LIMIT, Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { Person } from "@/types/entities";

interface ConnectBannerProps {
  firstPerson: Person | undefined;
  onDone: () => void;
}

export function ConnectBanner({ firstPerson, onDone }: ConnectBannerProps) {
  const instruction = firstPerson ? "Tap second person" : "Tap first person";
  useAnnouncement(firstPerson ? `${firstPerson.name} selected. ${instruction}` : instruction);

  return (
    <View className="mx-4 min-h-12 flex-row items-center gap-2.5 rounded-full border border-active bg-inputBackground pl-2 pr-4">
      <View className="h-8 w-8 items-center justify-center">
        {firstPerson ? (
          <PersonAvatar person={firstPerson} size={32} />
        ) : (
          <Icon name="touch-app" size={22} color="active" />
        )}
      </View>
      <Text variant="row" className="flex-1" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
        {instruction}
      </Text>
      <Button label="Done" variant="link" size="small" onPress={onDone} />
    </View>
  );
}
