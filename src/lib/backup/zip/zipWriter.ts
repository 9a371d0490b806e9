import { forEachInSlices } from "@/utils/tasks";

import { createChecksum } from "./checksum";
import {
  encodeDataDescriptor,
  encodeDirectoryHeader,
  encodeEndRecords,
  encodeLocalHeader,
} from "./encodeRecords";

/** The checksum of this many bytes takes a few milliseconds without a JIT. */
const CHUNK_BYTE_COUNT = 64 * 1024;

type ChunkWriter = (chunk: Uint8Array) => void;

/** Calls must not overlap. */
export interface ZipWriter {
  addEntry(path: string, bytes: Uint8Array): Promise<void>;
  /** `writeContent` produces the content by calling its argument with short chunks. */
  addStreamedEntry(
    path: string,
    writeContent: (writeChunk: ChunkWriter) => Promise<void>,
  ): Promise<void>;
  finishArchive(): Promise<void>;
}

function splitBytes(bytes: Uint8Array): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / CHUNK_BYTE_COUNT) }, (_, index) =>
    bytes.subarray(index * CHUNK_BYTE_COUNT, (index + 1) * CHUNK_BYTE_COUNT),
  );
}

/** Streams an uncompressed archive: JPEG data does not shrink, and deflate is slow without a JIT. */
export function createZipWriter(writeChunk: ChunkWriter, signal?: AbortSignal): ZipWriter {
  const modifiedAt = new Date();
  const directoryHeaders: Uint8Array[] = [];
  let offset = 0;

  function writeBytes(bytes: Uint8Array): void {
    writeChunk(bytes);
    offset += bytes.length;
  }

  const addStreamedEntry: ZipWriter["addStreamedEntry"] = async (path, writeContent) => {
    const header = { path, modifiedAt, headerOffset: offset };
    const checksum = createChecksum();
    writeBytes(encodeLocalHeader(header));
    await writeContent((chunk) => {
      checksum.addBytes(chunk);
      writeBytes(chunk);
    });
    const content = checksum.finish();
    writeBytes(encodeDataDescriptor(content));
    directoryHeaders.push(encodeDirectoryHeader(header, content));
  };

  return {
    addStreamedEntry,
    addEntry: (path, bytes) =>
      addStreamedEntry(path, (writeEntryChunk) =>
        forEachInSlices(splitBytes(bytes), { signal }, writeEntryChunk),
      ),
    async finishArchive() {
      const directoryOffset = offset;
      await forEachInSlices(directoryHeaders, { signal }, writeBytes);
      const length = offset - directoryOffset;
      const entryCount = directoryHeaders.length;
      writeBytes(encodeEndRecords({ entryCount, offset: directoryOffset, length }));
    },
  };
}
