// fflate's streaming Unzip scans for signatures, which stored photos can contain, and its unzipSync
// needs the whole archive in memory. So entries are located through the central directory.
// Field offsets are those of the ZIP specification (APPNOTE.TXT, section 4.3).
import { strFromU8 } from "fflate";

import type { PickedFile } from "@/types/files";

import { BackupError } from "../backupError";
import { checkLimit, MAX_ENTRY_BYTE_COUNT } from "../limits";

const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const MAX_COMMENT_LENGTH = 0xffff;
const ENCRYPTED_FLAG = 1;

export interface ZipEntry {
  path: string;
  isEncrypted: boolean;
  compressionMethod: number;
  /** A signed CRC-32, as fflate computes it. */
  checksum: number;
  compressedByteCount: number;
  byteCount: number;
  headerOffset: number;
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function hasRecordAt(view: DataView, offset: number, record: typeof END_RECORD): boolean {
  const isInBounds = offset >= 0 && offset + record.length <= view.byteLength;
  return isInBounds && view.getUint32(offset, true) === record.signature;
}

async function readRange(file: PickedFile, offset: number, length: number): Promise<Uint8Array> {
  if (offset + length > file.byteCount) {
    throw new BackupError("corruptFile", `${length} bytes at offset ${offset} exceed the file`);
  }
  checkLimit("length", length, MAX_ENTRY_BYTE_COUNT);
  return file.readBytes(offset, length);
}

async function readDirectoryBytes(file: PickedFile): Promise<Uint8Array> {
  const tailOffset = Math.max(0, file.byteCount - END_RECORD.length - MAX_COMMENT_LENGTH);
  const tail = createView(await readRange(file, tailOffset, file.byteCount - tailOffset));
  for (let offset = tail.byteLength - END_RECORD.length; offset >= 0; offset--) {
    if (!hasRecordAt(tail, offset, END_RECORD)) continue;
    if (hasRecordAt(tail, offset - ZIP64_LOCATOR.length, ZIP64_LOCATOR)) {
      throw new BackupError("unsupportedZip", "The archive has a Zip64 end record");
    }
    const directoryLength = tail.getUint32(offset + 12, true);
    const directoryOffset = tail.getUint32(offset + 16, true);
    // A signature inside a photo does not directly follow the directory that it points to.
    if (directoryOffset + directoryLength === tailOffset + offset) {
      return readRange(file, directoryOffset, directoryLength);
    }
  }
  throw new BackupError("truncatedFile", "The archive has no end of central directory record");
}

function parseDirectory(bytes: Uint8Array): ZipEntry[] {
  const view = createView(bytes);
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset < bytes.length) {
    if (!hasRecordAt(view, offset, DIRECTORY_HEADER)) {
      throw new BackupError("corruptFile", `No central directory header at offset ${offset}`);
    }
    const pathOffset = offset + DIRECTORY_HEADER.length;
    const pathLength = view.getUint16(offset + 28, true);
    const extraFieldLength = view.getUint16(offset + 30, true);
    const commentLength = view.getUint16(offset + 32, true);
    entries.push({
      // Some Windows tools write backslashes.
      path: strFromU8(bytes.subarray(pathOffset, pathOffset + pathLength)).replaceAll("\\", "/"),
      isEncrypted: (view.getUint16(offset + 8, true) & ENCRYPTED_FLAG) !== 0,
      compressionMethod: view.getUint16(offset + 10, true),
      checksum: view.getInt32(offset + 16, true),
      compressedByteCount: view.getUint32(offset + 20, true),
      byteCount: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    });
    offset = pathOffset + pathLength + extraFieldLength + commentLength;
  }
  return entries;
}

export async function listZipEntries(file: PickedFile): Promise<ZipEntry[]> {
  const firstHeader = createView(await file.readBytes(0, LOCAL_HEADER.length));
  if (!hasRecordAt(firstHeader, 0, LOCAL_HEADER)) {
    throw new BackupError("foreignFile", `${file.name} does not start with a zip header`);
  }
  return parseDirectory(await readDirectoryBytes(file));
}

export async function readCompressedBytes(file: PickedFile, entry: ZipEntry): Promise<Uint8Array> {
  const header = createView(await readRange(file, entry.headerOffset, LOCAL_HEADER.length));
  const pathLength = header.getUint16(26, true);
  const extraFieldLength = header.getUint16(28, true);
  const dataOffset = entry.headerOffset + LOCAL_HEADER.length + pathLength + extraFieldLength;
  return readRange(file, dataOffset, entry.compressedByteCount);
}
