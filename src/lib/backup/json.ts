// People and connections are stored as JSON Lines, because one JSON.parse call cannot yield.
import { strToU8 } from "fflate";

import { convertToBackupError } from "./backupError";
import type { ProgressTracker } from "./progressTracker";

const LINE_FEED = 0x0a;
const utf8Decoder = new TextDecoder("utf-8", { fatal: true });

/** Returns undefined when `bytes` holds only whitespace. */
export function decodeJson(bytes: Uint8Array): unknown {
  try {
    const text = utf8Decoder.decode(bytes).trim();
    return text === "" ? undefined : JSON.parse(text);
  } catch (error) {
    throw convertToBackupError(error, "invalidRecord");
  }
}

/** Completes one step of `tracker` per byte. */
export async function decodeJsonLines<Item>(
  bytes: Uint8Array,
  parseItem: (value: unknown) => Item,
  tracker: ProgressTracker,
): Promise<Item[]> {
  const items: Item[] = [];
  let lineStart = 0;
  while (lineStart < bytes.length) {
    const lineFeedIndex = bytes.indexOf(LINE_FEED, lineStart);
    const lineEnd = lineFeedIndex === -1 ? bytes.length : lineFeedIndex + 1;
    const value = decodeJson(bytes.subarray(lineStart, lineEnd));
    if (value !== undefined) items.push(parseItem(value));
    await tracker.completeSteps(lineEnd - lineStart);
    lineStart = lineEnd;
  }
  return items;
}

/** Completes one step of `tracker` per item. */
export async function encodeJsonLines<Item>(
  items: Item[],
  convertItem: (item: Item) => unknown,
  tracker: ProgressTracker,
): Promise<Uint8Array> {
  const lines = await tracker.mapItems(items, (item) => `${JSON.stringify(convertItem(item))}\n`);
  return strToU8(lines.join(""));
}
