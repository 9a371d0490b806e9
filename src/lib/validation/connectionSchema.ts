import { z } from "zod";

import { MAX_CONNECTION_LABEL_LENGTH } from "@/lib/model/limits";

import { createOptionalTextSchema } from "./textSchemas";

export const connectionDetailsSchema = z.object({
  typeId: z.string(),
  strength: z.enum(["strong", "weak"]),
  label: createOptionalTextSchema(MAX_CONNECTION_LABEL_LENGTH),
});
