import type { FileService, OutgoingFile, PickedFile } from "@/types/files";

import { chooseFiles } from "./chooseFiles";

function openFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    releaseFile: async () => {},
  };
}

async function downloadFile(file: OutgoingFile): Promise<void> {
  const chunks: BlobPart[] = [];
  await file.writeContent((chunk) => chunks.push(chunk.slice()));
  const link = document.createElement("a");
  link.download = file.name;
  link.href = URL.createObjectURL(new Blob(chunks, { type: file.mimeType }));
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Picks through the browser's file chooser, and shares or saves a file as a download. */
export const browserFileService: FileService = {
  pickFile: async () => (await chooseFiles()).map(openFile).at(0),
  pickFiles: async () => (await chooseFiles({ multiple: true })).map(openFile),
  shareFile: downloadFile,
  saveFile: downloadFile,
  // A browser makes no temporary copies.
  clearTemporaryFiles: async () => {},
};
