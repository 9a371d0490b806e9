import { View } from "react-native";

import { PersonAvatar, type AvatarSubject } from "./PersonAvatar";

const OVERLAP_RATIO = 0.24;

interface AvatarStackProps {
  people: AvatarSubject[];
  maxCount?: number;
  size?: number;
}

/** Overlapping avatars on a card or a sheet. */
export function AvatarStack({ people, maxCount = 3, size = 34 }: AvatarStackProps) {
  return (
    <View className="flex-row">
      {people.slice(0, maxCount).map((person, index) => (
        <View
          key={person.id}
          className="rounded-full bg-cardBackground p-0.5"
          style={{ marginLeft: index === 0 ? 0 : -size * OVERLAP_RATIO }}
        >
          <PersonAvatar person={person} size={size} />
        </View>
      ))}
    </View>
  );
}
