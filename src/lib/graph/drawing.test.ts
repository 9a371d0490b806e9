import * as fc from "fast-check";

import { getContrastRatio } from "@/lib/theme/visibleColor";
import { buildConnection, buildCustomType } from "@test/factories";
import {
  buildEmphasis,
  buildPeopleAt,
  buildScene,
  drawScene,
  parseSegments,
  SCENE_CANVAS_SIZE,
} from "@test/scenes";

import { containsPoint } from "./geometry";
import { WEAK_EDGE_DASH_LENGTH } from "./metrics";
import { DOT_SEGMENT } from "./svgPath";
import { getWorldBounds } from "./viewport";
import { generateDataset } from "../../../dev/samples/generateDataset";

const LARGE_DATASET = generateDataset({ personCount: 400, connectionCount: 1200, seed: 1 });

function buildPairScene(connectionDetails, positions = { Ana: [-100, 0], Ben: [100, 0] }) {
  const connections = [buildConnection("ana", "ben", connectionDetails)];
  return buildScene({ people: buildPeopleAt(positions), connections });
}

function joinPathData({ paths }) {
  return paths.map((path) => path.pathData).join("");
}

function getViewNodes({ nodeViews }) {
  return nodeViews.map(({ node }) => node);
}

describe("edges", () => {
  test("a strong edge is a solid 2 pt line in its type's colour", () => {
    const { paths } = drawScene(buildPairScene({ typeId: "family" }));

    expect(paths[0].style).toEqual({ stroke: "#2ECC71", strokeWidth: 2, strokeOpacity: 1 });
  });

  test.each([
    ["#000000", "dark"],
    ["#FFFFFF", "light"],
  ])("a type coloured %s is visible in the %s theme", (colorHex, colorScheme) => {
    const people = buildPeopleAt({ Ana: [0, 0], Ben: [100, 0] });
    const connections = [buildConnection("ana", "ben", { typeId: "band" })];
    const typesById = { band: buildCustomType("Band", { colorHex }) };

    const { paths } = drawScene(buildScene({ people, connections, typesById, colorScheme }));

    expect(getContrastRatio(paths[0].style.stroke, colorHex)).toBeGreaterThanOrEqual(3);
  });

  test("a weak edge is dashed 6/6", () => {
    const { paths } = drawScene(buildPairScene({ strength: "weak" }));

    expect(paths[0].style.strokeDasharray).toEqual([6, 6]);
  });

  test("edges of one type and strength share a path", () => {
    const people = buildPeopleAt({ Ana: [0, 0], Ben: [100, 0], Cy: [0, 100] });
    const connections = [buildConnection("ana", "ben"), buildConnection("ana", "cy")];

    const { paths } = drawScene(buildScene({ people, connections }));

    expect(paths).toMatchObject([{ pathData: "M300 450L400 450M300 450L300 550" }]);
  });

  test("an edge between two distant people is clipped near the surface", () => {
    const scene = buildPairScene({}, { Ana: [-9000, 0], Ben: [9000, 0] });

    // The surface is 600 × 900, and the clip margin is 62.
    expect(joinPathData(drawScene(scene))).toBe("M-62 450L662 450");
  });

  test("the dashes of a clipped edge move with a pan", () => {
    const scene = buildPairScene({ strength: "weak" }, { Ana: [-9000, 0], Ben: [9000, 0] });
    const panDistance = 41;
    const [initialSegment] = parseSegments(joinPathData(drawScene(scene)));

    const [pannedSegment] = parseSegments(joinPathData(drawScene(scene, { x: panDistance })));

    const startOffset = pannedSegment.from.x + panDistance - initialSegment.from.x;
    expect(startOffset % (2 * WEAK_EDGE_DASH_LENGTH)).toBe(0);
  });

  test("a path that loses its dashes gets a new key", () => {
    const scene = buildScene(LARGE_DATASET);
    const dashedPath = drawScene(scene).paths.find(({ style }) => style.strokeDasharray);

    const { paths } = drawScene(scene, { zoom: 0.1 });

    expect(paths.map(({ key }) => key)).not.toContain(dashedPath.key);
  });

  test("a dense overview has no line wider than a pixel of a 3× display", () => {
    const { paths } = drawScene(buildScene(LARGE_DATASET), { zoom: 0.3 });

    const linePaths = paths.filter((path) => path.pathData.includes("L"));
    expect(linePaths).not.toHaveLength(0);
    expect(Math.max(...linePaths.map((path) => path.style.strokeWidth))).toBeLessThan(1 / 3);
  });

  test.each([
    ["omitted at 0.049×", 0.049, false, false],
    ["drawn at 0.05×", 0.05, false, true],
    ["drawn at 0.049× with a filter", 0.049, true, true],
  ])("the hairlines of a grouped network are %s", (_name, zoom, isFiltered, expectedResult) => {
    const dataset = generateDataset({
      personCount: 400,
      connectionCount: 1200,
      seed: 1,
      groupCount: 8,
    });

    const { paths } = drawScene(buildScene({ ...dataset, isFiltered }), { zoom });

    expect(paths.some(({ style }) => style.stroke && !style.strokeLinecap)).toBe(expectedResult);
  });

  test("the dragged node's edges and labels are omitted", () => {
    const scene = buildPairScene({ label: "cousin" });

    const drawing = drawScene(scene, { draggedNode: scene.nodes[0] });

    expect(drawing).toMatchObject({ paths: [], edgeLabels: [] });
  });

  test("path data has no NaN, Infinity or exponent for any positions", () => {
    const position = fc.array(fc.oneof(fc.double(), fc.integer({ min: -400, max: 400 })), {
      minLength: 2,
      maxLength: 2,
    });
    const zoomRange = fc.double({ min: 1e-6, max: 4, noNaN: true });

    fc.assert(
      fc.property(position, position, zoomRange, (Ana, Ben, zoom) => {
        const drawing = drawScene(buildPairScene({ strength: "weak" }, { Ana, Ben }), { zoom });

        expect(joinPathData(drawing)).toMatch(/^[MLh\d. -]*$/);
      }),
      { seed: 1 },
    );
  });
});

