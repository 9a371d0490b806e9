import { CARD_HEIGHT, CARD_WIDTH } from "@/lib/tree/dimensions";

/** Half the stroke width. */
const TOLERANCE = 0.75;

function listPairs(items) {
  return items.flatMap((first, index) => items.slice(index + 1).map((second) => [first, second]));
}

function doBoxesIntersect(first, second, margin) {
  return ["x", "y"].every(
    (axis) =>
      first.from[axis] <= second.to[axis] + margin && second.from[axis] <= first.to[axis] + margin,
  );
}

function getCardBox({ x, y }) {
  return {
    from: { x: x - CARD_WIDTH / 2, y: y - CARD_HEIGHT / 2 },
    to: { x: x + CARD_WIDTH / 2, y: y + CARD_HEIGHT / 2 },
  };
}

function isHorizontal({ from, to }) {
  return from.y === to.y;
}

/** The pairs of lines of different connectors that touch, except where children leave a couple. */
function listIntersections({ lines, cards }) {
  const columnXs = new Set(cards.map(({ x }) => x));
  return listPairs(
    lines.filter(({ from, to }) => from.x < to.x || (from.y < to.y && !columnXs.has(from.x))),
  ).filter(
    ([first, second]) =>
      first.connectorIndex !== second.connectorIndex && doBoxesIntersect(first, second, TOLERANCE),
  );
}

export function countCrossings(layout) {
  return listIntersections(layout).length;
}

/** Counts the lines that run along a line of another connector. */
export function countOverlappingLines(layout) {
  return listIntersections(layout).filter(
    ([first, second]) => isHorizontal(first) === isHorizontal(second),
  ).length;
}

export function countCardCollisions({ cards, lines }) {
  const boxes = cards.map(getCardBox);
  return [...listPairs(boxes), ...boxes.flatMap((box) => lines.map((line) => [box, line]))].filter(
    ([first, second]) => doBoxesIntersect(first, second, -TOLERANCE),
  ).length;
}

/**
 * Reads the drawing as a user does: returns, for each connector, its role and the sorted ids of
 * the people at its left and right ends. A line from between two partners leads to both.
 */
export function traceConnectors({ cards, lines }) {
  function findIds({ x, y }, offsetX, maxDistanceY) {
    return cards
      .filter(
        (card) => Math.abs(card.x + offsetX - x) < TOLERANCE && Math.abs(card.y - y) < maxDistanceY,
      )
      .map(({ personId }) => personId);
  }
  return [...Map.groupBy(lines, (line) => line.connectorIndex).values()].map((group) => {
    const arms = group.filter(({ from, to }) => from.x < to.x);
    const isPassage = ({ from }) =>
      arms.some(
        ({ to }) => to.x === from.x && to.y === from.y && findIds(from, 0, CARD_HEIGHT).length > 0,
      );
    const leftIds = arms.flatMap((arm) => [
      ...findIds(arm.from, CARD_WIDTH / 2, CARD_HEIGHT / 2),
      ...(isPassage(arm) ? [] : findIds(arm.from, 0, CARD_HEIGHT)),
    ]);
    const rightIds =
      arms.length > 0
        ? arms.flatMap(({ to }) => findIds(to, -CARD_WIDTH / 2, CARD_HEIGHT / 2))
        : findIds(group[0].from, 0, CARD_HEIGHT);
    return { role: group[0].role, leftIds: leftIds.sort(), rightIds: rightIds.sort() };
  });
}
