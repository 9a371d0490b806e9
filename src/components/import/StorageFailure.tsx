import { FailureMessage, STORAGE_FULL_MESSAGE } from "@/components/ui/FailureMessage";
import { classifyStorageError } from "@/utils/storageErrors";

const MESSAGES_BY_KIND = {
  full: STORAGE_FULL_MESSAGE,
  damaged:
    "Kithmap's data on this phone is damaged. Close Kithmap and open it again to see what you can do.",
  other: "The people couldn't be stored on this phone. Wait a moment, then try again.",
};

interface StorageFailureProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

/** Says why an import or a copy was not stored. */
export function StorageFailure({ title, error, onRetry }: StorageFailureProps) {
  return (
    <FailureMessage
      title={title}
      message={MESSAGES_BY_KIND[classifyStorageError(error)]}
      actionLabel="Try again"
      onAction={onRetry}
    />
  );
}
