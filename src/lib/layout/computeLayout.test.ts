import * as fc from "fast-check";

import { MIN_NODE_DISTANCE } from "@/lib/graph/metrics";
import { CancellationError } from "@/utils/cancellation";
import {
  addLinkedNode,
  createChainEdges,
  createCoincidentPositions,
  createCycleEdges,
  createTreeEdges,
  createImportedPositions,
  generateLayoutInput,
} from "@test/layoutInputs";
import {
  countEdgeCrossings,
  countEdgesThroughNodes,
  getFitZoom,
  getMeanDisplacement,
  getMinDistance,
  getMinScreenDistance,
  getStress,
} from "@test/layoutQuality";

import { computeLayout } from "./computeLayout";
import { getCentroid, getMeanRadius } from "./points";

function createRange(length) {
  return Array.from({ length }, (_, index) => index);
}

function createStarEdges(nodeCount) {
  return createRange(nodeCount - 1).map((index) => [0, index + 1]);
}

function createCliqueEdges(nodeCount) {
  return createRange(nodeCount).flatMap((first) =>
    createRange(first).map((second) => [first, second]),
  );
}

describe("input", () => {
  test("an empty graph gives no positions", async () => {
    expect(await computeLayout([], [])).toEqual([]);
  });

  test("a single node keeps its position", async () => {
    expect(await computeLayout([{ x: 3, y: 4 }], [])).toEqual([{ x: 3, y: 4 }]);
  });

  test("equal input gives equal output", async () => {
    const { positions, edges } = generateLayoutInput(12, 18);

    expect(await computeLayout(positions, edges)).toEqual(await computeLayout(positions, edges));
  });

  test("the input positions are not changed", async () => {
    const positions = createImportedPositions(5);

    await computeLayout(positions, createStarEdges(5));

    expect(positions).toEqual(createImportedPositions(5));
  });

  test("self-edges and repeated edges have no effect", async () => {
    const positions = createImportedPositions(5);
    const edges = createStarEdges(5);

    const layout = await computeLayout(positions, [...edges, [2, 2], [0, 1], [1, 0]]);

    expect(layout).toEqual(await computeLayout(positions, edges));
  });

  test("an edge to a missing node is rejected", async () => {
    const result = computeLayout(createImportedPositions(2), [[0, 2]]);

    await expect(result).rejects.toThrow("Edge [0,2] has an index outside the 2 positions");
  });
});

describe("minimum distance", () => {
  test.each([
    ["unlinked nodes on one point", createCoincidentPositions(60), []],
    ["a star", createCoincidentPositions(120), createStarEdges(120)],
    ["a small clique", createCoincidentPositions(8), createCliqueEdges(8)],
    ["a large clique", createCoincidentPositions(40), createCliqueEdges(40)],
    ["nodes on a line", createRange(60).map((x) => ({ x, y: 0 })), createCycleEdges(60)],
    ["two distant groups", createRange(60).map((index) => ({ x: (index % 2) * 1e9, y: 0 })), []],
  ])("holds for %s", async (_, positions, edges) => {
    const layout = await computeLayout(positions, edges);

    expect(getMinDistance(layout)).toBeGreaterThanOrEqual(MIN_NODE_DISTANCE);
  });

  test("holds, with finite coordinates, for any positions, edges and groups", async () => {
    const coordinate = fc.oneof(fc.double(), fc.integer(), fc.constantFrom(0, NaN, Infinity));
    const graph = fc.integer({ min: 2, max: 60 }).chain((nodeCount) =>
      fc.record({
        positions: fc.array(fc.record({ x: coordinate, y: coordinate }), {
          minLength: nodeCount,
          maxLength: nodeCount,
        }),
        edges: fc.array(fc.tuple(fc.nat(nodeCount - 1), fc.nat(nodeCount - 1))),
        groupIndexes: fc.array(fc.option(fc.nat(5), { nil: undefined }), { size: "large" }),
      }),
    );

    await fc.assert(
      fc.asyncProperty(graph, async ({ positions, edges, groupIndexes }) => {
        const layout = await computeLayout(positions, edges, { groupIndexes });

        expect(layout.every(({ x, y }) => Number.isFinite(x) && Number.isFinite(y))).toBe(true);
        expect(getMinDistance(layout)).toBeGreaterThanOrEqual(MIN_NODE_DISTANCE);
      }),
      { seed: 1, numRuns: 20 },
    );
  });
});

