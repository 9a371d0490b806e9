import { Pressable } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { BAR_FONT_SCALE_LIMIT, Text } from "@/components/ui/Text";
import { useActionMenu } from "@/context/ActionMenuContext";
import type { PhotoSource } from "@/lib/photos/photoErrors";

export function AddPhotoTile({ onAdd }: { onAdd: (source: PhotoSource) => void }) {
  const showActionMenu = useActionMenu();

  function showSourceMenu() {
    showActionMenu([
      { label: "Choose from library", icon: "photo-library", onPress: () => onAdd("library") },
      { label: "Take a photo", icon: "photo-camera", onPress: () => onAdd("camera") },
    ]);
  }

  return (
    <Pressable
      role="button"
      aria-label="Add photo"
      className="flex-1 items-center justify-center gap-1 rounded-xl border-2 border-dashed border-border bg-background active:bg-inputBackground"
      onPress={showSourceMenu}
    >
      <Icon name="add-a-photo" color="textSecondary" />
      <Text
        variant="secondary"
        className="text-center"
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
      >
        Add photo
      </Text>
    </Pressable>
  );
}
