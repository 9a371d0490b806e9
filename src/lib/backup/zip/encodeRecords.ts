// fflate writes no Zip64 records, which an archive needs from 4 GiB or 65,535 entries.
import {
  DATA_DESCRIPTOR,
  DIRECTORY_HEADER,
  END_RECORD,
  LOCAL_HEADER,
  MAX_UINT16,
  MAX_UINT32,
  STORE_METHOD,
  ZIP64_END_RECORD,
  ZIP64_EXTRA_FIELD_ID,
  ZIP64_LOCATOR,
} from "./records";

const BASE_VERSION = 20;
const ZIP64_VERSION = 45;
/** The checksum and the sizes follow the content, which can therefore be streamed. */
const DATA_DESCRIPTOR_FLAG = 8;

export interface EntryHeader {
  /** ASCII only. */
  path: string;
  modifiedAt: Date;
  headerOffset: number;
}

export interface EntryContent {
  checksum: number;
  /** Below 4 GiB, since the app holds all records in memory. */
  byteCount: number;
}

function encodeUint16(value: number): number[] {
  return [value & 0xff, (value >>> 8) & 0xff];
}

function encodeUint32(value: number): number[] {
  return [...encodeUint16(value), ...encodeUint16(value >>> 16)];
}

function encodeUint64(value: number): number[] {
  return [...encodeUint32(value % 2 ** 32), ...encodeUint32(Math.floor(value / 2 ** 32))];
}

function encodeDosTimestamp(date: Date): number[] {
  const yearOffset = date.getFullYear() - 1980;
  return [
    ...encodeUint16((date.getHours() << 11) | (date.getMinutes() << 5) | (date.getSeconds() >> 1)),
    ...encodeUint16((yearOffset << 9) | ((date.getMonth() + 1) << 5) | date.getDate()),
  ];
}

function encodeContentFields({ checksum, byteCount }: EntryContent): number[] {
  return [...encodeUint32(checksum), ...encodeUint32(byteCount), ...encodeUint32(byteCount)];
}

/** The fields from "version needed to extract" to "file name length", which both headers have. */
function encodeSharedFields(header: EntryHeader, content: EntryContent): number[] {
  return [
    ...encodeUint16(header.headerOffset >= MAX_UINT32 ? ZIP64_VERSION : BASE_VERSION),
    ...encodeUint16(DATA_DESCRIPTOR_FLAG),
    ...encodeUint16(STORE_METHOD),
    ...encodeDosTimestamp(header.modifiedAt),
    ...encodeContentFields(content),
    ...encodeUint16(header.path.length),
  ];
}

export function encodeLocalHeader(header: EntryHeader): Uint8Array {
  return new Uint8Array([
    ...encodeUint32(LOCAL_HEADER.signature),
    ...encodeSharedFields(header, { checksum: 0, byteCount: 0 }),
    ...encodeUint16(0), // Extra field length
    ...new TextEncoder().encode(header.path),
  ]);
}

export function encodeDataDescriptor(content: EntryContent): Uint8Array {
  return new Uint8Array([
    ...encodeUint32(DATA_DESCRIPTOR.signature),
    ...encodeContentFields(content),
  ]);
}

export function encodeDirectoryHeader(header: EntryHeader, content: EntryContent): Uint8Array {
  const { path, headerOffset } = header;
  const extraField =
    headerOffset >= MAX_UINT32
      ? [...encodeUint16(ZIP64_EXTRA_FIELD_ID), ...encodeUint16(8), ...encodeUint64(headerOffset)]
      : [];
  return new Uint8Array([
    ...encodeUint32(DIRECTORY_HEADER.signature),
    ...encodeUint16(ZIP64_VERSION), // Version made by
    ...encodeSharedFields(header, content),
    ...encodeUint16(extraField.length),
    ...encodeUint16(0), // Comment length
    ...encodeUint16(0), // Disk number
    ...encodeUint16(0), // Internal attributes
    ...encodeUint32(0), // External attributes
    ...encodeUint32(Math.min(headerOffset, MAX_UINT32)),
    ...new TextEncoder().encode(path),
    ...extraField,
  ]);
}

interface DirectoryExtent {
  entryCount: number;
  offset: number;
  length: number;
}

function encodeZip64EndRecords({ entryCount, offset, length }: DirectoryExtent): number[] {
  return [
    ...encodeUint32(ZIP64_END_RECORD.signature),
    ...encodeUint64(ZIP64_END_RECORD.length - 12), // Length after this field
    ...encodeUint16(ZIP64_VERSION), // Version made by
    ...encodeUint16(ZIP64_VERSION), // Version needed to extract
    ...encodeUint64(0), // Two disk numbers
    ...encodeUint64(entryCount), // On this disk
    ...encodeUint64(entryCount),
    ...encodeUint64(length),
    ...encodeUint64(offset),
    ...encodeUint32(ZIP64_LOCATOR.signature),
    ...encodeUint32(0), // Disk number
    ...encodeUint64(offset + length),
    ...encodeUint32(1), // Disk count
  ];
}

export function encodeEndRecords(directory: DirectoryExtent): Uint8Array {
  const { entryCount, offset, length } = directory;
  const needsZip64 = entryCount >= MAX_UINT16 || offset >= MAX_UINT32;
  return new Uint8Array([
    ...(needsZip64 ? encodeZip64EndRecords(directory) : []),
    ...encodeUint32(END_RECORD.signature),
    ...encodeUint32(0), // Two disk numbers
    ...encodeUint16(Math.min(entryCount, MAX_UINT16)), // On this disk
    ...encodeUint16(Math.min(entryCount, MAX_UINT16)),
    ...encodeUint32(length),
    ...encodeUint32(Math.min(offset, MAX_UINT32)),
    ...encodeUint16(0), // Comment length
  ]);
}
