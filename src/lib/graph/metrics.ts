// Sizes of what the canvas draws, in world units (points at zoom 1).
export const NODE_DIAMETER = 56;
export const NODE_RADIUS = NODE_DIAMETER / 2;
/** The smallest distance between two node centres that the app's own placement produces. */
export const MIN_NODE_DISTANCE = 80;

export const EDGE_WIDTH = 2;
/** The length of each dash, and of each gap, of a weak connection. */
export const WEAK_EDGE_DASH_LENGTH = 6;

export interface TextMetrics {
  fontSize: number;
  height: number;
  paddingX: number;
  maxWidth: number;
}

export interface NameMetrics extends TextMetrics {
  /** The distance between the bottom of the node and the top of the name. */
  gap: number;
}

/** The one-line name, centred below its node. */
export const NAME_METRICS: NameMetrics = {
  fontSize: 13,
  height: 20,
  paddingX: 4,
  maxWidth: 128,
  gap: 6,
};
/** The vertical distance from the centre of a node to the centre of its name. */
export const NAME_CENTER_OFFSET = NODE_RADIUS + NAME_METRICS.gap + NAME_METRICS.height / 2;

/** The one-line connection label, on its edge. */
export const LABEL_METRICS: TextMetrics = { fontSize: 11, height: 22, paddingX: 9, maxWidth: 128 };

const AVERAGE_CHARACTER_WIDTH_EM = 0.58;
/** A character from this UTF-16 code unit on (CJK, Hangul syllables, emoji) is about 1 em wide. */
const FIRST_WIDE_CODE_UNIT = 0x2e80;

/** Estimates the width of a name or a label, padding included, without measuring a view. */
export function estimateTextWidth(text: string, metrics: TextMetrics): number {
  let widthEm = 0;
  for (const character of text) {
    widthEm += character.charCodeAt(0) >= FIRST_WIDE_CODE_UNIT ? 1 : AVERAGE_CHARACTER_WIDTH_EM;
  }
  return Math.min(widthEm * metrics.fontSize + 2 * metrics.paddingX, metrics.maxWidth);
}
