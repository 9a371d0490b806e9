import { buildConnection } from "@test/factories";
import { buildEmphasis, buildPeopleAt, buildScene, drawScene } from "@test/scenes";

import { findTapTarget } from "./hitTest";

const RECORDS = {
  people: buildPeopleAt({ Ana: [-150, 0], Ben: [150, 0], Cy: [-150, 90] }),
  connections: [buildConnection("ana", "ben")],
};

function findTargetId(point, drawingOptions, records = RECORDS) {
  const scene = buildScene(records);
  const target = findTapTarget(scene, drawScene(scene, drawingOptions), point);
  return target?.personId ?? target?.connection.id;
}

test("a node wins over the edge under it", () => {
  expect(findTargetId({ x: -125, y: 0 })).toBe("ana");
});

test("a name belongs to its person", () => {
  expect(findTargetId({ x: 150, y: 45 })).toBe("ben");
});

test("a small node keeps a touch target of 44 pt", () => {
  expect(findTargetId({ x: 150, y: -43 }, { zoom: 0.5 })).toBe("ben");
});

test("a marker wins over the nearer node that it covers", () => {
  expect(findTargetId({ x: -150, y: 90 }, { zoom: 0.1 })).toBe("ana");
});

test.each([
  [0.5, "ana-ben"],
  [2, undefined],
])("the tolerance of an edge is in screen points at zoom %d", (zoom, expectedId) => {
  expect(findTargetId({ x: 0, y: 20 }, { zoom })).toBe(expectedId);
});

test("a dimmed edge ignores taps", () => {
  const emphasis = buildEmphasis({ personIds: ["cy"] });

  expect(findTargetId({ x: 0, y: 0 }, {}, { ...RECORDS, emphasis })).toBeUndefined();
});

test.each([
  [true, "ana-ben"],
  [false, undefined],
])(
  "the end of a label is a target only while it shows (showLabels %s)",
  (showLabels, expectedId) => {
    const records = {
      people: buildPeopleAt({ Ana: [0, -150], Ben: [0, 150] }),
      connections: [buildConnection("ana", "ben", { label: "met at university" })],
    };

    expect(findTargetId({ x: 50, y: 0 }, { showLabels }, records)).toBe(expectedId);
  },
);
