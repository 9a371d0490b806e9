import type { TaskGenerator } from "@/types/task";

import type { LayoutNode, Pair } from "../types";
import { addCellRepulsion, distributeCellForce } from "./cellRepulsion";
import { BARNES_HUT_THETA, NEAR_DISTANCE, REPULSION_STRENGTH } from "../settings";
import { createCell, splitCell, type Cell } from "./kdTree";

const SQUARED_NEAR_DISTANCE = NEAR_DISTANCE ** 2;
/** A pair of cells with more nodes than this is divided over several steps. */
const MAX_STEP_NODE_COUNT = 200;

interface Traversal {
  nearPairs: Pair<LayoutNode>[];
  queuedCellPairs: Pair<Cell>[];
}

function visitLeafPair(firstLeaf: Cell, secondLeaf: Cell, { nearPairs }: Traversal): void {
  const firstNodes = firstLeaf.nodes;
  const secondNodes = secondLeaf.nodes;
  for (let firstIndex = 0; firstIndex < firstNodes.length; firstIndex++) {
    const first = firstNodes[firstIndex];
    const endIndex = firstLeaf === secondLeaf ? firstIndex : secondNodes.length;
    for (let secondIndex = 0; secondIndex < endIndex; secondIndex++) {
      const second = secondNodes[secondIndex];
      const deltaX = first.x - second.x;
      const deltaY = first.y - second.y;
      const squaredDistance = deltaX * deltaX + deltaY * deltaY;
      if (squaredDistance < SQUARED_NEAR_DISTANCE) {
        nearPairs.push({ first, second });
        continue;
      }
      const forcePerDistance = REPULSION_STRENGTH / squaredDistance;
      const forceX = deltaX * forcePerDistance;
      const forceY = deltaY * forcePerDistance;
      first.farForceX += forceX;
      first.farForceY += forceY;
      second.farForceX -= forceX;
      second.farForceY -= forceY;
    }
  }
}

function queueCellPair(first: Cell, second: Cell, traversal: Traversal): void {
  traversal.queuedCellPairs.push({ first, second });
}

function visitChildren(parent: Cell, other: Cell, traversal: Traversal): void {
  const { first, second } = parent.children ?? splitCell(parent);
  const nodeCount = parent.nodes.length + other.nodes.length;
  const visitPair = nodeCount > MAX_STEP_NODE_COUNT ? queueCellPair : visitCellPair;
  if (parent === other) {
    visitPair(first, first, traversal);
    visitPair(second, second, traversal);
    visitPair(first, second, traversal);
  } else {
    visitPair(first, other, traversal);
    visitPair(second, other, traversal);
  }
}

/** Covers each pair of a node in `first` and a node in `second` once. The cells can be the same. */
function visitCellPair(first: Cell, second: Cell, traversal: Traversal): void {
  const deltaX = first.x - second.x;
  const deltaY = first.y - second.y;
  const minDistance = (first.radius + second.radius) / BARNES_HUT_THETA;
  if (deltaX * deltaX + deltaY * deltaY > minDistance * minDistance) {
    addCellRepulsion(first, second);
  } else if (first.isLeaf && second.isLeaf) {
    visitLeafPair(first, second, traversal);
  } else if (second.isLeaf || (!first.isLeaf && first.radius > second.radius)) {
    // The larger cell is split, unless it is a leaf.
    visitChildren(first, second, traversal);
  } else {
    visitChildren(second, first, traversal);
  }
}

/**
 * Sets the far force of each node with a dual-tree Barnes–Hut approximation, in O(n log n) time.
 * Returns the near pairs, whose repulsion it omits because that changes in every iteration.
 */
export function* updateFarRepulsion(nodes: LayoutNode[]): TaskGenerator<Pair<LayoutNode>[]> {
  for (const node of nodes) {
    node.farForceX = 0;
    node.farForceY = 0;
  }
  const root = createCell(nodes);
  const traversal: Traversal = { nearPairs: [], queuedCellPairs: [{ first: root, second: root }] };

  // The loop also reaches the pairs that its own visits append to the queue.
  for (const { first, second } of traversal.queuedCellPairs) {
    visitCellPair(first, second, traversal);
    yield;
  }
  distributeCellForce(root);
  yield;
  return traversal.nearPairs;
}
