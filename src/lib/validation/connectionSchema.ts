import { z } from "zod";

import { MAX_CONNECTION_LABEL_LENGTH } from "@/lib/model/limits";
import type { ConnectionDetails, RelativeRole } from "@/types/entities";

import { createOptionalTextSchema } from "./textSchemas";

export const connectionDetailsSchema = z.object({
  typeId: z.string(),
  strength: z.enum(["strong", "weak"]),
  label: createOptionalTextSchema(MAX_CONNECTION_LABEL_LENGTH),
});

export interface ConnectionFormValues extends ConnectionDetails {
  /** Null for no role, because React Hook Form replaces undefined with the default value. */
  relativeRole: RelativeRole | null;
}

export const connectionFormSchema = connectionDetailsSchema.extend({
  relativeRole: z.custom<RelativeRole>().nullable(),
});
