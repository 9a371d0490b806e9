// fflate's streaming Unzip scans for signatures, which stored photos can contain, and its unzipSync
// needs the whole archive in memory. So entries are located through the central directory.
// Field offsets are those of the ZIP specification (APPNOTE.TXT, section 4.3).
import { strFromU8 } from "fflate";

import type { PickedFile } from "@/types/files";
import type { TaskGenerator } from "@/types/task";
import { runInSlices } from "@/utils/tasks";

import { BackupError, convertToBackupError } from "../backupError";
import { checkBufferSize } from "../limits";
import {
  DIRECTORY_HEADER,
  END_RECORD,
  LOCAL_HEADER,
  MAX_UINT16,
  MAX_UINT32,
  ZIP64_END_RECORD,
  ZIP64_EXTRA_FIELD_ID,
  ZIP64_LOCATOR,
  type RecordKind,
} from "./records";

const ENCRYPTED_FLAG = 1;
/** The end records, followed by a comment of the greatest length. */
const MAX_TAIL_LENGTH =
  ZIP64_END_RECORD.length + ZIP64_LOCATOR.length + END_RECORD.length + MAX_UINT16;
/** In the order of the Zip64 extra field. */
const ZIP64_FIELD_NAMES = ["byteCount", "compressedByteCount", "headerOffset"] as const;

export interface ZipEntry {
  path: string;
  isEncrypted: boolean;
  compressionMethod: number;
  /** CRC-32 */
  checksum: number;
  compressedByteCount: number;
  byteCount: number;
  headerOffset: number;
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

function hasRecordAt(view: DataView, offset: number, record: RecordKind): boolean {
  const isInBounds = offset >= 0 && offset + record.length <= view.byteLength;
  return isInBounds && view.getUint32(offset, true) === record.signature;
}

function checkRange(file: PickedFile, offset: number, length: number): void {
  if (offset + length > file.byteCount) {
    throw new BackupError("corruptFile", `${length} bytes at offset ${offset} exceed the file`);
  }
}

export async function readRange(file: PickedFile, offset: number, length: number) {
  checkRange(file, offset, length);
  checkBufferSize(length);
  return file.readBytes(offset, length).catch((error: unknown) => {
    throw convertToBackupError(error, "unreadableFile");
  });
}

/** `recordOffset` is the position in `tail` of the record that has the directory's extent. */
function parseEndRecords(tail: DataView, endRecordOffset: number) {
  const zip64Offset = endRecordOffset - ZIP64_LOCATOR.length - ZIP64_END_RECORD.length;
  if (hasRecordAt(tail, zip64Offset, ZIP64_END_RECORD)) {
    return {
      recordOffset: zip64Offset,
      directoryLength: getUint64(tail, zip64Offset + 40),
      directoryOffset: getUint64(tail, zip64Offset + 48),
    };
  }
  return {
    recordOffset: endRecordOffset,
    directoryLength: tail.getUint32(endRecordOffset + 12, true),
    directoryOffset: tail.getUint32(endRecordOffset + 16, true),
  };
}

async function readDirectoryBytes(file: PickedFile): Promise<Uint8Array> {
  const tailOffset = Math.max(0, file.byteCount - MAX_TAIL_LENGTH);
  const tail = createView(await readRange(file, tailOffset, file.byteCount - tailOffset));
  for (let offset = tail.byteLength - END_RECORD.length; offset >= 0; offset--) {
    if (!hasRecordAt(tail, offset, END_RECORD)) continue;
    const { recordOffset, directoryLength, directoryOffset } = parseEndRecords(tail, offset);
    // A signature inside a photo does not directly follow the directory that it points to.
    if (directoryOffset + directoryLength === tailOffset + recordOffset) {
      return readRange(file, directoryOffset, directoryLength);
    }
  }
  throw new BackupError("truncatedFile", "The archive has no end of central directory record");
}

/** Replaces each field of `entry` that refers to the Zip64 extra field by its value there. */
function applyZip64Values(entry: ZipEntry, extraFields: DataView): void {
  for (let offset = 0; offset + 4 <= extraFields.byteLength;) {
    const fieldId = extraFields.getUint16(offset, true);
    let valueOffset = offset + 4;
    offset = valueOffset + extraFields.getUint16(offset + 2, true);
    if (fieldId !== ZIP64_EXTRA_FIELD_ID) continue;
    for (const fieldName of ZIP64_FIELD_NAMES) {
      if (entry[fieldName] !== MAX_UINT32 || valueOffset + 8 > extraFields.byteLength) continue;
      entry[fieldName] = getUint64(extraFields, valueOffset);
      valueOffset += 8;
    }
  }
}

function* parseDirectory(bytes: Uint8Array): TaskGenerator<ZipEntry[]> {
  const view = createView(bytes);
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset < bytes.length) {
    if (!hasRecordAt(view, offset, DIRECTORY_HEADER)) {
      throw new BackupError("corruptFile", `No central directory header at offset ${offset}`);
    }
    const pathOffset = offset + DIRECTORY_HEADER.length;
    const extraFieldOffset = pathOffset + view.getUint16(offset + 28, true);
    const commentOffset = extraFieldOffset + view.getUint16(offset + 30, true);
    const entry = {
      // Some Windows tools write backslashes.
      path: strFromU8(bytes.subarray(pathOffset, extraFieldOffset)).replaceAll("\\", "/"),
      isEncrypted: (view.getUint16(offset + 8, true) & ENCRYPTED_FLAG) !== 0,
      compressionMethod: view.getUint16(offset + 10, true),
      checksum: view.getUint32(offset + 16, true),
      compressedByteCount: view.getUint32(offset + 20, true),
      byteCount: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    };
    applyZip64Values(entry, createView(bytes.subarray(extraFieldOffset, commentOffset)));
    entries.push(entry);
    offset = commentOffset + view.getUint16(offset + 32, true);
    yield;
  }
  return entries;
}

export async function listZipEntries(file: PickedFile, signal?: AbortSignal): Promise<ZipEntry[]> {
  const firstHeader = createView(await file.readBytes(0, LOCAL_HEADER.length));
  if (!hasRecordAt(firstHeader, 0, LOCAL_HEADER)) {
    throw new BackupError("foreignFile", `${file.name} does not start with a zip header`);
  }
  return runInSlices(parseDirectory(await readDirectoryBytes(file)), { signal });
}

/** Returns the offset in `file` of the compressed content of `entry`. */
export async function readContentOffset(file: PickedFile, entry: ZipEntry): Promise<number> {
  const header = createView(await readRange(file, entry.headerOffset, LOCAL_HEADER.length));
  const pathLength = header.getUint16(26, true);
  const extraFieldLength = header.getUint16(28, true);
  const contentOffset = entry.headerOffset + LOCAL_HEADER.length + pathLength + extraFieldLength;
  checkRange(file, contentOffset, entry.compressedByteCount);
  return contentOffset;
}
