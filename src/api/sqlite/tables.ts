import type {
  Connection,
  Group,
  Network,
  Person,
  Records,
  RelationshipType,
  Settings,
} from "@/types/entities";

import type { Row } from "./database";

/** Maps an entity to and from a row whose keys are the table's column names. */
export interface Table<Entity, TableRow extends Row = Row> {
  name: string;
  keyColumns: string[];
  toRow(entity: Entity): TableRow;
  /** Must list the optional fields too, so that a field without a column fails to compile. */
  fromRow(row: TableRow): NoInfer<Entity & Record<keyof Entity, unknown>>;
}

/** Infers the row type from `toRow`, so that `fromRow` can read only columns that are written. */
function defineTable<Entity, TableRow extends Row>(table: Table<Entity, TableRow>): Table<Entity> {
  return table;
}

export const settingsTable = defineTable({
  name: "settings",
  keyColumns: ["id"],
  toRow: (settings: Settings) => ({
    id: 1,
    defaultShowLabels: Number(settings.defaultShowLabels),
    theme: settings.theme,
    lastBackupAt: settings.lastBackupAt ?? null,
    isBackupCurrent: Number(settings.isBackupCurrent),
    backupReminderDismissedAt: settings.backupReminderDismissedAt ?? null,
  }),
  fromRow: (row) => ({
    defaultShowLabels: Boolean(row.defaultShowLabels),
    theme: row.theme,
    lastBackupAt: row.lastBackupAt ?? undefined,
    isBackupCurrent: Boolean(row.isBackupCurrent),
    backupReminderDismissedAt: row.backupReminderDismissedAt ?? undefined,
  }),
});

const relationshipTypesTable = defineTable({
  name: "relationshipTypes",
  keyColumns: ["id"],
  toRow: (type: RelationshipType) => ({
    id: type.id,
    name: type.name,
    colorHex: type.colorHex,
    builtIn: Number(type.builtIn),
    order: type.order,
  }),
  fromRow: (row) => ({ ...row, builtIn: Boolean(row.builtIn) }),
});

const networksTable = defineTable({
  name: "networks",
  keyColumns: ["id"],
  toRow: (network: Network) => ({
    id: network.id,
    name: network.name,
    icon: network.icon,
    order: network.order,
    createdAt: network.createdAt,
    showLabels: Number(network.showLabels),
    viewportX: network.viewport.x,
    viewportY: network.viewport.y,
    viewportZoom: network.viewport.zoom,
  }),
  fromRow: ({ viewportX, viewportY, viewportZoom, ...row }) => ({
    ...row,
    showLabels: Boolean(row.showLabels),
    viewport: { x: viewportX, y: viewportY, zoom: viewportZoom },
  }),
});

const peopleTable = defineTable({
  name: "people",
  keyColumns: ["networkId", "id"],
  toRow: (person: Person) => ({
    id: person.id,
    networkId: person.networkId,
    name: person.name,
    jobTitle: person.jobTitle ?? null,
    workplace: person.workplace ?? null,
    phone: person.phone ?? null,
    email: person.email ?? null,
    address: person.address ?? null,
    notes: person.notes ?? null,
    photoUris: JSON.stringify(person.photoUris),
    mainPhotoIndex: person.mainPhotoIndex,
    groupIds: JSON.stringify(person.groupIds),
    isMe: Number(person.isMe ?? false),
    x: person.x,
    y: person.y,
    sourceContactId: person.sourceContactId ?? null,
    createdAt: person.createdAt,
    updatedAt: person.updatedAt,
  }),
  fromRow: (row) => ({
    id: row.id,
    networkId: row.networkId,
    name: row.name,
    jobTitle: row.jobTitle ?? undefined,
    workplace: row.workplace ?? undefined,
    phone: row.phone ?? undefined,
    email: row.email ?? undefined,
    address: row.address ?? undefined,
    notes: row.notes ?? undefined,
    photoUris: JSON.parse(row.photoUris) as string[],
    mainPhotoIndex: row.mainPhotoIndex,
    groupIds: JSON.parse(row.groupIds) as string[],
    isMe: Boolean(row.isMe) || undefined,
    x: row.x,
    y: row.y,
    sourceContactId: row.sourceContactId ?? undefined,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
  }),
});

const connectionsTable = defineTable({
  name: "connections",
  keyColumns: ["networkId", "id"],
  toRow: (connection: Connection) => ({
    id: connection.id,
    networkId: connection.networkId,
    aId: connection.aId,
    bId: connection.bId,
    typeId: connection.typeId,
    strength: connection.strength,
    label: connection.label ?? null,
    role: connection.role ?? null,
    fromPersonId: connection.fromPersonId ?? null,
    createdAt: connection.createdAt,
  }),
  fromRow: (row) => ({
    id: row.id,
    networkId: row.networkId,
    aId: row.aId,
    bId: row.bId,
    typeId: row.typeId,
    strength: row.strength,
    label: row.label ?? undefined,
    role: row.role ?? undefined,
    fromPersonId: row.fromPersonId ?? undefined,
    createdAt: row.createdAt,
  }),
});

const groupsTable = defineTable({
  name: "groups",
  keyColumns: ["networkId", "id"],
  toRow: (group: Group) => ({
    id: group.id,
    networkId: group.networkId,
    name: group.name,
    colorHex: group.colorHex,
  }),
  fromRow: (row) => ({ ...row }),
});

export type TableName = keyof Records;
export type TableRecord<Name extends TableName> = Records[Name][number];

/** In write order: a table follows the tables that it references. */
export const RECORD_TABLES: { [Name in TableName]: Table<TableRecord<Name>> } = {
  relationshipTypes: relationshipTypesTable,
  networks: networksTable,
  groups: groupsTable,
  people: peopleTable,
  connections: connectionsTable,
};
