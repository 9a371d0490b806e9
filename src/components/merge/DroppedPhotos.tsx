import { View } from "react-native";

import { PhotoGrid } from "@/components/photos/PhotoGrid";
import { StoredPhoto } from "@/components/photos/StoredPhoto";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import type { MergePlan } from "@/lib/merge/planMerge";
import { MAX_PHOTO_COUNT } from "@/lib/model/limits";

export function DroppedPhotos({ plan: { mergedPerson, droppedPhotoPaths } }: { plan: MergePlan }) {
  return (
    <View>
      <SectionHeader title="Photos left out" />
      <Text variant="secondary" className="mb-3">
        A person can have up to {MAX_PHOTO_COUNT}. To keep these, remove other photos first.
      </Text>
      <PhotoGrid>
        {droppedPhotoPaths.map((photoPath) => (
          <StoredPhoto
            key={photoPath}
            photoPath={photoPath}
            label={`${mergedPerson.name}, photo ${mergedPerson.photoUris.indexOf(photoPath) + 1}`}
          />
        ))}
      </PhotoGrid>
    </View>
  );
}
