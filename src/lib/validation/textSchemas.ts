import { z } from "zod";

import { formatNumber } from "@/utils/counts";
import { isWithinGraphemeLimit } from "@/utils/graphemes";

/** Trims `text` and removes NUL characters, at which SQLite on iOS truncates a string. */
export function sanitizeText(text: string): string {
  return text.replaceAll("\0", "").trim();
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
