import { useState } from "react";
import { View } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { PhotoPager } from "@/components/photos/PhotoPager";
import { Header } from "@/components/ui/Header";
import { ZoomableView } from "@/components/ui/ZoomableView";
import { useCanvasFrame } from "@/hooks/graph/useCanvasFrame";
import { useAppSelector } from "@/hooks/useStore";
import { selectPerson } from "@/redux/selectors/personSelectors";
import type { RootScreenProps } from "@/types/routes";

export function PhotoViewerScreen({ navigation, route }: RootScreenProps<"PhotoViewer">) {
  const { networkId, personId, photoIndex } = route.params;
  const person = useAppSelector((state) => selectPerson(state, networkId, personId));
  const [pageIndex, setPageIndex] = useState(photoIndex);
  const { frame, onCanvasLayout } = useCanvasFrame();
  const photoCount = person?.photoUris.length ?? 0;
  const subtitle = photoCount > 1 ? `${pageIndex + 1} of ${photoCount}` : undefined;

  return (
    <Screen
      header={<Header title={person?.name} subtitle={subtitle} onClose={navigation.goBack} />}
    >
      <View testID="photo-viewer" className="flex-1" onLayout={onCanvasLayout}>
        {person && frame && (
          <ZoomableView
            size={frame.size}
            contentSize={frame.size}
            renderContent={(isZoomed) => (
              <PhotoPager
                person={person}
                pageSize={frame.size}
                initialIndex={photoIndex}
                isSwipeEnabled={!isZoomed}
                onIndexChange={setPageIndex}
              />
            )}
          />
        )}
      </View>
    </Screen>
  );
}
