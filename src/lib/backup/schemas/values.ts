// Restore and Back up truncate a text that an editor would refuse. Earlier releases stored such
// texts, and one of them must not make the rest of the data unavailable.
import { z } from "zod";

import { sanitizeText } from "@/lib/validation/textSchemas";
import { truncateGraphemes } from "@/utils/graphemes";

/** Far beyond any real canvas, and small enough that geometry never overflows to Infinity. */
const MAX_MAGNITUDE = 1e12;

export const idSchema = z.string();
export const timestampSchema = z.iso.datetime();
export const colorSchema = z
  .string()
  .regex(/^#[\dA-F]{6}$/i)
  .toUpperCase();
export const coordinateSchema = z.number().min(-MAX_MAGNITUDE).max(MAX_MAGNITUDE);
export const zoomSchema = z
  .number()
  .min(1 / MAX_MAGNITUDE)
  .max(MAX_MAGNITUDE);

function normalizeStoredText(text: string, maxLength: number): string {
  return sanitizeText(truncateGraphemes(text, maxLength));
}

/** A text without a visible character parses to `fallback`. */
export function createRequiredTextSchema(maxLength: number, fallback = "Unnamed") {
  return z.string().overwrite((text) => normalizeStoredText(text, maxLength) || fallback);
}

export function createOptionalTextSchema(maxLength: number) {
  return z
    .string()
    .transform((text) => normalizeStoredText(text, maxLength) || undefined)
    .optional();
}
