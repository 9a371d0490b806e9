import { z } from "zod";

import { MAX_TYPE_NAME_LENGTH } from "@/lib/model/limits";
import { findTypeByName } from "@/lib/model/relationshipTypes";
import type { RelationshipType } from "@/types/entities";

import { createNameSchema } from "./textSchemas";

/** Rewrites `ff9900` and `#f90` as `#FF9900`. */
function normalizeHexColor(text: string): string {
  const digits = text.trim().replace(/^#/, "").toUpperCase();
  const isShorthand = digits.length === 3;
  return `#${isShorthand ? digits.replace(/./g, (digit) => digit + digit) : digits}`;
}

export const typeDetailsSchema = z.object({
  name: createNameSchema(MAX_TYPE_NAME_LENGTH),
  colorHex: z
    .string()
    .overwrite(normalizeHexColor)
    .regex(/^#[0-9A-F]{6}$/, "Enter a hex code such as #FF9900."),
});

export type TypeDetails = z.output<typeof typeDetailsSchema>;

/** Extends typeDetailsSchema to reject the name of any of `otherTypes`. */
export function createUniqueTypeSchema(otherTypes: RelationshipType[]) {
  return typeDetailsSchema.extend({
    name: typeDetailsSchema.shape.name.refine(
      (name) => !findTypeByName(otherTypes, name),
      "You already have a type with this name.",
    ),
  });
}
