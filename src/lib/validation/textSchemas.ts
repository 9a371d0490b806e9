import { z } from "zod";

import { formatNumber } from "@/utils/counts";
import { getMaxUnitCount, isWithinGraphemeLimit } from "@/utils/graphemes";

const LONE_SURROGATE = /[\ud800-\udbff](?![\udc00-\udfff])|(?<![\ud800-\udbff])[\udc00-\udfff]/g;
/** Excludes zero-width spaces, joiners, direction marks, Hangul fillers and the blank Braille cell. */
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/u;

/**
 * Trims `text` and makes it survive storage unchanged: SQLite on iOS truncates a string at NUL, and
 * UTF-8 cannot encode a lone surrogate. A text without a visible character becomes "".
 */
export function sanitizeText(text: string): string {
  if (!VISIBLE_CHARACTER.test(text)) return "";
  return text.replaceAll("\0", "").replace(LONE_SURROGATE, "\ufffd").trim();
}

function createTextSchema(maxLength: number) {
  const error = `Use ${formatNumber(maxLength)} characters or fewer.`;
  return z
    .string()
    .refine((text) => text.length <= getMaxUnitCount(maxLength), { error, abort: true })
    .overwrite(sanitizeText)
    .refine((text) => isWithinGraphemeLimit(text, maxLength), error);
}

export function createNameSchema(maxLength: number) {
  return createTextSchema(maxLength).min(1, "Enter a name.");
}

/** A blank text parses to undefined. */
export function createOptionalTextSchema(maxLength: number) {
  return createTextSchema(maxLength)
    .transform((text) => text || undefined)
    .optional();
}
