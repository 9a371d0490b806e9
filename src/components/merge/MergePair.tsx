import { View } from "react-native";

import { PersonAvatar } from "@/components/people/PersonAvatar";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { Person } from "@/types/entities";

const AVATAR_SIZE = 72;

function PairMember({ person }: { person: Person }) {
  return (
    <View className="flex-1 items-center gap-1.5">
      <PersonAvatar person={person} size={AVATAR_SIZE} />
      <Text variant="row" className="max-w-full text-center" numberOfLines={2}>
        {person.name}
      </Text>
    </View>
  );
}

interface MergePairProps {
  keptPerson: Person;
  mergedPerson: Person;
}

export function MergePair({ keptPerson, mergedPerson }: MergePairProps) {
  return (
    <View className="flex-row px-4 py-2">
      <PairMember person={keptPerson} />
      <View className="justify-center" style={{ height: AVATAR_SIZE }}>
        <Icon name="add" color="textSecondary" />
      </View>
      <PairMember person={mergedPerson} />
    </View>
  );
}
