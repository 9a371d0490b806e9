// Users hold files of this version, so these schemas are frozen. They use no limit or schema of the
// editors, which can change.
import { z } from "zod";

import {
  colorSchema,
  coordinateSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  timestampSchema,
  zoomSchema,
} from "./values";

export const networkSchema = z.object({
  id: idSchema,
  name: createRequiredTextSchema(40),
  icon: createRequiredTextSchema(1, "●"),
  order: z.int(),
  createdAt: timestampSchema,
  showLabels: z.boolean(),
  viewport: z.object({ x: coordinateSchema, y: coordinateSchema, zoom: zoomSchema }),
});

export const relationshipTypeSchema = z.object({
  id: idSchema,
  name: createRequiredTextSchema(24),
  colorHex: colorSchema,
  builtIn: z.boolean(),
  order: z.int(),
});

export const manifestSchema = z.object({
  createdAt: timestampSchema,
  settings: z.object({
    defaultShowLabels: z.boolean(),
    theme: z.enum(["system", "light", "dark"]),
  }),
  relationshipTypes: z.array(relationshipTypeSchema),
  networks: z.array(networkSchema).min(1),
});

export const personSchema = z.object({
  id: idSchema,
  networkId: idSchema,
  name: createRequiredTextSchema(200),
  workplace: createOptionalTextSchema(200),
  phone: createOptionalTextSchema(30),
  address: createOptionalTextSchema(500),
  notes: createOptionalTextSchema(5000),
  photoUris: z.array(z.string()).max(10),
  mainPhotoIndex: z.int().min(0),
  x: coordinateSchema,
  y: coordinateSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const connectionSchema = z.object({
  id: idSchema,
  networkId: idSchema,
  aId: idSchema,
  bId: idSchema,
  typeId: idSchema,
  strength: z.enum(["strong", "weak"]),
  label: createOptionalTextSchema(40),
  createdAt: timestampSchema,
});
