import { useState } from "react";
import { FlatList, useWindowDimensions, View } from "react-native";

import { PersonAvatar } from "@/components/people/PersonAvatar";
import { listPhotosMainFirst } from "@/lib/model/photoSet";
import type { Person } from "@/types/entities";

import { PhotoBadge } from "./PhotoBadge";
import { StoredPhoto } from "./StoredPhoto";

const SCREEN_GUTTER = 16;
const MAX_PAGE_SIZE = 480;

/** Square pages, one for each photo, starting with the main photo. */
export function PhotoCarousel({ person }: { person: Person }) {
  const { width: windowWidth } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const pageSize = Math.min(windowWidth - 2 * SCREEN_GUTTER, MAX_PAGE_SIZE);
  const pageStyle = { width: pageSize, height: pageSize };
  const photoPaths = listPhotosMainFirst(person);
  const initialsAvatar = (
    <PersonAvatar person={{ id: person.id, name: person.name }} size={pageSize / 2} />
  );

  return (
    <View className="self-center overflow-hidden rounded-3xl bg-inputBackground" style={pageStyle}>
      <FlatList
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        data={photoPaths}
        keyExtractor={(photoPath) => photoPath}
        getItemLayout={(_, index) => ({ index, length: pageSize, offset: index * pageSize })}
        initialNumToRender={2}
        windowSize={5}
        renderItem={({ item: photoPath, index }) => (
          <View style={pageStyle}>
            <StoredPhoto
              photoPath={photoPath}
              label={`${person.name}, photo ${index + 1} of ${photoPaths.length}`}
              fallback={initialsAvatar}
            />
          </View>
        )}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / pageSize))
        }
      />
      {photoPaths.length > 1 && (
        <View aria-hidden className="pointer-events-none absolute right-3 top-3">
          <PhotoBadge label={`${pageIndex + 1} of ${photoPaths.length}`} />
        </View>
      )}
    </View>
  );
}
