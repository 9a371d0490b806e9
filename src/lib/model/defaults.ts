import type { Dataset, NetworkContent, RelationshipType, Settings } from "@/types/entities";
import type { Viewport } from "@/types/geometry";

export const DEFAULT_NETWORK_ICON = "●";
export const DEFAULT_VIEWPORT: Viewport = { x: 0, y: 0, zoom: 1 };

/** The type that the Connection editor preselects until another is used. */
export const DEFAULT_TYPE_ID = "personal";
/** The type that receives the connections of a deleted type. */
export const FALLBACK_TYPE_ID = "acquaintance";

export const BUILT_IN_TYPES: RelationshipType[] = [
  { id: DEFAULT_TYPE_ID, name: "Personal", colorHex: "#4A90E2", builtIn: true, order: 0 },
  { id: "professional", name: "Professional", colorHex: "#7B61FF", builtIn: true, order: 1 },
  { id: "family", name: "Family", colorHex: "#2ECC71", builtIn: true, order: 2 },
  { id: "romantic", name: "Romantic", colorHex: "#E74C3C", builtIn: true, order: 3 },
  { id: FALLBACK_TYPE_ID, name: "Acquaintance", colorHex: "#95A5A6", builtIn: true, order: 4 },
];

const DEFAULT_SETTINGS: Settings = {
  defaultShowLabels: true,
  theme: "system",
  isBackupCurrent: false,
};

export const EMPTY_CONTENT: NetworkContent = { people: [], connections: [], groups: [] };

export const FIRST_LAUNCH_DATASET: Dataset = {
  networks: [],
  ...EMPTY_CONTENT,
  relationshipTypes: BUILT_IN_TYPES,
  settings: DEFAULT_SETTINGS,
};
