import type { Bounds, Point } from "@/types/geometry";

import { getCenteredBounds, getMidpoint, interpolatePoint } from "./geometry";
import { estimateTextWidth, LABEL_METRICS, NAME_METRICS, NODE_RADIUS } from "./metrics";
import type { SceneEdge, SceneNode } from "./scene";

// Vertical distances from the centre of a node, in world units.
const NAME_TOP_OFFSET = NODE_RADIUS + NAME_METRICS.gap;
/** To the centre of a label that touches the bottom of the name. */
const LABEL_OFFSET = NAME_TOP_OFFSET + NAME_METRICS.height + LABEL_METRICS.height / 2;
/** To the centre of a node that leaves the text of that label uncovered. */
const LOWER_NODE_OFFSET = LABEL_OFFSET + LABEL_METRICS.fontSize / 2 + NODE_RADIUS;

export function getNameBounds({ x, y, nameWidth }: SceneNode): Bounds {
  const { height } = NAME_METRICS;
  return { x: x - nameWidth / 2, y: y + NAME_TOP_OFFSET, width: nameWidth, height };
}

function getLabelWidth({ connection }: SceneEdge): number {
  return estimateTextWidth(connection.label ?? "", LABEL_METRICS);
}

/**
 * Returns the midpoint of `edge`, unless the upper node's name would cover a label there. The label
 * then moves along the edge to below the name, or beside the name if the edge is too short for that.
 */
export function getLabelCenter(edge: SceneEdge): Point {
  const { from, to } = edge;
  const [upperNode, lowerNode] = from.y <= to.y ? [from, to] : [to, from];
  const deltaX = lowerNode.x - upperNode.x;
  const deltaY = lowerNode.y - upperNode.y;
  const sideOffset = (upperNode.nameWidth + getLabelWidth(edge)) / 2;
  const midpoint = getMidpoint(edge);

  const overlapsVertically = deltaY / 2 > NAME_TOP_OFFSET && deltaY / 2 < LABEL_OFFSET;
  const overlapsHorizontally = Math.abs(deltaX / 2) < sideOffset;
  if (!overlapsVertically || !overlapsHorizontally) return midpoint;
  if (deltaY >= LOWER_NODE_OFFSET) {
    return interpolatePoint(upperNode, lowerNode, LABEL_OFFSET / deltaY);
  }
  return { x: upperNode.x + (deltaX < 0 ? -sideOffset : sideOffset), y: midpoint.y };
}

export function getLabelBounds(edge: SceneEdge): Bounds {
  return getCenteredBounds(getLabelCenter(edge), getLabelWidth(edge), LABEL_METRICS.height);
}
