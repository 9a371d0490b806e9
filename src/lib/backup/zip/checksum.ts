import { ZipPassThrough } from "fflate";

/** Accumulates the size and the CRC-32 of an entry. fflate exposes its CRC-32 only as this stream. */
export function createChecksum() {
  const stream = new ZipPassThrough("");
  stream.ondata = () => {};
  return {
    addBytes: (bytes: Uint8Array) => stream.push(bytes),
    finish() {
      stream.push(new Uint8Array(), true);
      return { checksum: stream.crc >>> 0, byteCount: stream.size };
    },
  };
}
