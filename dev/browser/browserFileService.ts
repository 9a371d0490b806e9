import type { FileService } from "@/types/files";

import { chooseFiles } from "./chooseFiles";

/** Picks through the browser's file chooser, and shares a file as a download. */
export const browserFileService: FileService = {
  async pickFile() {
    const file = (await chooseFiles()).at(0);
    if (!file) return undefined;
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      releaseFile: async () => {},
    };
  },
  async shareFile(file) {
    const chunks: BlobPart[] = [];
    await file.writeContent((chunk) => chunks.push(chunk.slice()));
    const link = document.createElement("a");
    link.download = file.name;
    link.href = URL.createObjectURL(new Blob(chunks, { type: file.mimeType }));
    link.click();
    URL.revokeObjectURL(link.href);
  },
  // A browser makes no temporary copies.
  clearTemporaryFiles: async () => {},
};
