import { ActivityIndicator, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { FieldError } from "@/components/ui/FieldError";
import { FieldLabel } from "@/components/ui/FieldLabel";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/context/ServicesContext";
import { useTheme } from "@/context/ThemeContext";
import type { PhotoDraft } from "@/hooks/person/usePhotoDraft";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTapGuard } from "@/hooks/useTapGuard";
import { MAX_PHOTO_COUNT } from "@/lib/model/limits";
import { formatCount } from "@/utils/counts";

import { AddPhotoTile } from "./AddPhotoTile";
import { PhotoGrid } from "./PhotoGrid";
import { PhotoTile } from "./PhotoTile";

const PROGRESS_TEXT = "Adding photos…";

export function PhotoField({ draft }: { draft: PhotoDraft }) {
  const { links } = useServices();
  const { colors } = useTheme();
  // After a removal, the next photo moves under the finger.
  const guardTap = useTapGuard();
  const { photoUris, mainPhotoIndex, pendingCount, error } = draft;
  const canAddPhoto = pendingCount === 0 && photoUris.length < MAX_PHOTO_COUNT;
  // Only the draft of a merge starts above the limit.
  const excessCount = photoUris.length - MAX_PHOTO_COUNT;
  useAnnouncement(pendingCount > 0 ? PROGRESS_TEXT : undefined);

  return (
    <View className="gap-1.5">
      <FieldLabel label="Photos" counter={{ count: photoUris.length, limit: MAX_PHOTO_COUNT }} />
      {excessCount > 0 && (
        <FieldError
          message={`Choose the ${MAX_PHOTO_COUNT} to keep: remove ${formatCount(excessCount, "photo")} to save.`}
        />
      )}
      <PhotoGrid>
        {photoUris.map((photoPath, index) => (
          <PhotoTile
            key={photoPath}
            photoPath={photoPath}
            photoNumber={index + 1}
            isMain={index === mainPhotoIndex}
            onMakeMain={() => draft.setMainPhoto(photoPath)}
            onRemove={() => guardTap(() => draft.removePhoto(photoPath))}
          />
        ))}
        {Array.from({ length: pendingCount }, (_, index) => (
          <ActivityIndicator
            key={index}
            aria-label="Adding photo"
            color={colors.accent}
            style={{ flex: 1 }}
          />
        ))}
        {canAddPhoto && <AddPhotoTile onAdd={draft.addPhotos} />}
      </PhotoGrid>
      {pendingCount > 0 && (
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="secondary" className="shrink">
            {PROGRESS_TEXT}
          </Text>
          <Button
            label="Stop"
            accessibilityLabel="Stop adding photos"
            variant="link"
            size="small"
            onPress={draft.cancelImport}
          />
        </View>
      )}
      {error && <FieldError message={error.message} />}
      {error?.isPermissionDenied && (
        <Button
          label="Open settings"
          variant="outline"
          size="small"
          className="self-start"
          onPress={() => links.openSystemSettings()}
        />
      )}
    </View>
  );
}
