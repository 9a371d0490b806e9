import * as fc from "fast-check";

import { buildConnection, buildGroup, buildPerson } from "@test/factories";
import { buildEmphasis, buildPeopleAt, buildScene, drawScene } from "@test/scenes";

import { getDotDiameter } from "./dotPaths";
import { containsPoint, getBoundsCenter, getDistance } from "./geometry";
import { createHitMap, findNodeNear } from "./hitMap";
import { findTapTarget, TOUCH_RADIUS } from "./hitTest";
import { generateDataset } from "../../../dev/samples/generateDataset";

const RECORDS = {
  people: buildPeopleAt({ Ana: [-150, 0], Ben: [150, 0], Cy: [-150, 90] }),
  connections: [buildConnection("ana", "ben")],
};

function getTargetId(target) {
  return target?.personId ?? target?.groupId ?? target?.connection.id;
}

function findTargetId(point, { isConnectModeActive = false, ...options } = {}, records = RECORDS) {
  const scene = buildScene(records);
  return getTargetId(findTapTarget(scene, drawScene(scene, options), point, isConnectModeActive));
}

describe("at every zoom", () => {
  const coordinate = fc.integer({ min: -500, max: 500 });
  const sceneArbitrary = fc
    .array(fc.record({ x: coordinate, y: coordinate }), { minLength: 70, maxLength: 70 })
    .map((positions) => {
      const dataset = generateDataset({
        personCount: 70,
        connectionCount: 90,
        seed: 1,
        groupCount: 3,
      });
      const people = dataset.people.map((person, index) => ({ ...person, ...positions[index] }));
      return buildScene({ ...dataset, people });
    });
  const zoomArbitrary = fc
    .double({ min: -4, max: 2, noNaN: true })
    .map((exponent) => 2 ** exponent);
  const offset = fc.integer({ min: -70, max: 70 }).map((percent) => percent / 100);

  /** Paints the elements in the order of DrawingLayer, and returns the ids left visible at `point`. */
  function listVisibleIds(drawing, point) {
    const { zoom } = drawing.surface.viewport;
    const isInDot = (node) =>
      getDistance(node, point) <= Math.max(getDotDiameter(zoom) / 2 / zoom, 28);
    let ids = drawing.dotNodes.filter(isInDot).map(({ person }) => person.id);
    for (const { bounds, connection } of drawing.edgeLabels) {
      if (containsPoint(bounds, point)) ids = [connection.id];
    }
    for (const { bounds, group } of drawing.groupNames) {
      if (containsPoint(bounds, point)) ids = [group.group.id];
    }
    for (const { node, radius, name } of drawing.nodeViews) {
      const isInName = name && containsPoint(name.bounds, point);
      if (getDistance(node, point) <= radius || isInName) ids = [node.person.id];
    }
    return ids;
  }

  /** Returns a point inside each avatar, dot, name and label. */
  function listDrawnPoints({ nodeViews, dotNodes, edgeLabels, groupNames }, offsetX, offsetY) {
    const circles = [...nodeViews, ...dotNodes.map((node) => ({ node, radius: 28 }))];
    const texts = [...nodeViews.flatMap(({ name }) => name ?? []), ...edgeLabels, ...groupNames];
    return [
      ...circles.map(({ node, radius }) => ({
        x: node.x + offsetX * radius,
        y: node.y + offsetY * radius,
      })),
      ...texts.map(({ bounds }) => {
        const { x, y } = getBoundsCenter(bounds);
        return { x: x + (offsetX * bounds.width) / 2, y: y + (offsetY * bounds.height) / 2 };
      }),
    ];
  }

  function assertForDrawnPoints(checkPoint) {
    fc.assert(
      fc.property(
        sceneArbitrary,
        zoomArbitrary,
        offset,
        offset,
        (scene, zoom, offsetX, offsetY) => {
          const drawing = drawScene(scene, { zoom });
          for (const point of listDrawnPoints(drawing, offsetX, offsetY)) {
            checkPoint({ scene, drawing, point, zoom, visibleIds: listVisibleIds(drawing, point) });
          }
        },
      ),
      { seed: 1, numRuns: 60, endOnFailure: true },
    );
  }

  test("a tap hits what is drawn under it", () => {
    assertForDrawnPoints(({ scene, drawing, point, visibleIds }) => {
      expect(visibleIds).toContain(getTargetId(findTapTarget(scene, drawing, point, false)));
    });
  });

  test("a tap in Connect mode picks the person who is drawn under it", () => {
    assertForDrawnPoints(({ scene, drawing, point, visibleIds }) => {
      if (!visibleIds[0].startsWith("person")) return;
      expect(visibleIds).toContain(getTargetId(findTapTarget(scene, drawing, point, true)));
    });
  });

  test("a drag takes the person who is drawn under it", () => {
    assertForDrawnPoints(({ scene, drawing, point, zoom, visibleIds }) => {
      if (!visibleIds[0].startsWith("person")) return;
      const { nodeIndex } = findNodeNear(createHitMap(drawing), point, TOUCH_RADIUS / zoom);
      expect(visibleIds).toContain(scene.nodes[nodeIndex].person.id);
    });
  });
});

test("a node takes precedence over the edge under it", () => {
  expect(findTargetId({ x: -125, y: 0 })).toBe("ana");
});

test("a small node keeps a touch target of 44 pt", () => {
  expect(findTargetId({ x: 150, y: -43 }, { zoom: 0.5 })).toBe("ben");
});

test.each([
  ["the line", false, "ana-ben"],
  ["the person in Connect mode", true, "ben"],
])("a tap on a line 15 pt from an avatar targets %s", (_name, isConnectModeActive, expectedId) => {
  expect(findTargetId({ x: 107, y: 0 }, { isConnectModeActive })).toBe(expectedId);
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

test("a group's name keeps a touch target of 44 pt", () => {
  const records = {
    people: [buildPerson("Ana", { x: 0, y: 0, groupIds: ["acme"] })],
    groups: [buildGroup("Acme")],
  };
  const { x, y } = getBoundsCenter(drawScene(buildScene(records)).groupNames[0].bounds);

  expect(findTargetId({ x, y: y - 22 }, {}, records)).toBe("acme");
});

test("a hidden label is no target", () => {
  const records = {
    people: buildPeopleAt({ Ana: [0, -150], Ben: [0, 150] }),
    connections: [buildConnection("ana", "ben", { label: "met at university" })],
  };

  expect(findTargetId({ x: 50, y: 0 }, { showLabels: false }, records)).toBeUndefined();
});
