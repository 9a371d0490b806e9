import { FlatList, Pressable, View } from "react-native";

import { PersonAvatar } from "@/components/people/PersonAvatar";
import { listPhotosMainFirst } from "@/lib/model/photoSet";
import type { Person } from "@/types/entities";
import type { Size } from "@/types/geometry";

import { StoredPhoto } from "./StoredPhoto";

interface PhotoPagerProps {
  person: Person;
  pageSize: Size;
  initialIndex?: number;
  isSwipeEnabled?: boolean;
  /** With it, the photos are cropped to their pages, and a press opens the whole one. */
  onOpen?: (index: number) => void;
  onIndexChange: (index: number) => void;
}

/** One page for each photo, starting with the main photo. */
export function PhotoPager({
  person,
  pageSize,
  initialIndex,
  isSwipeEnabled = true,
  onOpen,
  onIndexChange,
}: PhotoPagerProps) {
  const { id, name } = person;
  const { width } = pageSize;
  const photoPaths = listPhotosMainFirst(person);

  function renderPage(photoPath: string, index: number) {
    const label = `${name}, photo ${index + 1} of ${photoPaths.length}`;
    const photo = (
      <StoredPhoto
        photoPath={photoPath}
        label={label}
        isCropped={onOpen !== undefined}
        fallback={<PersonAvatar person={{ id, name }} size={width / 2} />}
      />
    );
    if (!onOpen) return <View style={pageSize}>{photo}</View>;
    return (
      <Pressable
        role="button"
        aria-label={`Open ${label}`}
        className="active:opacity-80"
        style={pageSize}
        onPress={() => onOpen(index)}
      >
        {photo}
      </Pressable>
    );
  }

  return (
    <FlatList
      horizontal
      pagingEnabled
      scrollEnabled={isSwipeEnabled}
      bounces={false}
      showsHorizontalScrollIndicator={false}
      data={photoPaths}
      keyExtractor={(photoPath) => photoPath}
      getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
      initialScrollIndex={initialIndex}
      initialNumToRender={2}
      windowSize={5}
      renderItem={({ item, index }) => renderPage(item, index)}
      onScroll={({ nativeEvent }) => onIndexChange(Math.round(nativeEvent.contentOffset.x / width))}
    />
  );
}
