import { Image } from "expo-image";
import { memo, useContext, useState } from "react";
import { StyleSheet, Text, View } from "react-native";

import { PhotoDisplayContext } from "@/context/PhotoDisplayContext";
import { useServices } from "@/context/ServicesContext";
import { useTheme } from "@/context/ThemeContext";
import { getAvatarColor } from "@/lib/theme/avatarColor";
import type { Person } from "@/types/entities";
import { getInitials } from "@/utils/names";

const INITIALS_SIZE_RATIO = 0.36;

/** A stored person, or an import candidate that has no photo files yet. */
export type AvatarSubject = Pick<Person, "id" | "name"> &
  Partial<Pick<Person, "photoUris" | "mainPhotoIndex">>;

interface PersonAvatarProps {
  person: AvatarSubject;
  size?: number;
}

/** The main photo, or the initials when there is none or its file is unreadable. */
export const PersonAvatar = memo(function PersonAvatar({ person, size = 48 }: PersonAvatarProps) {
  const { photoStore } = useServices();
  const { colors } = useTheme();
  const reportDisplay = useContext(PhotoDisplayContext);
  const [unreadablePath, setUnreadablePath] = useState<string>();
  const photoPath = person.photoUris?.at(person.mainPhotoIndex ?? 0);
  const circleStyle = { width: size, height: size, borderRadius: size / 2 };

  return (
    <View
      cssInterop={false}
      role="img"
      aria-hidden
      style={[styles.circle, circleStyle, { backgroundColor: getAvatarColor(person.id) }]}
    >
      {photoPath === undefined || photoPath === unreadablePath ? (
        <Text
          cssInterop={false}
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.initials, { color: colors.onFill, fontSize: size * INITIALS_SIZE_RATIO }]}
        >
          {getInitials(person.name)}
        </Text>
      ) : (
        <Image
          source={{ uri: photoStore.getThumbnailUri(photoPath) }}
          accessibilityLabel={`Photo of ${person.name}`}
          // The disk cache would keep a copy of a deleted photo.
          cachePolicy="memory"
          contentPosition="top"
          style={circleStyle}
          onDisplay={() => reportDisplay?.(person.id)}
          onError={() => {
            setUnreadablePath(photoPath);
            reportDisplay?.(person.id);
          }}
        />
      )}
    </View>
  );
});

// The canvas mounts up to 150 avatars at once, so they avoid NativeWind's per-view work.
const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  initials: { fontWeight: "500" },
});
