import { z } from "zod";

import { getGroupNameKey } from "@/lib/model/groups";
import { MAX_GROUP_NAME_LENGTH } from "@/lib/model/limits";
import type { Group } from "@/types/entities";

import { typeDetailsSchema } from "./relationshipTypeSchema";
import { createNameSchema } from "./textSchemas";

/** Rejects the name of any of `otherGroups`. */
export function createGroupSchema(otherGroups: Group[]) {
  const usedNameKeys = new Set(otherGroups.map(({ name }) => getGroupNameKey(name)));
  return z.object({
    name: createNameSchema(MAX_GROUP_NAME_LENGTH).refine(
      (name) => !usedNameKeys.has(getGroupNameKey(name)),
      "You already have a group with this name.",
    ),
    colorHex: typeDetailsSchema.shape.colorHex,
  });
}

export type GroupDetails = Pick<Group, "name" | "colorHex">;
