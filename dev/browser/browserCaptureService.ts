import { toBlob } from "html-to-image";

import type { CaptureService } from "@/types/capture";

export const browserCaptureService: CaptureService = {
  async captureView(view, { width, height }) {
    if (!(view instanceof HTMLElement)) throw new TypeError("view is not an HTMLElement");
    const blob = await toBlob(view, {
      canvasWidth: width,
      canvasHeight: height,
      pixelRatio: 1,
      skipFonts: true,
    });
    if (!blob) throw new Error(`The browser cannot encode a canvas of ${width} × ${height} px`);
    const uri = URL.createObjectURL(blob);
    return {
      uri,
      readBytes: async () => new Uint8Array(await blob.arrayBuffer()),
      releaseImage: () => URL.revokeObjectURL(uri),
    };
  },
};
