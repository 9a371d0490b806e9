import { Image } from "expo-image";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useCanvasFrame } from "@/hooks/graph/useCanvasFrame";
import type { Size } from "@/types/geometry";

/** Shows the captured file itself, so that the user sees exactly what they send. */
export function PicturePreview({ uri, pixelSize }: { uri: string; pixelSize: Size }) {
  const { frame, onCanvasLayout } = useCanvasFrame();
  const { width, height } = pixelSize;
  const scale = frame && Math.min(frame.size.width / width, frame.size.height / height);

  return (
    <View className="flex-1 gap-3 bg-inputBackground p-4">
      <View
        testID="picture-preview"
        className="flex-1 items-center justify-center"
        onLayout={onCanvasLayout}
      >
        {scale !== undefined && (
          <View className="absolute overflow-hidden rounded-lg border border-border">
            <Image
              accessible
              source={{ uri }}
              accessibilityLabel="Preview of the picture"
              // A cache would keep a copy of the deleted file.
              cachePolicy="none"
              style={{ width: width * scale, height: height * scale }}
            />
          </View>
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
