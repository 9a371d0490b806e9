import { View } from "react-native";

import { PersonAvatar } from "@/components/people/PersonAvatar";
import { PhotoCarousel } from "@/components/photos/PhotoCarousel";
import { Text } from "@/components/ui/Text";
import { getPhotoSetKey } from "@/lib/model/photoSet";
import type { Person } from "@/types/entities";
import { mergeClassNames } from "@/utils/classNames";

const AVATAR_SIZE = 112;

interface ProfileIdentityProps {
  person: Person;
  onHeightChange: (height: number) => void;
}

/** The name and workplace, under the photos or beside the initials. */
export function ProfileIdentity({ person, onHeightChange }: ProfileIdentityProps) {
  const hasPhotos = person.photoUris.length > 0;
  return (
    <View
      className={mergeClassNames("gap-4 px-4 pt-4", !hasPhotos && "flex-row items-center")}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      {hasPhotos ? (
        // After an edit of the photos, the key returns the carousel to the main one.
        <PhotoCarousel key={getPhotoSetKey(person)} person={person} />
      ) : (
        <PersonAvatar person={person} size={AVATAR_SIZE} />
      )}
      <View className="shrink">
        <Text role="heading" variant="name" selectable>
          {person.name}
        </Text>
        {person.workplace !== undefined && (
          <Text className="text-textSecondary" selectable>
            {person.workplace}
          </Text>
        )}
      </View>
    </View>
  );
}
