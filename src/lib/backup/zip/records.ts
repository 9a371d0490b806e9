// The records of the ZIP specification (APPNOTE.TXT, section 4.3), with their fixed lengths.
export interface RecordKind {
  signature: number;
  length: number;
}

export const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
export const DATA_DESCRIPTOR = { signature: 0x08074b50, length: 16 };
export const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
export const ZIP64_END_RECORD = { signature: 0x06064b50, length: 56 };
export const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
export const END_RECORD = { signature: 0x06054b50, length: 22 };

export const STORE_METHOD = 0;
export const DEFLATE_METHOD = 8;

export const ZIP64_EXTRA_FIELD_ID = 1;
/** A field that has its greatest value refers to a Zip64 record for the real one. */
export const MAX_UINT16 = 0xffff;
export const MAX_UINT32 = 0xffffffff;
