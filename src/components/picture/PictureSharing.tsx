import { useCallback, useEffect, useState, type ReactNode } from "react";

import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { FailureMessage, STORAGE_FULL_MESSAGE } from "@/components/ui/FailureMessage";
import { useServices } from "@/context/ServicesContext";
import { useTask } from "@/hooks/useTask";
import type { Picture } from "@/lib/picture/types";
import type { CapturedImage } from "@/types/capture";
import type { Size } from "@/types/geometry";
import { classifyStorageError } from "@/utils/storageErrors";

import { PicturePreview } from "./PicturePreview";
import { PictureProgress } from "./PictureProgress";

type SharingState =
  | { status: "drawing" }
  | { status: "ready"; image: CapturedImage; pixelSize: Size }
  | { status: "failed"; title: string; error: unknown };

interface PictureSharingProps {
  header: ReactNode;
  fileName: string;
  /** Must be memoised. Another picture needs another mount. */
  createPicture: (signal: AbortSignal) => Promise<Picture>;
}

function describeError(error: unknown): string {
  return classifyStorageError(error) === "full"
    ? STORAGE_FULL_MESSAGE
    : "Something went wrong. If it happens again, close Kithmap and reopen it.";
}

/** Draws a picture, previews it and shares it. */
export function PictureSharing({ header, fileName, createPicture }: PictureSharingProps) {
  const { files } = useServices();
  const { progress, runTask } = useTask();
  const [state, setState] = useState<SharingState>({ status: "drawing" });
  const image = state.status === "ready" ? state.image : undefined;
  useEffect(() => () => image?.releaseImage(), [image]);

  const handleCapture = useCallback(
    (newImage: CapturedImage, pixelSize: Size) =>
      setState({ status: "ready", image: newImage, pixelSize }),
    [],
  );
  const handleError = useCallback(
    (error: unknown) => setState({ status: "failed", title: "Couldn't make the picture", error }),
    [],
  );

  function sharePicture({ readBytes }: CapturedImage) {
    runTask(() =>
      files.shareFile({
        name: fileName,
        mimeType: "image/png",
        writeContent: async (writeChunk) => writeChunk(await readBytes()),
      }),
    ).catch((error: unknown) =>
      setState({ status: "failed", title: "Couldn't share the picture", error }),
    );
  }

  if (state.status === "failed") {
    return (
      <Screen header={header}>
        <FailureMessage
          title={state.title}
          message={describeError(state.error)}
          actionLabel="Try again"
          onAction={() => setState({ status: "drawing" })}
        />
      </Screen>
    );
  }
  const shareButton = (
    <Button
      label="Share picture"
      icon="ios-share"
      isDisabled={!image || progress !== undefined}
      onPress={() => image && sharePicture(image)}
    />
  );
  return (
    <Screen header={header} footer={shareButton}>
      {state.status === "ready" ? (
        <PicturePreview uri={state.image.uri} pixelSize={state.pixelSize} />
      ) : (
        <PictureProgress
          createPicture={createPicture}
          onCapture={handleCapture}
          onError={handleError}
        />
      )}
    </Screen>
  );
}
