// People and connections are stored as JSON Lines, so that they can be streamed in short steps.
import { convertToBackupError } from "./backupError";
import { checkLineSize } from "./limits";

const LINE_FEED = 0x0a;
const utf8Decoder = new TextDecoder("utf-8", { fatal: true });

function parseUtf8<Result>(bytes: Uint8Array, parseText: (text: string) => Result): Result {
  try {
    return parseText(utf8Decoder.decode(bytes));
  } catch (error) {
    throw convertToBackupError(error, "invalidRecord");
  }
}

export function decodeJson(bytes: Uint8Array): unknown {
  return parseUtf8<unknown>(bytes, JSON.parse);
}

function decodeJsonLines(bytes: Uint8Array): unknown[] {
  return parseUtf8(bytes, (text) =>
    text
      .split("\n")
      .filter((line) => line.trim() !== "")
      .map((line): unknown => JSON.parse(line)),
  );
}

/** Returns a function that takes the chunks of a file, and returns the values that each completes. */
export function createJsonLinesDecoder(maxLineByteCount: number) {
  let pendingChunks: Uint8Array[] = [];
  let pendingByteCount = 0;

  function appendChunk(chunk: Uint8Array): void {
    pendingChunks.push(chunk);
    pendingByteCount += chunk.length;
  }

  function takePendingBytes(): Uint8Array {
    const bytes = new Uint8Array(pendingByteCount);
    let offset = 0;
    for (const chunk of pendingChunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    pendingChunks = [];
    pendingByteCount = 0;
    return bytes;
  }

  return function decodeChunk(chunk: Uint8Array, isFinal: boolean): unknown[] {
    const linesEnd = isFinal ? chunk.length : chunk.lastIndexOf(LINE_FEED) + 1;
    appendChunk(chunk.subarray(0, linesEnd));
    const values = isFinal || linesEnd > 0 ? decodeJsonLines(takePendingBytes()) : [];
    appendChunk(chunk.subarray(linesEnd));
    checkLineSize(pendingByteCount, maxLineByteCount);
    return values;
  };
}

export function encodeJsonLines(values: unknown[]): Uint8Array {
  return new TextEncoder().encode(values.map((value) => `${JSON.stringify(value)}\n`).join(""));
}
