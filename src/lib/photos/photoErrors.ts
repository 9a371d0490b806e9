import { MAX_PHOTO_COUNT } from "@/lib/model/limits";
import { formatCount } from "@/utils/counts";

import type { RejectedImageCounts } from "./importPickedImages";

export type PhotoSource = "library" | "camera";

export interface PhotoError {
  message: string;
  isPermissionDenied?: boolean;
}

const SOURCE_NAMES: Record<PhotoSource, string> = { library: "your photos", camera: "the camera" };

export function describeDeniedPermission(source: PhotoSource): PhotoError {
  return {
    message: `Kithmap isn't allowed to use ${SOURCE_NAMES[source]}. You can allow it in your phone's settings.`,
    isPermissionDenied: true,
  };
}

export function describePickerFailure(source: PhotoSource): PhotoError {
  return { message: `Couldn't open ${SOURCE_NAMES[source]}. Try again.` };
}

/** Returns undefined when no image was rejected. */
export function describeRejectedImages(counts: RejectedImageCounts): PhotoError | undefined {
  const rejectedCount = counts.unreadableCount + counts.excessCount;
  if (rejectedCount === 0) return undefined;
  const hintText =
    counts.excessCount > 0
      ? `A person can have up to ${MAX_PHOTO_COUNT}.`
      : "Try another, or check that your phone has free space.";
  return { message: `Couldn't add ${formatCount(rejectedCount, "photo")}. ${hintText}` };
}
