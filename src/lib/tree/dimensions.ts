// All values are in points at scale 1.

export const CARD_WIDTH = 100;
export const CARD_HEIGHT = 40;
/** Between the cards of a column. A card and this gap make a touch target. */
export const CARD_GAP = 4;
/** Between two partners, where the line to their children starts. */
export const PARTNER_GAP = 12;
/** Between a column and the nearest vertical line. */
export const LANE_MARGIN = 12;
/** Between parallel lines. */
export const LANE_SPACING = 7;
export const TREE_PADDING = 4;
