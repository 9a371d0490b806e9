import { z } from "zod";

import type { Connection, Person } from "@/types/entities";

import { BackupError } from "../backupError";
import { FORMAT_NAME, FORMAT_VERSION } from "../format";
import { MAX_BUFFER_BYTE_COUNT, MAX_LINE_BYTE_COUNT } from "../limits";
import * as version1 from "./version1";
import * as version2 from "./version2";

export type Manifest = z.output<typeof version2.manifestSchema>;

/** Schemas that parse the records of one version into those of the current version. */
export interface FormatSchemas {
  manifestSchema: z.ZodType<Manifest>;
  personSchema: z.ZodType<Person>;
  connectionSchema: z.ZodType<Connection>;
  maxLineByteCount: number;
}

/** The fields that the manifest has in every version. */
export const versionSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().min(1) });

const SCHEMAS_BY_VERSION: Record<number, FormatSchemas | undefined> = {
  1: {
    manifestSchema: version1.manifestSchema.transform((manifest) => ({ ...manifest, groups: [] })),
    personSchema: version1.personSchema.transform((person) => ({ ...person, groupIds: [] })),
    connectionSchema: version1.connectionSchema,
    // Release 1.0.0 limited the size of an entry, but not that of a grapheme.
    maxLineByteCount: MAX_BUFFER_BYTE_COUNT,
  },
  2: {
    manifestSchema: version2.manifestSchema,
    personSchema: version2.personSchema,
    connectionSchema: version2.connectionSchema,
    maxLineByteCount: MAX_LINE_BYTE_COUNT,
  },
};

export function getFormatSchemas(version: number): FormatSchemas {
  const schemas = SCHEMAS_BY_VERSION[version];
  if (schemas) return schemas;
  const message = `version ${version} exceeds the supported version ${FORMAT_VERSION}`;
  throw new BackupError("newerVersion", message);
}
