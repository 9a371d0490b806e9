import { STORAGE_FULL_MESSAGE } from "@/components/ui/FailureMessage";
import type { FileDestination } from "@/types/files";
import { classifyStorageError } from "@/utils/storageErrors";

const MESSAGES_BY_DESTINATION: Record<FileDestination, string> = {
  directory: "That folder didn't keep a complete copy. Choose another folder, or share the file.",
  shareSheet: "The file couldn't be shared. Try again, or save it to a folder.",
};

export function describeDeliveryError(error: unknown, destination: FileDestination): string {
  const isStorageFull = classifyStorageError(error) === "full";
  return isStorageFull ? STORAGE_FULL_MESSAGE : MESSAGES_BY_DESTINATION[destination];
}
