// docs/backup-format.md describes this format. Every release must read every earlier version.
import { z } from "zod";

import { MAX_PHOTO_COUNT } from "@/lib/model/limits";
import { connectionDetailsSchema } from "@/lib/validation/connectionSchema";
import { networkDetailsSchema } from "@/lib/validation/networkSchema";
import { personDetailsSchema } from "@/lib/validation/personSchema";
import { typeDetailsSchema } from "@/lib/validation/relationshipTypeSchema";

export const FORMAT_NAME = "kithmap-backup";
export const FORMAT_VERSION = 1;

export const MANIFEST_PATH = "kithmap.json";
export const PEOPLE_PATH = "people.jsonl";
export const CONNECTIONS_PATH = "connections.jsonl";
export const PHOTO_PATH_PATTERN = /^photos\/[\w-]+\.jpg$/;

/** Far beyond any real canvas, and small enough that geometry never overflows to Infinity. */
const MAX_MAGNITUDE = 1e12;

const idSchema = z.string();
const timestampSchema = z.iso.datetime();
const coordinateSchema = z.number().min(-MAX_MAGNITUDE).max(MAX_MAGNITUDE);
const zoomSchema = z
  .number()
  .min(1 / MAX_MAGNITUDE)
  .max(MAX_MAGNITUDE);

const networkSchema = z.object({
  id: idSchema,
  ...networkDetailsSchema.shape,
  order: z.int(),
  createdAt: timestampSchema,
  showLabels: z.boolean(),
  viewport: z.object({ x: coordinateSchema, y: coordinateSchema, zoom: zoomSchema }),
});

const relationshipTypeSchema = z.object({
  id: idSchema,
  ...typeDetailsSchema.shape,
  builtIn: z.boolean(),
  order: z.int(),
});

/** The fields that the manifest has in every version. */
export const versionSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().min(1) });

export const manifestSchema = versionSchema.extend({
  createdAt: timestampSchema,
  settings: z.object({
    defaultShowLabels: z.boolean(),
    theme: z.enum(["system", "light", "dark"]),
    isBackupReminderDismissed: z.boolean(),
  }),
  relationshipTypes: z.array(relationshipTypeSchema),
  networks: z.array(networkSchema).min(1),
});

export type Manifest = z.output<typeof manifestSchema>;

/** Parsing drops `sourceContactId`, which is valid on one phone only. */
export const personSchema = z
  .object({
    id: idSchema,
    networkId: idSchema,
    ...personDetailsSchema.shape,
    photoUris: z.array(z.string()).max(MAX_PHOTO_COUNT),
    mainPhotoIndex: z.int().min(0),
    x: coordinateSchema,
    y: coordinateSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .refine(
    ({ photoUris, mainPhotoIndex }) => mainPhotoIndex === 0 || mainPhotoIndex < photoUris.length,
    "mainPhotoIndex is not an index of photoUris",
  );

export const connectionSchema = z.object({
  id: idSchema,
  networkId: idSchema,
  aId: idSchema,
  bId: idSchema,
  ...connectionDetailsSchema.shape,
  createdAt: timestampSchema,
});
