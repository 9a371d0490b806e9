import type { Connection, Person, RelationshipType } from "@/types/entities";
import type { Point } from "@/types/geometry";
import type { GraphEmphasis } from "@/types/graphView";
import { groupBy } from "@/utils/collections";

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
  /** The colour of the type that most of the person's connections have. */
  typeColor: string | undefined;
  isRinged: boolean;
  isDimmed: boolean;
}

export interface SceneEdge {
  connection: Connection;
  from: SceneNode;
  to: SceneNode;
  length: number;
  color: string;
  prominence: "dimmed" | "faint" | "thin" | "regular" | "bold";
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
  return people.map((person, index) => ({
    index,
    person,
    x: person.x,
    y: person.y,
    nameWidth: estimateTextWidth(person.name, NAME_METRICS),
    degree: 0,
    typeColor: undefined,
    isRinged: ringedPersonIds.has(person.id),
    isDimmed:
      emphasis?.subgraph?.personIds.has(person.id) === false && !ringedPersonIds.has(person.id),
  }));
}

function createEdges({ connections, typesById, emphasis }: SceneInput, nodes: SceneNode[]) {
  const nodesById: Record<string, SceneNode> = {};
  for (const node of nodes) nodesById[node.person.id] = node;
  const emphasizedIds = emphasis?.subgraph?.connectionIds;
  const isDense = (emphasizedIds?.size ?? connections.length) > DENSE_EDGE_COUNT;

  function getProminence(connectionId: string, length: number): SceneEdge["prominence"] {
    if (emphasizedIds?.has(connectionId) === false) return "dimmed";
    if (isDense) return length > LONG_EDGE_LENGTH ? "faint" : "thin";
    return emphasizedIds ? "bold" : "regular";
  }

  return connections.map((connection): SceneEdge => {
    const from = nodesById[connection.aId];
    const to = nodesById[connection.bId];
    const length = Math.hypot(to.x - from.x, to.y - from.y);
    const color = typesById[connection.typeId].colorHex;
    const prominence = getProminence(connection.id, length);
    return { connection, from, to, length, color, prominence };
  });
}

/** Sets `degree` and `typeColor`, the latter by Boyer–Moore majority vote. */
function summarizeEdges(nodes: SceneNode[], edges: SceneEdge[]): void {
  const voteCounts = new Int32Array(nodes.length);

  function countEdge(node: SceneNode, color: string) {
    node.degree++;
    if (voteCounts[node.index] === 0) node.typeColor = color;
    voteCounts[node.index] += node.typeColor === color ? 1 : -1;
  }

  for (const { from, to, color } of edges) {
    countEdge(from, color);
    countEdge(to, color);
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
  summarizeEdges(nodes, edges);
  const rankedNodes = [...nodes].sort(compareByRank);
  return { nodes, rankedNodes, edges, edgeBatches: batchEdges(edges) };
}

export function isIncidentEdge({ from, to }: SceneEdge, node: SceneNode | undefined): boolean {
  return from === node || to === node;
}
