// Each `satisfies` fails to compile when a record gains a field, which then needs a new version.
import { z } from "zod";

import type { Connection, Group, Network, Person, RelationshipType, Role } from "@/types/entities";

import {
  colorSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
} from "./values";
import * as version1 from "./version1";

type ExhaustiveShape<Item> = { [Key in keyof Item]-?: z.ZodType<Item[Key]> };

const ROLES = {
  parent: "parent",
  sibling: "sibling",
  partner: "partner",
  formerPartner: "formerPartner",
  manager: "manager",
} satisfies { [Key in Role]: Key };

const networkSchema = z.object(version1.networkSchema.shape satisfies ExhaustiveShape<Network>);

const relationshipTypeSchema = z.object(
  version1.relationshipTypeSchema.shape satisfies ExhaustiveShape<RelationshipType>,
);

const groupSchema = z.object({
  id: idSchema,
  networkId: idSchema,
  name: createRequiredTextSchema(40),
  colorHex: colorSchema,
} satisfies ExhaustiveShape<Group>);

export const manifestSchema = version1.manifestSchema.extend({
  relationshipTypes: z.array(relationshipTypeSchema),
  networks: z.array(networkSchema).min(1),
  groups: z.array(groupSchema),
});

/** Parsing drops `sourceContactId`, which is valid on one phone only. */
export const personSchema = z.object({
  ...version1.personSchema.shape,
  jobTitle: createOptionalTextSchema(200),
  email: createOptionalTextSchema(254),
  groupIds: z.array(idSchema),
  isMe: z.literal(true).optional(),
} satisfies ExhaustiveShape<Omit<Person, "sourceContactId">>);

export const connectionSchema = z.object({
  ...version1.connectionSchema.shape,
  role: z.enum(ROLES).optional(),
  fromPersonId: idSchema.optional(),
} satisfies ExhaustiveShape<Connection>);
