import { BUILT_IN_TYPES, EMPTY_CONTENT, FIRST_LAUNCH_DATASET } from "@/lib/model/defaults";

const CREATED_AT = "2026-01-01T00:00:00.000Z";

export const NETWORK_ID = "work";

/** The id of every built record is its name in lower case. */
export function buildNetwork(name = "Work", overrides = {}) {
  return {
    id: name.toLowerCase(),
    name,
    icon: "💼",
    order: 0,
    createdAt: CREATED_AT,
    showLabels: true,
    viewport: { x: 0, y: 0, zoom: 1 },
    ...overrides,
  };
}

export function buildPerson(name, overrides = {}) {
  return {
    id: name.toLowerCase(),
    networkId: NETWORK_ID,
    name,
    photoUris: [],
    mainPhotoIndex: 0,
    groupIds: [],
    x: 0,
    y: 0,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildConnection(aId, bId, overrides = {}) {
  return {
    id: `${aId}-${bId}`,
    networkId: NETWORK_ID,
    aId,
    bId,
    typeId: "personal",
    strength: "strong",
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildGroup(name, overrides = {}) {
  return { id: name.toLowerCase(), networkId: NETWORK_ID, name, colorHex: "#EC4899", ...overrides };
}

/** The people, connections and groups of one network. */
export function buildContent(records = {}) {
  return { ...EMPTY_CONTENT, ...records };
}

export function buildCustomType(name = "Band", overrides = {}) {
  const order = BUILT_IN_TYPES.length;
  return { id: name.toLowerCase(), name, colorHex: "#FF9900", builtIn: false, order, ...overrides };
}

/** By default: one empty network, "Work", with the built-in types and the default settings. */
export function buildDataset({ customTypes = [], settings = {}, ...records } = {}) {
  return {
    ...FIRST_LAUNCH_DATASET,
    networks: [buildNetwork()],
    relationshipTypes: [...BUILT_IN_TYPES, ...customTypes],
    settings: { ...FIRST_LAUNCH_DATASET.settings, ...settings },
    ...records,
  };
}
