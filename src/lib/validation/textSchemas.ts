import { z } from "zod";

import { formatNumber } from "@/utils/counts";
import { isWithinGraphemeLimit } from "@/utils/graphemes";

const LONE_SURROGATE = /[\ud800-\udbff](?![\udc00-\udfff])|(?<![\ud800-\udbff])[\udc00-\udfff]/g;

/**
 * Trims `text` and makes it survive storage unchanged: SQLite on iOS truncates a string at NUL, and
 * UTF-8 cannot encode a lone surrogate.
 */
export function sanitizeText(text: string): string {
  return text.replaceAll("\0", "").replace(LONE_SURROGATE, "\ufffd").trim();
}

function createTextSchema(maxLength: number) {
  return z
    .string()
    .overwrite(sanitizeText)
    .refine(
      (text) => isWithinGraphemeLimit(text, maxLength),
      `Use ${formatNumber(maxLength)} characters or fewer.`,
    );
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
