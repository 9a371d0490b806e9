import { Unzip, UnzipInflate } from "fflate";

import type { TaskGenerator } from "@/types/task";

import { checkUnpackedSize } from "../limits";
import { listZipEntries } from "./listZipEntries";

/** Deflate expands at most about 1,000 times, which bounds the output of one step. */
const SLICE_LENGTH = 4096;

/** False for the images and other media of a workbook. */
function isXmlPath(path: string): boolean {
  return /\.(xml|rels)$/.test(path);
}

function joinChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * Returns the content of each XML entry by its path. The declared size is checked before unpacking,
 * and the actual size while unpacking.
 */
export function* unpackWorkbook(bytes: Uint8Array): TaskGenerator<Record<string, Uint8Array>> {
  const xmlEntries = listZipEntries(bytes).filter(({ name }) => isXmlPath(name));
  checkUnpackedSize(xmlEntries.reduce((sum, { originalSize }) => sum + originalSize, 0));
  const entries: Record<string, Uint8Array> = {};
  let byteCount = 0;

  const unzip = new Unzip((entry) => {
    if (!isXmlPath(entry.name)) return;
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      byteCount += chunk.length;
      checkUnpackedSize(byteCount);
      chunks.push(chunk);
      if (isLast) entries[entry.name] = joinChunks(chunks);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);

  for (let start = 0; start < bytes.length; start += SLICE_LENGTH) {
    const end = start + SLICE_LENGTH;
    unzip.push(bytes.subarray(start, end), end >= bytes.length);
    yield start / bytes.length;
  }
  return entries;
}
