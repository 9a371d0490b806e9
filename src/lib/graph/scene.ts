import type { ColorScheme } from "@/lib/theme/palettes";
import { getVisibleColor } from "@/lib/theme/visibleColor";
import type { Group, NetworkContent, Person, RelationshipType } from "@/types/entities";
import type { Point } from "@/types/geometry";
import type { GraphEmphasis } from "@/types/graphView";
import { flattenGroupsDescending, groupBy } from "@/utils/collections";

import { computeRegions, type Region } from "./regions";
import { createSceneCache } from "./sceneCache";
import { assignTypeColors, createEdgeBatches, type EdgeBatch } from "./sceneEdges";

/** Exceeds any degree. */
const RANK_TIER_SIZE = 2 ** 24;

export interface SceneGroup {
  group: Group;
  /** The group's colour, adjusted to the theme. */
  color: string;
  /** The nodes that are drawn in this group. */
  members: SceneNode[];
  isDimmed: boolean;
}

export interface SceneNode extends Point {
  /** The index in `Scene.nodes`. */
  index: number;
  person: Person;
  group: SceneGroup | undefined;
  degree: number;
  /**
   * The colour of the node's group, or else the most frequent colour of its edges. Undefined, and
   * drawn grey, without either and outside a filter.
   */
  dotColor: string | undefined;
  isSelected: boolean;
  isDimmed: boolean;
}

/** Everything about a drawing that does not depend on the viewport. */
export interface Scene {
  colorScheme: ColorScheme;
  /** In the order of `people`. */
  nodes: SceneNode[];
  /** Pinned nodes first and dimmed nodes last, then by descending degree. */
  rankedNodes: SceneNode[];
  pinnedNodes: SceneNode[];
  /** The number of people in the highlight, or in the network without one. */
  undimmedCount: number;
  edgeBatches: EdgeBatch[];
  /** By descending number of members. */
  regions: Region[];
  /** Whether the groups can stand for their members from afar. Never with a highlight or filter. */
  isMostlyGrouped: boolean;
}

export interface SceneInput extends NetworkContent {
  typesById: Record<string, RelationshipType>;
  colorScheme: ColorScheme;
  /** Whether `connections` holds only those that match a filter. */
  isFiltered: boolean;
  emphasis?: GraphEmphasis;
}

/** A pinned node has an avatar and a name at every zoom. */
export function isPinned({ isSelected, person }: SceneNode): boolean {
  return isSelected || person.isMe === true;
}

function createGroups({ groups, colorScheme, emphasis }: SceneInput): SceneGroup[] {
  return groups.map((group) => ({
    group,
    color: getVisibleColor(group.colorHex, colorScheme),
    members: [],
    isDimmed: emphasis?.subgraph !== undefined && emphasis.groupId !== group.id,
  }));
}

function createNodes({ people, emphasis }: SceneInput, groups: SceneGroup[]): SceneNode[] {
  const groupsById = new Map(groups.map((sceneGroup) => [sceneGroup.group.id, sceneGroup]));
  const selectedIds = emphasis && new Set(emphasis.selectedPersonIds);
  const emphasizedIds = emphasis?.subgraph?.personIds;

  return people.map((person, index) => {
    const group = groupsById.get(person.groupIds[0]);
    const isSelected = selectedIds !== undefined && selectedIds.has(person.id);
    const node: SceneNode = {
      index,
      person,
      x: person.x,
      y: person.y,
      group,
      degree: 0,
      dotColor: group?.color,
      isSelected,
      isDimmed: emphasizedIds !== undefined && !isSelected && !emphasizedIds.has(person.id),
    };
    group?.members.push(node);
    return node;
  });
}

function getRank(node: SceneNode): number {
  if (isPinned(node)) return RANK_TIER_SIZE;
  if (node.isDimmed) return node.degree - RANK_TIER_SIZE;
  return node.dotColor === undefined ? -1 : node.degree;
}

export function createScene(input: SceneInput, cache = createSceneCache()): Scene {
  const groups = createGroups(input);
  const nodes = createNodes(input, groups);
  const edgeBatches = createEdgeBatches(
    input,
    nodes,
    cache.getEndpoints(input.people, input.connections),
  );
  const connectedUngroupedCount = nodes.filter((node) => !node.group && node.degree > 0).length;
  const groupedCount = groups.reduce((count, { members }) => count + members.length, 0);
  if (connectedUngroupedCount > 0) assignTypeColors(edgeBatches, nodes.length);
  if (input.isFiltered) {
    for (const node of nodes) if (node.degree === 0) node.dotColor = undefined;
  }
  const nodesByRank = groupBy(nodes, getRank);
  return {
    colorScheme: input.colorScheme,
    nodes,
    rankedNodes: flattenGroupsDescending(nodesByRank),
    pinnedNodes: nodesByRank.get(RANK_TIER_SIZE) ?? [],
    undimmedCount: input.emphasis?.subgraph?.personIds.size ?? nodes.length,
    edgeBatches,
    regions: computeRegions(groups, nodes, cache),
    isMostlyGrouped:
      !input.emphasis?.subgraph && !input.isFiltered && groupedCount > connectedUngroupedCount,
  };
}
