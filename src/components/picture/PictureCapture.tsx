import { useCallback, useEffect, useRef, useState, type ComponentRef } from "react";
import { PixelRatio, View } from "react-native";

import { PhotoDisplayContext } from "@/context/PhotoDisplayContext";
import { useServices } from "@/context/ServicesContext";
import { useBackgroundTask } from "@/hooks/useBackgroundTask";
import { listPhotoOwnerIds } from "@/lib/picture/createPictures";
import { computePictureLayout } from "@/lib/picture/pictureLayout";
import type { Picture } from "@/lib/picture/types";
import type { CapturedImage } from "@/types/capture";
import type { Size } from "@/types/geometry";
import { yieldToInterface } from "@/utils/tasks";

import { PictureView } from "./PictureView";
import { ScaledView } from "./ScaledView";

const CAPTURE_TIMEOUT_MS = 30_000;

/** The callbacks must be memoised, and another `picture` needs another mount. */
interface PictureCaptureProps {
  picture: Picture;
  thumbnailSide: number;
  onCapture: (image: CapturedImage, pixelSize: Size) => void;
  onError: (error: unknown) => void;
}

/** Shows `picture` as a thumbnail, and captures it at full size once every photo is displayed. */
export function PictureCapture({
  picture,
  thumbnailSide,
  onCapture,
  onError,
}: PictureCaptureProps) {
  const { capture } = useServices();
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  const [layout] = useState(() => computePictureLayout(picture, PixelRatio.get()));
  const [pendingIds, setPendingIds] = useState(() => listPhotoOwnerIds(picture));
  const hasEveryPhoto = pendingIds.length === 0;
  const { viewSize, pixelSize } = layout;

  const handlePhotoDisplay = useCallback(
    (personId: string) => setPendingIds((ids) => ids.filter((id) => id !== personId)),
    [],
  );

  useBackgroundTask(
    useCallback(
      async (signal) => {
        if (!hasEveryPhoto) return;
        // Lets the platform mount the last render.
        await yieldToInterface(signal);
        if (!viewRef.current) return;
        try {
          const image = await capture.captureView(viewRef.current, pixelSize);
          if (signal.aborted) image.releaseImage();
          else onCapture(image, pixelSize);
        } catch (error) {
          if (!signal.aborted) onError(error);
        }
      },
      [hasEveryPhoto, capture, pixelSize, onCapture, onError],
    ),
  );

  useEffect(() => {
    const error = new Error(`The capture took longer than ${CAPTURE_TIMEOUT_MS} ms`);
    const timeoutId = setTimeout(() => onError(error), CAPTURE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [onError]);

  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="overflow-hidden rounded-lg border border-border"
    >
      <ScaledView size={viewSize} scale={thumbnailSide / Math.max(viewSize.width, viewSize.height)}>
        <PhotoDisplayContext value={handlePhotoDisplay}>
          <PictureView ref={viewRef} figure={picture.figure} layout={layout} />
        </PhotoDisplayContext>
      </ScaledView>
    </View>
  );
}
