import { useWindowDimensions, View } from "react-native";

import { AvatarStack } from "@/components/people/AvatarStack";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { formatFirstNames } from "@/lib/analysis/descriptions";
import type { SuggestedPair } from "@/lib/analysis/suggestPairs";
import type { PersonPair } from "@/types/entities";

/** Below this window width, at a font scale of 1, the row's text needs the avatars' width. */
const MIN_WIDTH_FOR_AVATARS = 350;

interface SuggestedPairRowProps extends SuggestedPair {
  onConnect: (pair: PersonPair) => void;
}

export function SuggestedPairRow({ people, mutualPeople, onConnect }: SuggestedPairRowProps) {
  const { width, fontScale } = useWindowDimensions();
  const [personA, personB] = people;
  return (
    <View className="flex-row items-center gap-2 py-2.5 pl-4 pr-3">
      {width / fontScale >= MIN_WIDTH_FOR_AVATARS && <AvatarStack people={people} />}
      <View className="flex-1">
        <Text variant="row" numberOfLines={2}>
          {formatFirstNames(people)}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          Both know {formatFirstNames(mutualPeople, 2)}
        </Text>
      </View>
      <Button
        label="Connect"
        accessibilityLabel={`Connect ${personA.name} and ${personB.name}`}
        variant="outline"
        size="small"
        onPress={() => onConnect({ aId: personA.id, bId: personB.id })}
      />
    </View>
  );
}