describe("labels", () => {
  test.each([
    ["show at 0.5×", { zoom: 0.5 }, 1],
    ["hide below 0.5×", { zoom: 0.49 }, 0],
    ["hide when they are switched off", { showLabels: false }, 0],
  ])("%s", (_name, options, expectedCount) => {
    const { edgeLabels } = drawScene(buildPairScene({ label: "cousin" }), options);

    expect(edgeLabels).toHaveLength(expectedCount);
  });

  test("are capped at 150", () => {
    const connections = LARGE_DATASET.connections.map((record) => ({ ...record, label: "gym" }));

    const drawing = drawScene(buildScene({ ...LARGE_DATASET, connections }), {
      zoom: 2,
      canvasSize: { width: 4000, height: 4000 },
    });

    expect(drawing.edgeLabels.length).toBeLessThanOrEqual(150);
  });
});

describe("nodes", () => {
  test("a person outside the surface has no view", () => {
    const scene = buildScene({ people: buildPeopleAt({ Ana: [0, 0], Ben: [500, 0] }) });

    expect(getViewNodes(drawScene(scene))).toEqual([scene.nodes[0]]);
  });

  test("beyond 150 views, the remaining nodes are dots", () => {
    const canvasSize = { width: 1000, height: 1000 };

    const drawing = drawScene(buildScene(LARGE_DATASET), { zoom: 0.4, canvasSize });

    const dotCount = joinPathData(drawing).split(DOT_SEGMENT).length - 1;
    expect(drawing.nodeViews).toHaveLength(150);
    expect(dotCount).toBe(LARGE_DATASET.people.length - 150);
  });

  test("people on the canvas get views before those in the margin", () => {
    const scene = buildScene(LARGE_DATASET);
    const viewport = { x: 0, y: 0, zoom: 0.35 };
    const isOnCanvas = (node) => containsPoint(getWorldBounds(viewport, SCENE_CANVAS_SIZE), node);

    const viewNodes = getViewNodes(drawScene(scene, viewport));

    const expectedCount = scene.nodes.filter(isOnCanvas).length;
    expect(viewNodes.filter(isOnCanvas)).toHaveLength(expectedCount);
  });

  test("a highlighted person without connections gets a name in the overview", () => {
    const emphasis = buildEmphasis({ personIds: ["person-399"] });

    const drawing = drawScene(buildScene({ ...LARGE_DATASET, emphasis }), { zoom: 0.1 });

    expect(getViewNodes(drawing).map((node) => node.person.id)).toEqual(["person-399"]);
  });

  test("a pan does not change which nodes are markers", () => {
    const scene = buildScene(LARGE_DATASET);
    const isInBothViews = ({ x }) => x > 0 && x < 500;
    const expectedNodes = getViewNodes(drawScene(scene, { zoom: 0.3 })).filter(isInBothViews);

    const markerNodes = getViewNodes(drawScene(scene, { zoom: 0.3, x: 500 }));

    expect(expectedNodes).not.toHaveLength(0);
    expect(markerNodes.filter(isInBothViews)).toEqual(expectedNodes);
  });
});
