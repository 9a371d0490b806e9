import type { Point } from "@/types/geometry";

/** The indexes of two connected nodes. */
export type Edge = readonly [number, number];

/** The group of each node, by node index. Undefined for a node without a group. */
export type GroupIndexes = readonly (number | undefined)[];

export interface LayoutTexts {
  /** The text below each node, by node index. */
  names?: string[];
  /** The text on each edge, by edge index. */
  labels?: (string | undefined)[];
}

// Without a JIT, the force loops run about 20% faster on objects than on typed arrays.
export interface LayoutNode extends Point {
  name: string | undefined;
  groupIndex: number | undefined;
  /** The sum of the forces that the current iteration has computed. */
  forceX: number;
  forceY: number;
  /** The repulsion from distant nodes, which is reused for several iterations. */
  farForceX: number;
  farForceY: number;
}

export interface Pair<Item> {
  first: Item;
  second: Item;
}

/** An Edge with its indexes resolved to nodes. */
export interface Link extends Pair<LayoutNode> {
  label: string | undefined;
}

/** The state that each stage of the layout changes in place. Its centre is the origin. */
export interface LayoutGraph {
  nodes: LayoutNode[];
  /** The links within a group, and those between two nodes without a group. */
  links: Link[];
  /** The links that leave a group. */
  externalLinks: Link[];
  /** The members of each group. */
  groups: LayoutNode[][];
}
