import { getVisibleColor } from "@/lib/theme/visibleColor";
import type { Connection, Strength } from "@/types/entities";
import { groupBy } from "@/utils/collections";

import type { SceneInput, SceneNode } from "./scene";

/** A scene with more edges than this is drawn with thinner lines. */
const DENSE_EDGE_COUNT = 300;
/** In world units. After Auto Layout, a longer edge usually joins two communities. */
const LONG_EDGE_LENGTH = 700;

/**
 * A highlight makes its own edges "bold" and the others "dimmed". In a dense scene, "thin" replaces
 * "regular" and "bold", and long edges are "faint".
 */
export type EdgeProminence = "dimmed" | "faint" | "thin" | "regular" | "bold";

export interface SceneEdge {
  connection: Connection;
  /** The node of `connection.aId`. */
  from: SceneNode;
  to: SceneNode;
}

/** Edges of one type, strength and prominence. */
export interface EdgeBatch {
  key: string;
  color: string;
  strength: Strength;
  prominence: EdgeProminence;
  edges: SceneEdge[];
}

type BatchTable = Record<Strength, Partial<Record<EdgeProminence, EdgeBatch>>>;

/** Also counts the degree of each node. The loop runs after every edit, so it is a single pass. */
export function createEdgeBatches(
  input: SceneInput,
  nodes: SceneNode[],
  endpoints: Int32Array,
): EdgeBatch[] {
  const { connections, typesById, colorScheme, emphasis } = input;
  const emphasizedIds = emphasis?.subgraph?.connectionIds;
  const isDense = (emphasizedIds?.size ?? connections.length) > DENSE_EDGE_COUNT;
  const batches: EdgeBatch[] = [];
  const tablesByTypeId: Partial<Record<string, BatchTable>> = {};

  function addBatch({ typeId, strength }: Connection, prominence: EdgeProminence): EdgeBatch {
    const key = `${typeId} ${strength} ${prominence}`;
    const color = getVisibleColor(typesById[typeId].colorHex, colorScheme);
    const batch = { key, color, strength, prominence, edges: [] };
    batches.push(batch);
    return batch;
  }

  for (let index = 0; index < connections.length; index++) {
    const connection = connections[index];
    const from = nodes[endpoints[2 * index]];
    const to = nodes[endpoints[2 * index + 1]];
    from.degree++;
    to.degree++;

    let prominence: EdgeProminence = emphasizedIds ? "bold" : "regular";
    if (emphasizedIds && !emphasizedIds.has(connection.id)) {
      prominence = "dimmed";
    } else if (isDense) {
      const deltaX = to.x - from.x;
      const deltaY = to.y - from.y;
      const isLong = deltaX * deltaX + deltaY * deltaY > LONG_EDGE_LENGTH * LONG_EDGE_LENGTH;
      prominence = isLong ? "faint" : "thin";
    }

    const table = (tablesByTypeId[connection.typeId] ??= { strong: {}, weak: {} });
    const batch = (table[connection.strength][prominence] ??= addBatch(connection, prominence));
    batch.edges.push({ connection, from, to });
  }
  return batches;
}

/** Gives each node without a group the most frequent colour of its edges. */
export function assignTypeColors(batches: EdgeBatch[], nodeCount: number): void {
  // By node index, the number of the node's edges that have its current dotColor.
  const maxEdgeCounts = new Int32Array(nodeCount);

  function countEdge(node: SceneNode, color: string, edgeCounts: Int32Array) {
    const edgeCount = ++edgeCounts[node.index];
    if (edgeCount <= maxEdgeCounts[node.index]) return;
    maxEdgeCounts[node.index] = edgeCount;
    node.dotColor = color;
  }

  for (const [color, colorBatches] of groupBy(batches, (batch) => batch.color)) {
    const edgeCounts = new Int32Array(nodeCount);
    for (const { edges } of colorBatches) {
      for (let index = 0; index < edges.length; index++) {
        const { from, to } = edges[index];
        if (!from.group) countEdge(from, color, edgeCounts);
        if (!to.group) countEdge(to, color, edgeCounts);
      }
    }
  }
}

export function isHairline({ prominence }: EdgeBatch): boolean {
  return prominence === "thin" || prominence === "faint";
}

export function isIncidentEdge({ from, to }: SceneEdge, node: SceneNode | undefined): boolean {
  return from === node || to === node;
}
