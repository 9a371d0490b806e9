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

test("a node takes precedence over the edge under it", () => {
  expect(findTargetId({ x: -125, y: 0 })).toBe("ana");
});

test("a tap on a name targets its person", () => {
  expect(findTargetId({ x: 150, y: 45 })).toBe("ben");
});

test("a small node keeps a touch target of 44 pt", () => {
  expect(findTargetId({ x: 150, y: -43 }, { zoom: 0.5 })).toBe("ben");
});

test("a marker takes precedence over the nearer node that it covers", () => {
  expect(findTargetId({ x: -150, y: 90 }, { zoom: 0.1 })).toBe("ana");
});

test("a tap 20 world units from an edge hits it at zoom 0.5", () => {
  expect(findTargetId({ x: 0, y: 20 }, { zoom: 0.5 })).toBe("ana-ben");
});

test("a tap 20 world units from an edge misses it at zoom 2", () => {
  expect(findTargetId({ x: 0, y: 20 }, { zoom: 2 })).toBeUndefined();
});

test("a dimmed edge ignores taps", () => {
  const emphasis = buildEmphasis({ personIds: ["cy"] });

  expect(findTargetId({ x: 0, y: 0 }, {}, { ...RECORDS, emphasis })).toBeUndefined();
});

describe("a tap on the end of a label, away from the line,", () => {
  const point = { x: 50, y: 0 };
  const records = {
    people: buildPeopleAt({ Ana: [0, -150], Ben: [0, 150] }),
    connections: [buildConnection("ana", "ben", { label: "met at university" })],
  };

  test("targets the connection", () => {
    expect(findTargetId(point, { showLabels: true }, records)).toBe("ana-ben");
  });

  test("targets nothing while labels are hidden", () => {
    expect(findTargetId(point, { showLabels: false }, records)).toBeUndefined();
  });
});
