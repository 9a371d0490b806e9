import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";

import type { Person } from "@/types/entities";
import type { NetworksScreenProps } from "@/types/routes";

import { PhotoBadge } from "./PhotoBadge";
import { PhotoPager } from "./PhotoPager";

const SCREEN_GUTTER = 16;
const MAX_PAGE_WIDTH = 480;

/** The Profile's photos, cropped to squares. A press opens the whole photo. */
export function PhotoCarousel({ person }: { person: Person }) {
  const navigation = useNavigation<NetworksScreenProps<"Profile">["navigation"]>();
  const { width: windowWidth } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const { id: personId, networkId, photoUris } = person;
  const pageWidth = Math.min(windowWidth - 2 * SCREEN_GUTTER, MAX_PAGE_WIDTH);
  const pageSize = { width: pageWidth, height: pageWidth };

  return (
    <View className="self-center overflow-hidden rounded-3xl bg-inputBackground" style={pageSize}>
      <PhotoPager
        person={person}
        pageSize={pageSize}
        onOpen={(photoIndex) =>
          navigation.navigate("PhotoViewer", { networkId, personId, photoIndex })
        }
        onIndexChange={setPageIndex}
      />
      {photoUris.length > 1 && (
        <View aria-hidden className="pointer-events-none absolute right-3 top-3">
          <PhotoBadge label={`${pageIndex + 1} of ${photoUris.length}`} />
        </View>
      )}
    </View>
  );
}
