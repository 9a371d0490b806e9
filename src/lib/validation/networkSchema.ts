import { z } from "zod";

import { DEFAULT_NETWORK_ICON } from "@/lib/model/defaults";
import { MAX_NETWORK_NAME_LENGTH } from "@/lib/model/limits";
import { isWithinGraphemeLimit } from "@/utils/graphemes";

import { createNameSchema, sanitizeText } from "./textSchemas";

export const networkDetailsSchema = z.object({
  name: createNameSchema(MAX_NETWORK_NAME_LENGTH),
  icon: z
    .string()
    .overwrite((icon) => sanitizeText(icon) || DEFAULT_NETWORK_ICON)
    .refine((icon) => isWithinGraphemeLimit(icon, 1), "Use just one emoji or character."),
});

export type NetworkDetails = z.output<typeof networkDetailsSchema>;
