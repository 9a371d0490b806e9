import { Graph, layout, type EdgeLabel, type GraphLabel, type NodeLabel } from "@dagrejs/dagre";

import { groupBy } from "@/utils/collections";

import { CARD_GAP, CARD_HEIGHT, CARD_WIDTH, LANE_SPACING, PARTNER_GAP } from "./dimensions";
import { getChain, type ChainsByPersonId } from "./partnerChains";
import { reduceCrossings, type OrderEdge, type OrderNode } from "./reduceCrossings";
import type { Connector, PartnerChain } from "./types";

/** dagre inserts a rank for edge labels after each rank of nodes. */
const RANKS_PER_COLUMN = 2;

type DagreGraph = Graph<GraphLabel, NodeLabel, EdgeLabel>;

export interface ColumnPosition {
  column: number;
  y: number;
}

export interface TreePositions {
  cardsByPersonId: Map<string, ColumnPosition>;
  /** By connector index: the y at which it crosses each column between its ends. */
  passagesByConnector: Map<number, number>[];
}

/** An edge of the dagre graph, whose name is its index. A node's id is that of its first person. */
interface TreeEdge {
  connectorIndex: number;
  sourceNodeId: string;
  targetNodeId: string;
  sourceOffset: number;
  targetOffset: number;
}

/** Returns the mean position of `personIds` in `chain`, between -0.5 and 0.5. */
function getPortOffset(chain: PartnerChain, personIds: string[]): number {
  const indexSum = personIds.reduce((sum, personId) => sum + chain.indexOf(personId), 0);
  return (indexSum / personIds.length + 0.5) / chain.length - 0.5;
}

function createEdges(connectors: Connector[], chains: ChainsByPersonId): TreeEdge[] {
  function createPort(personIds: string[]) {
    const chain = getChain(chains, personIds[0]);
    return { nodeId: chain[0], offset: getPortOffset(chain, personIds) };
  }
  return connectors.flatMap(({ sources, targetIds }, connectorIndex) => {
    // An invisible parent keeps the people of a bracket in one column, and close together.
    const sourcePorts =
      sources.length > 0
        ? sources.map(createPort)
        : [{ nodeId: `bracket ${connectorIndex}`, offset: 0 }];
    return targetIds.flatMap((targetId) => {
      const target = createPort([targetId]);
      return sourcePorts.map((source) => ({
        connectorIndex,
        sourceNodeId: source.nodeId,
        sourceOffset: source.offset,
        targetNodeId: target.nodeId,
        targetOffset: target.offset,
      }));
    });
  });
}

function createGraph(chains: PartnerChain[], edges: TreeEdge[]): DagreGraph {
  const graph: DagreGraph = new Graph({ multigraph: true });
  graph.setGraph({ rankdir: "LR", nodesep: CARD_GAP, edgesep: LANE_SPACING * 2 });
  graph.setDefaultNodeLabel(() => ({ width: CARD_WIDTH, height: LANE_SPACING }));
  for (const chain of chains) {
    const height = chain.length * (CARD_HEIGHT + PARTNER_GAP) - PARTNER_GAP;
    graph.setNode(chain[0], { width: CARD_WIDTH, height });
  }
  edges.forEach((edge, index) =>
    graph.setEdge(edge.sourceNodeId, edge.targetNodeId, {}, String(index)),
  );
  return graph;
}

/** Reorders dagre's internal graph, in which each edge is split at every rank that it crosses. */
function reorderRanks(rankedGraph: DagreGraph, edges: TreeEdge[]): Record<string, OrderNode> {
  const nodesById: Record<string, OrderNode> = {};
  for (const id of rankedGraph.nodes()) {
    const { order = 0 } = rankedGraph.node(id);
    nodesById[id] = { order, direction: 1, edges: { source: [], target: [] } };
  }
  for (const { v, w, name } of rankedGraph.edges()) {
    const edge = edges[Number(name)];
    const orderEdge: OrderEdge = {
      connectorIndex: edge.connectorIndex,
      source: { node: nodesById[v], offset: v === edge.sourceNodeId ? edge.sourceOffset : 0 },
      target: { node: nodesById[w], offset: w === edge.targetNodeId ? edge.targetOffset : 0 },
    };
    nodesById[v].edges.target.push(orderEdge);
    nodesById[w].edges.source.push(orderEdge);
  }
  const idsByRank = groupBy(rankedGraph.nodes(), (id) => rankedGraph.node(id).rank ?? 0);
  const layers = [...idsByRank]
    .sort(([first], [second]) => first - second)
    .map(([, ids]) => ids.map((id) => nodesById[id]));
  reduceCrossings(layers);
  for (const id of rankedGraph.nodes()) rankedGraph.node(id).order = nodesById[id].order;
  return nodesById;
}

function getColumn(graph: DagreGraph, nodeId: string): number {
  return (graph.node(nodeId).rank ?? 0) / RANKS_PER_COLUMN;
}

function readPassages(graph: DagreGraph, connectors: Connector[], edges: TreeEdge[]) {
  const passagesByConnector = connectors.map(() => new Map<number, number>());
  edges.forEach(({ connectorIndex, sourceNodeId, targetNodeId }, index) => {
    const { points = [] } = graph.edge(sourceNodeId, targetNodeId, String(index));
    const sourceColumn = getColumn(graph, sourceNodeId);
    for (let column = sourceColumn + 1; column < getColumn(graph, targetNodeId); column++) {
      passagesByConnector[connectorIndex].set(
        column,
        points[(column - sourceColumn) * RANKS_PER_COLUMN].y,
      );
    }
  });
  return passagesByConnector;
}

/** Assigns each person a column and a y with dagre. A chain is one node, so partners stay adjacent. */
export function positionCards(
  chainsByPersonId: ChainsByPersonId,
  connectors: Connector[],
): TreePositions {
  const chains = [...new Set(chainsByPersonId.values())];
  const edges = createEdges(connectors, chainsByPersonId);
  const graph = createGraph(chains, edges);
  let orderNodesById: Record<string, OrderNode> = {};
  layout(graph, {
    customOrder(rankedGraph, applyDefaultOrder) {
      applyDefaultOrder(rankedGraph, { disableOptimalOrderHeuristic: true });
      orderNodesById = reorderRanks(rankedGraph, edges);
    },
  });

  const cardsByPersonId = new Map<string, ColumnPosition>();
  for (const chain of chains) {
    const [nodeId] = chain;
    const { y = 0 } = graph.node(nodeId);
    const spacing = (CARD_HEIGHT + PARTNER_GAP) * orderNodesById[nodeId].direction;
    chain.forEach((personId, index) => {
      const cardY = y + (index - (chain.length - 1) / 2) * spacing;
      cardsByPersonId.set(personId, { column: getColumn(graph, nodeId), y: cardY });
    });
  }
  return { cardsByPersonId, passagesByConnector: readPassages(graph, connectors, edges) };
}
