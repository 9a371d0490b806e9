import { z } from "zod";

import { MAX_PERSON_FIELD_LENGTHS } from "@/lib/model/limits";

import { createNameSchema, createOptionalTextSchema } from "./textSchemas";

export const personDetailsSchema = z.object({
  name: createNameSchema(MAX_PERSON_FIELD_LENGTHS.name),
  workplace: createOptionalTextSchema(MAX_PERSON_FIELD_LENGTHS.workplace),
  phone: createOptionalTextSchema(MAX_PERSON_FIELD_LENGTHS.phone),
  address: createOptionalTextSchema(MAX_PERSON_FIELD_LENGTHS.address),
  notes: createOptionalTextSchema(MAX_PERSON_FIELD_LENGTHS.notes),
});
