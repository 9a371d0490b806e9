import { useWindowDimensions, View } from "react-native";

import { PersonGroupChips } from "@/components/groups/PersonGroupChips";
import { PersonAvatar } from "@/components/people/PersonAvatar";
import { PhotoCarousel } from "@/components/photos/PhotoCarousel";
import { Text } from "@/components/ui/Text";
import { getPhotoSetKey } from "@/lib/model/photoSet";
import { formatOccupation } from "@/lib/people/occupation";
import type { Person } from "@/types/entities";
import { countGraphemes } from "@/utils/graphemes";

const AVATAR_SIZE = 112;
/** At a font scale of 1. With less space beside the avatar, the name moves under it. */
const MIN_NAME_WIDTH = 150;
/** A longer name always goes under the avatar. */
const MAX_SHORT_NAME_LENGTH = 40;

function IdentityText({ person }: { person: Person }) {
  const occupation = formatOccupation(person);
  return (
    <View>
      <Text role="heading" variant="name" selectable>
        {person.name}
      </Text>
      {occupation !== undefined && (
        <Text className="text-textSecondary" selectable>
          {occupation}
        </Text>
      )}
      <PersonGroupChips person={person} />
    </View>
  );
}

/** The name, occupation and groups, under the photos or beside the initials. */
export function ProfileIdentity({ person }: { person: Person }) {
  const { fontScale } = useWindowDimensions();

  if (person.photoUris.length === 0) {
    const isShortName = countGraphemes(person.name) <= MAX_SHORT_NAME_LENGTH;
    return (
      <View className="flex-row flex-wrap gap-4 pb-1">
        <PersonAvatar person={person} size={AVATAR_SIZE} />
        <View
          className="shrink grow justify-center"
          style={{ width: isShortName ? MIN_NAME_WIDTH * fontScale : "100%" }}
        >
          <IdentityText person={person} />
        </View>
      </View>
    );
  }
  return (
    <View className="gap-3">
      {/* After an edit of the photos, the key returns the carousel to the main one. */}
      <PhotoCarousel key={getPhotoSetKey(person)} person={person} />
      <IdentityText person={person} />
    </View>
  );
}
