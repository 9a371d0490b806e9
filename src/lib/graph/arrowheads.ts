import type { Point } from "@/types/geometry";

import type { DrawingContext } from "./drawingContext";
import { getCenteredBounds, getDistance } from "./geometry";
import { NODE_RADIUS } from "./metrics";
import type { SceneNode } from "./scene";
import type { EdgeBatch } from "./sceneEdges";
import { formatWorldPoint } from "./surface";
import type { BatchedPath } from "./svgPath";

// In points, at a text scale of 1.
const ARROWHEAD_LENGTH = 11;
const ARROWHEAD_HALF_WIDTH = 5;
/** In world units: from the centre of a node to the tip, which clears the gap around the avatar. */
const TIP_DISTANCE = NODE_RADIUS + 3;
const MAX_STEP_COUNT = 12;

/** The arrowhead touches `target`, or moves towards `source` until no name or avatar covers it. */
function formatArrowhead(source: SceneNode, target: SceneNode, context: DrawingContext): string {
  const { surface, textUnit, obstacles } = context;
  const length = ARROWHEAD_LENGTH * textUnit;
  const edgeLength = getDistance(source, target);
  const maxDistance = edgeLength - TIP_DISTANCE - length;
  if (maxDistance < TIP_DISTANCE) return "";
  const unitX = (source.x - target.x) / edgeLength;
  const unitY = (source.y - target.y) / edgeLength;
  const getPoint = (along: number, across = 0): Point => ({
    x: target.x + unitX * along - unitY * across,
    y: target.y + unitY * along + unitX * across,
  });
  const getBounds = (distance: number) =>
    getCenteredBounds(getPoint(distance + length / 2), 0.8 * length, 0.8 * length);

  const distances = Array.from(
    { length: MAX_STEP_COUNT },
    (_, step) => TIP_DISTANCE + (step * length) / 2,
  );
  const tipDistance =
    distances.find(
      (distance) => distance <= maxDistance && obstacles.isFree(getBounds(distance)),
    ) ?? TIP_DISTANCE;
  obstacles.addRectangle(getBounds(tipDistance));
  const halfWidth = ARROWHEAD_HALF_WIDTH * textUnit;
  const corners = [
    getPoint(tipDistance),
    getPoint(tipDistance + length, halfWidth),
    getPoint(tipDistance + length, -halfWidth),
  ];
  return `M${corners.map((corner) => formatWorldPoint(corner, surface)).join(" ")}Z`;
}

/** Returns the arrowheads that point from a parent or a manager to the other person. */
export function createArrowheadPath(
  { key, color, edges }: EdgeBatch,
  context: DrawingContext,
): BatchedPath {
  const arrowheads = edges
    .filter(({ connection }) => connection.fromPersonId !== undefined)
    .map(({ connection, from, to }) => {
      const [source, target] = connection.fromPersonId === connection.aId ? [from, to] : [to, from];
      return context.outcodes[target.index] === 0 ? formatArrowhead(source, target, context) : "";
    });
  return { key: `${key} arrowheads`, style: { fill: color }, pathData: arrowheads.join("") };
}
