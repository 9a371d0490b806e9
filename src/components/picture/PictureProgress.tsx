import { useCallback, useState } from "react";
import { ActivityIndicator, View } from "react-native";

import { StatusMessage } from "@/components/ui/StatusMessage";
import { useTheme } from "@/context/ThemeContext";
import { useBackgroundTask } from "@/hooks/useBackgroundTask";
import type { Picture } from "@/lib/picture/types";
import type { CapturedImage } from "@/types/capture";
import type { Size } from "@/types/geometry";
import { yieldToInterface } from "@/utils/tasks";

import { PictureCapture } from "./PictureCapture";

const THUMBNAIL_SIDE = 140;

/** The callbacks must be memoised. */
interface PictureProgressProps {
  createPicture: (signal: AbortSignal) => Promise<Picture>;
  onCapture: (image: CapturedImage, pixelSize: Size) => void;
  onError: (error: unknown) => void;
}

/** Computes a picture and captures it, and fills its parent meanwhile. */
export function PictureProgress({ createPicture, onCapture, onError }: PictureProgressProps) {
  const { colors } = useTheme();
  const [picture, setPicture] = useState<Picture>();

  useBackgroundTask(
    useCallback(
      async (signal) => {
        await yieldToInterface(signal);
        try {
          setPicture(await createPicture(signal));
        } catch (error) {
          if (!signal.aborted) onError(error);
        }
      },
      [createPicture, onError],
    ),
  );

  const thumbnail = (
    <View className="justify-end" style={{ height: THUMBNAIL_SIDE }}>
      {picture && (
        <PictureCapture
          picture={picture}
          thumbnailSide={THUMBNAIL_SIDE}
          onCapture={onCapture}
          onError={onError}
        />
      )}
    </View>
  );
  return (
    <StatusMessage icon={thumbnail} title="Drawing your picture…" message="This takes a moment.">
      <ActivityIndicator aria-label="Drawing your picture" color={colors.accent} />
    </StatusMessage>
  );
}
