import type { ComponentRef } from "react";
import type { View } from "react-native";

import type { Size } from "./geometry";

/** A temporary PNG file. */
export interface CapturedImage {
  uri: string;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the file. Never throws. */
  releaseImage(): void;
}

export interface CaptureService {
  /** Renders a mounted view that has `collapsable={false}` into a PNG of `pixelSize`. */
  captureView(view: ComponentRef<typeof View>, pixelSize: Size): Promise<CapturedImage>;
}
