import type { Connection, Network, Person, RelationshipType, Settings } from "@/types/entities";

import type { Row } from "./database";

/** Maps an entity to and from a row whose keys are the table's column names. */
export interface Table<Entity, TableRow extends Row> {
  name: string;
  keyColumns: string[];
  toRow: (entity: Entity) => TableRow;
  fromRow: (row: TableRow) => Entity;
}

/** Infers the row type from `toRow`, so that `fromRow` is checked against it. */
function defineTable<Entity, TableRow extends Row>(table: Table<Entity, TableRow>) {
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
    isBackupReminderDismissed: Number(settings.isBackupReminderDismissed),
  }),
  fromRow: (row): Settings => ({
    defaultShowLabels: Boolean(row.defaultShowLabels),
    theme: row.theme,
    lastBackupAt: row.lastBackupAt ?? undefined,
    isBackupReminderDismissed: Boolean(row.isBackupReminderDismissed),
  }),
});

export const relationshipTypesTable = defineTable({
  name: "relationshipTypes",
  keyColumns: ["id"],
  toRow: (type: RelationshipType) => ({
    id: type.id,
    name: type.name,
    colorHex: type.colorHex,
    builtIn: Number(type.builtIn),
    order: type.order,
  }),
  fromRow: (row): RelationshipType => ({ ...row, builtIn: Boolean(row.builtIn) }),
});

export const networksTable = defineTable({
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
  fromRow: ({ viewportX, viewportY, viewportZoom, ...row }): Network => ({
    ...row,
    showLabels: Boolean(row.showLabels),
    viewport: { x: viewportX, y: viewportY, zoom: viewportZoom },
  }),
});

export const peopleTable = defineTable({
  name: "people",
  keyColumns: ["networkId", "id"],
  toRow: (person: Person) => ({
    id: person.id,
    networkId: person.networkId,
    name: person.name,
    workplace: person.workplace ?? null,
    phone: person.phone ?? null,
    address: person.address ?? null,
    notes: person.notes ?? null,
    photoUris: JSON.stringify(person.photoUris),
    mainPhotoIndex: person.mainPhotoIndex,
    x: person.x,
    y: person.y,
    sourceContactId: person.sourceContactId ?? null,
    createdAt: person.createdAt,
    updatedAt: person.updatedAt,
  }),
  fromRow: (row): Person => ({
    id: row.id,
    networkId: row.networkId,
    name: row.name,
    workplace: row.workplace ?? undefined,
    phone: row.phone ?? undefined,
    address: row.address ?? undefined,
    notes: row.notes ?? undefined,
    photoUris: JSON.parse(row.photoUris) as string[],
    mainPhotoIndex: row.mainPhotoIndex,
    x: row.x,
    y: row.y,
    sourceContactId: row.sourceContactId ?? undefined,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
  }),
});

export const connectionsTable = defineTable({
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
    createdAt: connection.createdAt,
  }),
  fromRow: (row): Connection => ({
    id: row.id,
    networkId: row.networkId,
    aId: row.aId,
    bId: row.bId,
    typeId: row.typeId,
    strength: row.strength,
    label: row.label ?? undefined,
    createdAt: row.createdAt,
  }),
});