describe("large graphs", () => {
  test.each([
    [150, 0.2],
    [500, 0.1],
  ])("%i nodes fit a phone at zoom %d", async (nodeCount, minZoom) => {
    const { positions, edges } = generateLayoutInput(nodeCount, 3 * nodeCount);

    const layout = await computeLayout(positions, edges);

    expect(getFitZoom(layout)).toBeGreaterThanOrEqual(minZoom);
  });

  test("distances follow the hop counts", async () => {
    const { positions, edges } = generateLayoutInput(100, 300);

    const layout = await computeLayout(positions, edges);

    expect(getStress(layout, edges)).toBeLessThan(getStress(positions, edges) / 2);
  });

  test("a distant outlier does not enlarge the layout", async () => {
    const positions = [...createImportedPositions(99), { x: 1e7, y: 0 }];

    const layout = await computeLayout(positions, []);

    expect(getFitZoom(layout)).toBeGreaterThanOrEqual(0.2);
  });
});

describe("small graphs", () => {
  test.each([
    ["no edges", []],
    ["a chain", createChainEdges(30)],
    ["a tree", createTreeEdges(30)],
    ["a star", createStarEdges(30)],
    ["a clique", createCliqueEdges(30)],
    ["communities", generateLayoutInput(30, 60).edges],
  ])("30 fitted nodes with %s are 52 pt apart on screen", async (_, edges) => {
    const layout = await computeLayout(createImportedPositions(30), edges);

    expect(getMinScreenDistance(layout)).toBeGreaterThanOrEqual(52);
  });

  test("no edge passes through an unrelated node", async () => {
    const { positions, edges } = generateLayoutInput(15, 26);

    const layout = await computeLayout(positions, edges);

    expect(countEdgesThroughNodes(layout, edges)).toBe(0);
  });

  test.each([
    ["chain", createChainEdges],
    ["cycle", createCycleEdges],
    ["tree", createTreeEdges],
  ])("no %s of 4 to 40 nodes ends with a crossing", async (_, createEdges) => {
    for (let nodeCount = 4; nodeCount <= 40; nodeCount += 3) {
      const edges = createEdges(nodeCount);

      const layout = await computeLayout(createImportedPositions(nodeCount), edges);

      expect([nodeCount, countEdgeCrossings(layout, edges)]).toEqual([nodeCount, 0]);
    }
  });

  test("a cycle that has converged to a figure of eight loses its crossing", async () => {
    const edges = createCycleEdges(16);
    const angles = createRange(16).map((index) => ((index + 0.5) * Math.PI) / 8);
    const positions = angles.map((angle) => ({
      x: 200 * Math.sin(2 * angle),
      y: 400 * Math.sin(angle),
    }));

    const layout = await computeLayout(positions, edges);

    expect(countEdgeCrossings(layout, edges)).toBe(0);
  });

  test("15 nodes fit a phone at a zoom that shows labels", async () => {
    const { positions, edges } = generateLayoutInput(15, 22);

    const layout = await computeLayout(positions, edges);

    expect(getFitZoom(layout)).toBeGreaterThan(0.5);
  });
});

describe.each([
  [15, 22],
  [100, 300],
])("a later run on %i nodes and %i edges", (nodeCount, edgeCount) => {
  const { positions, edges } = generateLayoutInput(nodeCount, edgeCount);
  let firstLayout;

  beforeAll(async () => {
    firstLayout = await computeLayout(positions, edges);
  });

  test("moves the other nodes little after a node is added", async () => {
    const extendedInput = addLinkedNode(firstLayout, edges);

    const layout = await computeLayout(extendedInput.positions, extendedInput.edges);

    expect(getMeanDisplacement(firstLayout, layout)).toBeLessThan(MIN_NODE_DISTANCE);
  });

  test("keeps the size of the layout", async () => {
    let layout = firstLayout;

    for (let run = 0; run < 4; run++) layout = await computeLayout(layout, edges);

    expect(getMeanRadius(layout) / getMeanRadius(firstLayout)).toBeCloseTo(1, 1);
  });

  test("keeps the centroid", async () => {
    const movedLayout = firstLayout.map(({ x, y }) => ({ x: x + 5000, y: y - 700 }));
    const { x, y } = getCentroid(movedLayout);

    const layout = await computeLayout(movedLayout, edges);

    expect(getCentroid(layout)).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
  });
});

test("an aborted signal cancels the layout", async () => {
  const controller = new AbortController();
  controller.abort();

  const result = computeLayout(createImportedPositions(5), [], { signal: controller.signal });

  await expect(result).rejects.toThrow(CancellationError);
});
