import type { FileDestination, FileService, OutgoingFile } from "@/types/files";

export function deliverFile(
  files: FileService,
  destination: FileDestination,
  file: OutgoingFile,
): Promise<void> {
  return destination === "directory" ? files.saveFile(file) : files.shareFile(file);
}
