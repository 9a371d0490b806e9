// Sizes of what the canvas draws, in world units (points at zoom 1).
export const NODE_DIAMETER = 56;
export const NODE_RADIUS = NODE_DIAMETER / 2;
/** The outer diameter of the ring around a selected avatar. */
export const RING_DIAMETER = NODE_DIAMETER + 11;
/** The smallest distance between two node centres that the app's own placement produces. */
export const MIN_NODE_DISTANCE = 80;

export const EDGE_WIDTH = 2;
/** The length of each dash, and of each gap, of a weak connection. */
export const WEAK_EDGE_DASH_LENGTH = 6;

/** The distance from the centre of an outer member to the border of the group's region. */
export const REGION_PADDING = 64;

/** In points, at a text scale of 1. */
export interface TextMetrics {
  fontSize: number;
  lineHeight: number;
  paddingX: number;
  paddingY: number;
  maxLineWidth: number;
  maxLineCount: number;
}

export const NAME_METRICS: TextMetrics = {
  fontSize: 13,
  lineHeight: 16,
  paddingX: 4,
  paddingY: 1,
  maxLineWidth: 124,
  maxLineCount: 3,
};
/** The distance between an avatar and its name, at a text scale of 1. */
export const NAME_GAP = 4;

/** The padding includes the border. */
export const LABEL_METRICS: TextMetrics = {
  fontSize: 12,
  lineHeight: 14,
  paddingX: 8,
  paddingY: 4,
  maxLineWidth: 112,
  maxLineCount: 6,
};

export const GROUP_NAME_METRICS: TextMetrics = {
  fontSize: 11,
  lineHeight: 13,
  paddingX: 5,
  paddingY: 2,
  maxLineWidth: 100,
  maxLineCount: 2,
};
