import { computeDrawing } from "@/lib/graph/drawing";
import { createScene } from "@/lib/graph/scene";
import { BUILT_IN_TYPES } from "@/lib/model/defaults";

import { buildPerson } from "./factories";

/** Its surface is 600 × 900. */
export const SCENE_CANVAS_SIZE = { width: 400, height: 600 };

const TYPES_BY_ID = Object.fromEntries(BUILT_IN_TYPES.map((type) => [type.id, type]));

/** Builds people from `{ Name: [x, y] }`. */
export function buildPeopleAt(positionsByName) {
  return Object.entries(positionsByName).map(([name, [x, y]]) => buildPerson(name, { x, y }));
}

export function buildEmphasis({ selectedPersonIds = [], personIds, connectionIds = [], groupId }) {
  const subgraph = { personIds: new Set(personIds), connectionIds: new Set(connectionIds) };
  return { selectedPersonIds, subgraph, groupId };
}

export function buildScene({ people, connections = [], groups = [], ...options }, cache) {
  return createScene(
    {
      people,
      connections,
      groups,
      typesById: TYPES_BY_ID,
      colorScheme: "dark",
      isFiltered: false,
      ...options,
    },
    cache,
  );
}

export function drawScene(scene, { x = 0, y = 0, zoom = 1, ...options } = {}) {
  return computeDrawing(scene, {
    viewport: { x, y, zoom },
    canvasSize: SCENE_CANVAS_SIZE,
    showLabels: true,
    ...options,
  });
}

/** Returns the lines of `pathData`, without its dots. */
export function parseSegments(pathData) {
  return Array.from(pathData.matchAll(/M([^ ]+) ([^Lh]+)L([^ ]+) ([^M]+)/g), (match) => {
    const [fromX, fromY, toX, toY] = match.slice(1).map(Number);
    return { from: { x: fromX, y: fromY }, to: { x: toX, y: toY } };
  });
}

/** Matches a point whose coordinates differ from the given ones only by rounding. */
export function matchPoint({ x, y }) {
  return expect.objectContaining({ x: expect.closeTo(x), y: expect.closeTo(y) });
}
