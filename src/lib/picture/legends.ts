import type { SceneInput } from "@/lib/graph/scene";
import { RELATIVE_ROLES } from "@/lib/model/roles";
import { PALETTES, type ColorScheme } from "@/lib/theme/palettes";
import { getVisibleColor } from "@/lib/theme/visibleColor";
import type { Tree } from "@/lib/tree/types";
import type { RelationshipType, Role } from "@/types/entities";

import type { DrawnScene } from "./drawNetwork";
import type { LegendEntry } from "./types";

/** The colours of more groups repeat, so only their names in the drawing identify them. */
const MAX_LISTED_GROUP_COUNT = 16;

const ARROW_LABELS: [Role, string][] = [
  ["parent", "Parent to child"],
  ["manager", "Manager to report"],
];

const TREE_LINE_LABELS: [Role[], string][] = [
  [["parent", "sibling"], "Parents, children and siblings"],
  [["partner"], "Partners"],
  [["formerPartner"], "Ex-partners"],
  [["manager"], "Manager (left) and reports (right)"],
];

/** Lists only what the drawing shows: types, weak connections, arrows and groups. */
export function createNetworkLegend(
  { connections, typesById, colorScheme }: SceneInput,
  { scene, drawing }: DrawnScene,
): LegendEntry[] {
  const neutralColor = PALETTES[colorScheme].textSecondary;
  const typeIds = new Set(connections.map(({ typeId }) => typeId));
  const entries = Array.from(typeIds, (typeId) => typesById[typeId])
    .sort((first, second) => first.order - second.order)
    .map(({ name, colorHex }): LegendEntry => ({
      symbol: "line",
      color: getVisibleColor(colorHex, colorScheme),
      label: name,
    }));
  if (drawing.paths.some(({ style }) => style.strokeDasharray)) {
    entries.push({ symbol: "dashes", color: neutralColor, label: "Weak" });
  }
  for (const [role, label] of ARROW_LABELS) {
    if (drawing.hasAvatars && connections.some((connection) => connection.role === role)) {
      entries.push({ symbol: "arrow", color: neutralColor, label });
    }
  }
  if (scene.regions.length <= MAX_LISTED_GROUP_COUNT) {
    for (const { group } of scene.regions) {
      entries.push({ symbol: "region", color: group.color, label: group.group.name });
    }
  }
  return entries;
}

export function createTreeLegend(
  { lines }: Tree,
  typesById: Record<string, RelationshipType>,
  colorScheme: ColorScheme,
): LegendEntry[] {
  return TREE_LINE_LABELS.filter(([roles]) => lines.some(({ role }) => roles.includes(role))).map(
    ([[role], label]) => ({
      symbol: role === "formerPartner" ? "slash" : "line",
      color: getVisibleColor(typesById[RELATIVE_ROLES[role].typeId].colorHex, colorScheme),
      label,
    }),
  );
}
