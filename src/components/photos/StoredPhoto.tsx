import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { useServices } from "@/context/ServicesContext";

interface StoredPhotoProps {
  photoPath: string;
  label: string;
  /** A cropped photo covers its parent and keeps its top, where a portrait has the head. */
  isCropped?: boolean;
  /** Shown when the file is missing or unreadable. */
  fallback?: ReactNode;
}

/** Fills its parent with a photo at full resolution. */
export function StoredPhoto({ photoPath, label, isCropped = true, fallback }: StoredPhotoProps) {
  const { photoStore } = useServices();
  const [isUnreadable, setIsUnreadable] = useState(false);

  if (isUnreadable) {
    return (
      <View
        accessible
        role="img"
        aria-label={`${label}, missing`}
        className="flex-1 items-center justify-center"
      >
        {fallback ?? <Icon name="broken-image" color="textSecondary" />}
      </View>
    );
  }
  return (
    <Image
      accessible
      source={{ uri: photoStore.getPhotoUri(photoPath) }}
      accessibilityLabel={label}
      // The disk cache would keep a copy of a deleted photo.
      cachePolicy="memory"
      contentFit={isCropped ? "cover" : "contain"}
      contentPosition={isCropped ? "top" : "center"}
      style={{ flex: 1 }}
      onError={() => setIsUnreadable(true)}
    />
  );
}
