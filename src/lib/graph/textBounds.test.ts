import { buildConnection } from "@test/factories";
import { buildPeopleAt, buildScene } from "@test/scenes";

import { getLabelBounds, getLabelCenter, getNameBounds } from "./textBounds";

/** Returns a labelled edge from `position` to a node at the origin. */
function buildEdge(position) {
  const people = buildPeopleAt({ Ana: [0, 0], Ben: position });
  const connections = [buildConnection("ben", "ana", { label: "cousin" })];
  return buildScene({ people, connections }).edges[0];
}

test.each([
  ["a long edge", [0, 200], { x: 0, y: 100 }],
  ["a horizontal edge", [120, 0], { x: 60, y: 0 }],
  ["an edge that passes beside the name", [300, 100], { x: 150, y: 50 }],
])("the label of %s is at the midpoint", (_name, position, expectedCenter) => {
  expect(getLabelCenter(buildEdge(position))).toEqual(expectedCenter);
});

test("a label that the upper name would cover moves below it", () => {
  const edge = buildEdge([60, 104]);
  const nameBounds = getNameBounds(edge.to);

  expect(getLabelBounds(edge).y).toBeCloseTo(nameBounds.y + nameBounds.height);
});

test("a label without room below the upper name moves beside it", () => {
  const edge = buildEdge([70, 80]);
  const nameBounds = getNameBounds(edge.to);

  expect(getLabelBounds(edge).x).toBeCloseTo(nameBounds.x + nameBounds.width);
});
