import { Image } from "expo-image";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { ZoomableView } from "@/components/ui/ZoomableView";
import { useCanvasFrame } from "@/hooks/graph/useCanvasFrame";
import type { Size } from "@/types/geometry";

function fitSize({ width, height }: Size, maxSize: Size): Size {
  const scale = Math.min(maxSize.width / width, maxSize.height / height);
  return { width: width * scale, height: height * scale };
}

/** Shows the captured file itself, so that the user sees exactly what they send. */
export function PicturePreview({ uri, pixelSize }: { uri: string; pixelSize: Size }) {
  const { frame, onCanvasLayout } = useCanvasFrame();
  const image = (
    <View className="flex-1 overflow-hidden rounded-lg border border-border">
      <Image
        accessible
        source={{ uri }}
        accessibilityLabel="Preview of the picture"
        // A cache would keep a copy of the deleted file.
        cachePolicy="none"
        // An image that is decoded at the size of its view would blur when zoomed.
        allowDownscaling={false}
        style={{ flex: 1 }}
      />
    </View>
  );

  return (
    <View className="flex-1 gap-3 bg-inputBackground p-4">
      <View testID="picture-preview" className="flex-1" onLayout={onCanvasLayout}>
        {frame && (
          <ZoomableView
            size={frame.size}
            contentSize={fitSize(pixelSize, frame.size)}
            renderContent={() => image}
          />
        )}
      </View>
      <View className="flex-row items-center justify-center gap-1.5">
        <Icon name="verified-user" size={16} color="success" />
        <Text variant="caption" className="shrink">
          No phone numbers, emails, addresses or notes.
        </Text>
      </View>
    </View>
  );
}
