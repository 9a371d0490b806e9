import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/Icon";

import { PhotoBadge } from "./PhotoBadge";
import { StoredPhoto } from "./StoredPhoto";

interface PhotoTileProps {
  photoPath: string;
  /** 1-based. */
  photoNumber: number;
  isMain: boolean;
  onMakeMain: () => void;
  onRemove: () => void;
}

export function PhotoTile({
  photoPath,
  photoNumber,
  isMain,
  onMakeMain,
  onRemove,
}: PhotoTileProps) {
  return (
    <>
      <StoredPhoto photoPath={photoPath} label={`Photo ${photoNumber}`} />
      {isMain ? (
        <PhotoBadge label="Main" className="absolute bottom-1.5 left-1.5 bg-successFill" />
      ) : (
        <Pressable
          role="button"
          aria-label={`Make main, photo ${photoNumber}`}
          className="absolute bottom-0 left-0 right-0 min-h-14 items-start justify-end p-1.5 active:opacity-70"
          onPress={() => onMakeMain()}
        >
          <PhotoBadge label="Make main" />
        </Pressable>
      )}
      <Pressable
        role="button"
        aria-label={`Remove photo ${photoNumber}`}
        className="absolute right-0 top-0 h-11 w-11 items-end p-1.5 active:opacity-70"
        onPress={() => onRemove()}
      >
        <View className="rounded-full bg-scrim p-1">
          <Icon name="close" size={18} color="onFill" />
        </View>
      </Pressable>
    </>
  );
}
