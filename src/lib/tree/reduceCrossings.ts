import { createSeededRandom } from "@/utils/random";

const SWEEP_COUNT = 6;
/** Bounds attempts × nodes, so that a small tree gets many attempts and a large one gets one. */
const NODE_ATTEMPT_BUDGET = 1200;

export interface OrderNode {
  /** The index within the layer. */
  order: number;
  /** -1 if the node's people are in reverse order. */
  direction: 1 | -1;
  /** The edges to the previous layer and to the next. */
  edges: Record<Side, OrderEdge[]>;
}

type Side = "source" | "target";

interface Port {
  node: OrderNode;
  /** From -0.5 at the top of the node to 0.5 at its bottom, before a reversal. */
  offset: number;
}

export interface OrderEdge extends Record<Side, Port> {
  /** Edges of one connector merge into one line, so they never cross. */
  connectorIndex: number;
}

const OPPOSITE_SIDES = { source: "target", target: "source" } as const;

function getPosition({ node, offset }: Port): number {
  return node.order + node.direction * offset;
}

/** Counts the inversions of an insertion sort, which is fast when few edges cross. */
function countLayerCrossings(layer: OrderNode[]): number {
  const spans = layer
    .flatMap((node) => node.edges.target)
    .map((edge) => ({ edge, start: getPosition(edge.source), end: getPosition(edge.target) }))
    .sort((first, second) => first.start - second.start || first.end - second.end);
  let crossingCount = 0;
  spans.forEach((span, spanIndex) => {
    let index = spanIndex;
    for (; index > 0 && spans[index - 1].end > span.end; index--) {
      if (spans[index - 1].edge.connectorIndex !== span.edge.connectorIndex) crossingCount++;
      spans[index] = spans[index - 1];
    }
    spans[index] = span;
  });
  return crossingCount;
}

/** Orients `node` towards its neighbours on `side`, and returns their mean position. */
function orientNode(node: OrderNode, side: Side): number {
  const edges = node.edges[side];
  const mean = edges.reduce((sum, edge) => sum + getPosition(edge[side]), 0) / edges.length;
  const covariance = edges.reduce(
    (sum, edge) => sum + (getPosition(edge[side]) - mean) * edge[OPPOSITE_SIDES[side]].offset,
    0,
  );
  if (Math.abs(covariance) > 1e-9) node.direction = covariance > 0 ? 1 : -1;
  return mean;
}

/** Sorts by barycentre. A node without a neighbour on `side` keeps its index. */
function sortLayer(layer: OrderNode[], side: Side): void {
  const entries = layer
    .filter((node) => node.edges[side].length > 0)
    .map((node) => ({ node, order: node.order, barycenter: orientNode(node, side) }))
    .sort((first, second) => first.order - second.order);
  const orders = entries.map(({ order }) => order);
  entries.sort(
    (first, second) => first.barycenter - second.barycenter || first.order - second.order,
  );
  entries.forEach(({ node }, index) => (node.order = orders[index]));
}

function shuffleLayer(layer: OrderNode[], getRandom: () => number): void {
  layer.forEach((node, index) => {
    const other = layer[Math.floor(getRandom() * (index + 1))];
    [node.order, other.order] = [other.order, node.order];
    node.direction = getRandom() < 0.5 ? 1 : -1;
  });
}

/**
 * Sets the `order` and `direction` of each node to the arrangement with the fewest crossings that
 * barycentre sweeps find. Unlike dagre's ordering, it knows which person of a node an edge meets.
 */
export function reduceCrossings(layers: OrderNode[][]): void {
  const nodes = layers.flat();
  const getRandom = createSeededRandom(1);
  const attemptCount = Math.ceil(NODE_ATTEMPT_BUDGET / nodes.length);
  let best = { crossingCount: Infinity, nodes };

  for (let step = 0; step < attemptCount * SWEEP_COUNT && best.crossingCount > 0; step++) {
    if (step > 0 && step % SWEEP_COUNT === 0) {
      layers.forEach((layer) => shuffleLayer(layer, getRandom));
    }
    if (step % 2 === 0) layers.forEach((layer) => sortLayer(layer, "source"));
    else [...layers].reverse().forEach((layer) => sortLayer(layer, "target"));
    const crossingCount = layers.reduce((sum, layer) => sum + countLayerCrossings(layer), 0);
    if (crossingCount < best.crossingCount) {
      best = { crossingCount, nodes: nodes.map((node) => ({ ...node })) };
    }
  }
  nodes.forEach((node, index) => Object.assign(node, best.nodes[index]));
}
