import { z } from "zod";

import { mapPersonFields, PERSON_FIELDS } from "@/lib/model/personFields";

import { createNameSchema, createOptionalTextSchema } from "./textSchemas";

export const personDetailsSchema = z.object({
  ...mapPersonFields((fieldName) => createOptionalTextSchema(PERSON_FIELDS[fieldName].maxLength)),
  name: createNameSchema(PERSON_FIELDS.name.maxLength),
});
