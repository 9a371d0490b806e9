import { formatNumber } from "@/utils/counts";

import { ImportError } from "./importError";

export const MAX_IMPORT_MEGABYTES = 50;
export const MAX_IMPORT_COUNTS = { people: 20_000, connections: 100_000, types: 100 };

export function checkFileSize(byteCount: number): void {
  if (byteCount <= MAX_IMPORT_MEGABYTES * 2 ** 20) return;
  throw new ImportError(
    `This file is larger than ${MAX_IMPORT_MEGABYTES} MB. Split it, or export it again without photos.`,
  );
}

export function checkCount(recordKind: keyof typeof MAX_IMPORT_COUNTS, count: number): void {
  const maxCount = MAX_IMPORT_COUNTS[recordKind];
  if (count <= maxCount) return;
  throw new ImportError(
    `This list has more than ${formatNumber(maxCount)} ${recordKind}, the most that one import can take. Split it into smaller ones.`,
  );
}
