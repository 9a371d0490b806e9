import type { RelationshipType } from "@/types/entities";
import { foldCase } from "@/utils/normalizeText";

import { BUILT_IN_TYPES } from "./defaults";
import { suggestColor } from "./suggestColor";

const [personal, professional, family, romantic, acquaintance] = BUILT_IN_TYPES;

export const TYPE_PALETTE = [
  { name: "Blue", colorHex: personal.colorHex },
  { name: "Violet", colorHex: professional.colorHex },
  { name: "Green", colorHex: family.colorHex },
  { name: "Red", colorHex: romantic.colorHex },
  { name: "Grey", colorHex: acquaintance.colorHex },
  { name: "Orange", colorHex: "#FF9900" },
  { name: "Yellow", colorHex: "#EAB308" },
  { name: "Teal", colorHex: "#14B8A6" },
  { name: "Cyan", colorHex: "#06B6D4" },
  { name: "Pink", colorHex: "#EC4899" },
  { name: "Purple", colorHex: "#A855F7" },
  { name: "Brown", colorHex: "#A16207" },
];

export function suggestTypeColor(types: Pick<RelationshipType, "colorHex">[]): string {
  return suggestColor(TYPE_PALETTE, types);
}

/** Returns a key that is equal for type names that differ only in case. */
export function getTypeNameKey(name: string): string {
  return foldCase(name);
}

export function findTypeByName(
  types: RelationshipType[],
  name: string,
): RelationshipType | undefined {
  const nameKey = getTypeNameKey(name);
  return types.find((type) => getTypeNameKey(type.name) === nameKey);
}
