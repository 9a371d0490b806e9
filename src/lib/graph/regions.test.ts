import * as fc from "fast-check";

import { buildGroup, buildPerson } from "@test/factories";
import { buildEmphasis, buildScene, drawScene } from "@test/scenes";

import { getDistance } from "./geometry";
import { isInsideHull } from "./hull";

const GROUPS = [buildGroup("Acme"), buildGroup("Choir", { colorHex: "#14B8A6" })];
const SQUARE = [
  [0, 0],
  [130, 0],
  [0, 130],
  [130, 130],
];

function buildMembers(positions, groupIds) {
  return positions.map(([x, y]) => buildPerson(`${groupIds.join()} ${x} ${y}`, { x, y, groupIds }));
}

function getHulls(...people) {
  return buildScene({ people: people.flat(), groups: GROUPS }).regions[0].hulls;
}

test("members who are together share one hull", () => {
  expect(getHulls(buildMembers(SQUARE, ["acme"]))).toHaveLength(1);
});

test("a member who is far away gets a hull of their own, after the main one", () => {
  const hulls = getHulls(buildMembers([[2000, 0], ...SQUARE], ["acme"]));

  expect(hulls.map(({ sides }) => sides.length)).toEqual([4, 0]);
});

test("a member who is moved past a non-member leaves the main hull", () => {
  const hulls = getHulls(
    buildMembers([...SQUARE, [400, 65]], ["acme"]),
    buildMembers([[270, 65]], []),
  );

  expect(hulls).toHaveLength(2);
});

test("a member who is drawn in another group does not divide the hull", () => {
  const hulls = getHulls(
    buildMembers(SQUARE, ["acme"]),
    buildMembers([[65, 65]], ["choir", "acme"]),
  );

  expect(hulls).toHaveLength(1);
});

describe("for any positions and memberships", () => {
  const coordinate = fc.integer({ min: -5, max: 5 }).map((index) => 100 * index);
  const sceneArbitrary = fc
    .array(
      fc.record({
        x: coordinate,
        y: coordinate,
        groupIds: fc.constantFrom([], ["acme"], ["choir"]),
      }),
      { maxLength: 40, size: "max" },
    )
    .map((records) =>
      buildScene({
        people: records.map((record, index) => buildPerson(`P${index}`, record)),
        groups: GROUPS,
      }),
    );

  function assertForRegions(checkRegion) {
    fc.assert(
      fc.property(sceneArbitrary, ({ regions, nodes }) => {
        for (const { group, hulls } of regions) {
          checkRegion(group, nodes, (node) => hulls.some((hull) => isInsideHull(node, hull)));
        }
      }),
      { seed: 1 },
    );
  }

  test("a region covers all its members", () => {
    assertForRegions(({ members }, _nodes, isCovered) =>
      expect(members.every(isCovered)).toBe(true),
    );
  });

  test("a region covers no non-member who stands apart from the members", () => {
    assertForRegions(({ members }, nodes, isCovered) => {
      const isApart = (node) => members.every((member) => getDistance(member, node) > 0);

      expect(nodes.filter(isApart).some(isCovered)).toBe(false);
    });
  });
});

describe("the drawing", () => {
  const people = [
    ...buildMembers(
      [
        [-130, 0],
        [0, 0],
      ],
      ["acme"],
    ),
    ...buildMembers([[200, 0]], ["choir"]),
  ];

  test("outlines two members at a distance of 64, with round ends", () => {
    const { paths } = drawScene(buildScene({ people, groups: GROUPS }));

    expect(paths[0].pathData).toBe(
      "M170 514L300 514A64 64 0 0 0 300 386L170 386A64 64 0 0 0 170 514Z",
    );
  });

  test("fills a region with its group's colour at 18%", () => {
    const { paths } = drawScene(buildScene({ people, groups: GROUPS }));

    expect(paths[1].style).toEqual({ fill: "#14B8A6", fillOpacity: 0.18 });
  });

  test("names only the highlighted group", () => {
    const emphasis = buildEmphasis({ personIds: [people[2].id], groupId: "choir" });

    const { groupNames } = drawScene(buildScene({ people, groups: GROUPS, emphasis }));

    expect(groupNames.map(({ text }) => text)).toEqual(["Choir"]);
  });
});

test.each([0.4, 0.6, 1, 2])("a group of one below a name is named at zoom %d", (zoom) => {
  const people = [...buildMembers([[0, 0]], ["acme"]), ...buildMembers([[0, -110]], [])];
  const scene = buildScene({ people, groups: GROUPS });

  expect(drawScene(scene, { zoom }).groupNames).toHaveLength(1);
});

test("the name of a group at the side of the canvas stays on it", () => {
  const people = [...buildMembers([[-320, 0]], ["acme"]), ...buildMembers([[-320, -100]], [])];

  const { groupNames } = drawScene(buildScene({ people, groups: GROUPS }), { zoom: 0.5 });

  expect(groupNames[0].bounds.x).toBeGreaterThanOrEqual(-400);
});

test.each([
  [0.5, 2],
  [0.2, 1],
])("at zoom %d, a group with one distant member has %i outlines", (zoom, expectedCount) => {
  const people = buildMembers([[-550, -800], ...SQUARE], ["acme"]);

  const { paths } = drawScene(buildScene({ people, groups: GROUPS }), { zoom });

  expect(paths[0].pathData.match(/M/g)).toHaveLength(expectedCount);
});
