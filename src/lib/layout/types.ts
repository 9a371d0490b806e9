import type { Point } from "@/types/geometry";

/** The indexes of two connected nodes. */
export type Edge = readonly [number, number];

/** The group of each node, by node index. Undefined for a node without a group. */
export type GroupIndexes = readonly (number | undefined)[];

// Without a JIT, the force loops run about 20% faster on objects than on typed arrays.
export interface LayoutNode extends Point {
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
export type Link = Pair<LayoutNode>;

/** A link between a member of a group and a node outside that group. */
export interface ExternalLink extends Link {
  force: number;
}

/** The state that each stage of the layout changes in place. Its centre is the origin. */
export interface LayoutGraph {
  nodes: LayoutNode[];
  links: Link[];
  /** The links within a group, and those between two nodes without a group. */
  internalLinks: Link[];
  externalLinks: ExternalLink[];
  /** The members of each group. */
  groups: LayoutNode[][];
  /** The nodes with neither group nor link. Empty for a graph without groups. */
  isolatedNodes: LayoutNode[];
}
