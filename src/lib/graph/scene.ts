import type { Connection, Person, RelationshipType } from "@/types/entities";
import type { Point } from "@/types/geometry";
import type { GraphEmphasis } from "@/types/graphView";
import { groupBy } from "@/utils/collections";

import { getDistance } from "./geometry";
import { estimateTextWidth, NAME_METRICS } from "./metrics";

/** A scene with more edges than this is drawn with thinner lines. */
const DENSE_EDGE_COUNT = 300;
/** In world units. After Auto Layout, a longer edge usually joins two communities. */
const LONG_EDGE_LENGTH = 700;

export interface SceneNode extends Point {
  /** The index in `Scene.nodes`. */
  index: number;
  person: Person;
  /** In world units. */
  nameWidth: number;
  degree: number;
  /** The most frequent colour of the node's edges. Undefined without edges. */
  typeColor: string | undefined;
  isRinged: boolean;
  isDimmed: boolean;
}

/**
 * A highlight makes its own edges "bold" and the others "dimmed". In a dense scene, "thin" replaces
 * "regular" and "bold", and long edges are "faint".
 */
export type EdgeProminence = "dimmed" | "faint" | "thin" | "regular" | "bold";

export interface SceneEdge {
  connection: Connection;
  from: SceneNode;
  to: SceneNode;
  length: number;
  color: string;
  prominence: EdgeProminence;
}

/** Edges of one type, strength and prominence. `edges` is never empty. */
export interface EdgeBatch {
  key: string;
  edges: SceneEdge[];
}

/** Everything about a drawing that does not depend on the viewport. */
export interface Scene {
  /** In the order of `people`. */
  nodes: SceneNode[];
  /** Ringed people first and dimmed people last, then by descending degree. */
  rankedNodes: SceneNode[];
  edges: SceneEdge[];
  edgeBatches: EdgeBatch[];
}

interface SceneInput {
  people: Person[];
  connections: Connection[];
  typesById: Record<string, RelationshipType>;
  emphasis?: GraphEmphasis;
}

function createNodes({ people, emphasis }: SceneInput): SceneNode[] {
  const ringedPersonIds = new Set(emphasis?.ringedPersonIds);
  const emphasizedIds = emphasis?.subgraph?.personIds;

  function isDimmed(personId: string): boolean {
    if (!emphasizedIds) return false;
    return !emphasizedIds.has(personId) && !ringedPersonIds.has(personId);
  }

  return people.map((person, index) => ({
    index,
    person,
    x: person.x,
    y: person.y,
    nameWidth: estimateTextWidth(person.name, NAME_METRICS),
    degree: 0,
    typeColor: undefined,
    isRinged: ringedPersonIds.has(person.id),
    isDimmed: isDimmed(person.id),
  }));
}

function createEdges({ connections, typesById, emphasis }: SceneInput, nodes: SceneNode[]) {
  const nodesById: Record<string, SceneNode> = {};
  for (const node of nodes) nodesById[node.person.id] = node;
  const emphasizedIds = emphasis?.subgraph?.connectionIds;
  const isDense = (emphasizedIds?.size ?? connections.length) > DENSE_EDGE_COUNT;

  function getProminence(connectionId: string, length: number): EdgeProminence {
    if (emphasizedIds && !emphasizedIds.has(connectionId)) return "dimmed";
    if (isDense) return length > LONG_EDGE_LENGTH ? "faint" : "thin";
    return emphasizedIds ? "bold" : "regular";
  }

  return connections.map((connection): SceneEdge => {
    const from = nodesById[connection.aId];
    const to = nodesById[connection.bId];
    const length = getDistance(from, to);
    const color = typesById[connection.typeId].colorHex;
    const prominence = getProminence(connection.id, length);
    return { connection, from, to, length, color, prominence };
  });
}

function assignDegrees(edges: SceneEdge[]): void {
  for (const { from, to } of edges) {
    from.degree++;
    to.degree++;
  }
}

function assignTypeColors(edges: SceneEdge[], nodeCount: number): void {
  // By node index, the number of the node's edges that have its current typeColor.
  const maxEdgeCounts = new Int32Array(nodeCount);

  function countEdge(node: SceneNode, color: string, edgeCounts: Int32Array) {
    const edgeCount = ++edgeCounts[node.index];
    if (edgeCount <= maxEdgeCounts[node.index]) return;
    maxEdgeCounts[node.index] = edgeCount;
    node.typeColor = color;
  }

  for (const [color, colorEdges] of groupBy(edges, (edge) => edge.color)) {
    const edgeCounts = new Int32Array(nodeCount);
    for (const { from, to } of colorEdges) {
      countEdge(from, color, edgeCounts);
      countEdge(to, color, edgeCounts);
    }
  }
}

function compareByRank(first: SceneNode, second: SceneNode): number {
  if (first.isRinged !== second.isRinged) return first.isRinged ? -1 : 1;
  if (first.isDimmed !== second.isDimmed) return first.isDimmed ? 1 : -1;
  return second.degree - first.degree || first.index - second.index;
}

export function batchEdges(edges: SceneEdge[]): EdgeBatch[] {
  const edgesByKey = groupBy(
    edges,
    ({ connection, prominence }) => `${connection.typeId} ${connection.strength} ${prominence}`,
  );
  return Array.from(edgesByKey, ([key, batchedEdges]) => ({ key, edges: batchedEdges }));
}

export function createScene(input: SceneInput): Scene {
  const nodes = createNodes(input);
  const edges = createEdges(input, nodes);
  assignDegrees(edges);
  assignTypeColors(edges, nodes.length);
  const rankedNodes = [...nodes].sort(compareByRank);
  return { nodes, rankedNodes, edges, edgeBatches: batchEdges(edges) };
}

export function isIncidentEdge({ from, to }: SceneEdge, node: SceneNode | undefined): boolean {
  return from === node || to === node;
}
