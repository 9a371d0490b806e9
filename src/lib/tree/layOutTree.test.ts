import { createSeededRandom } from "@/utils/random";
import { NETWORK_ID } from "@test/factories";
import { parseRoles } from "@test/roleConnections";
import {
  countCardCollisions,
  countCrossings,
  countOverlappingLines,
  traceConnectors,
} from "@test/treeGeometry";

import { CARD_HEIGHT, PARTNER_GAP } from "./dimensions";
import { layOutTree } from "./layOutTree";
import { EXTENDED_FAMILY_NETWORK } from "../../../dev/samples/extendedFamilyNetwork";
import { generateFamilyRoles, generateWorkRoles } from "../../../dev/samples/randomRoles";

function layOutConnections(connections) {
  return layOutTree([...new Set(connections.flatMap(({ aId, bId }) => [aId, bId]))], connections);
}

function layOutStatements(statements) {
  const layout = layOutConnections(parseRoles(statements));
  return { layout, ...Object.fromEntries(layout.cards.map((card) => [card.personId, card])) };
}

function shuffleItems(items, seed) {
  const getRandom = createSeededRandom(seed);
  return items
    .map((item) => [getRandom(), item])
    .sort(([first], [second]) => first - second)
    .map(([, item]) => item);
}

test("a single person has a card and no line", () => {
  expect(layOutTree(["me"], [])).toMatchObject({ cards: [{ personId: "me" }], lines: [] });
});

test("generations run in columns from the left", () => {
  const { gran, mum, aunt, me } = layOutStatements("gran>mum,aunt mum>me");

  expect([gran.x < mum.x, mum.x === aunt.x, mum.x < me.x]).toEqual([true, true, true]);
});

test("a person is adjacent to a partner and a former partner", () => {
  const { me, wife, ex } = layOutStatements("me=wife me/ex p>me,a,b");

  expect([wife, ex].map(({ y }) => Math.abs(y - me.y))).toEqual(
    Array(2).fill(CARD_HEIGHT + PARTNER_GAP),
  );
});

test("of three partners, the current one is adjacent", () => {
  const { me, wife } = layOutStatements("me/a,b me=wife");

  expect(Math.abs(wife.y - me.y)).toBe(CARD_HEIGHT + PARTNER_GAP);
});

test("only the line between former partners has a slash", () => {
  const { layout, me, ex } = layOutStatements("me=wife me/ex");

  expect(layout.slashes).toEqual([{ x: me.x, y: (me.y + ex.y) / 2 }]);
});

test("half-siblings hang from their own parents", () => {
  const { layout } = layOutStatements("me=wife me/ex me,wife>a me,ex>b me>c");

  expect(traceConnectors(layout)).toEqual(
    expect.arrayContaining([
      { role: "parent", leftIds: ["me", "wife"], rightIds: ["a"] },
      { role: "parent", leftIds: ["ex", "me"], rightIds: ["b"] },
      { role: "parent", leftIds: ["me"], rightIds: ["c"] },
    ]),
  );
});

test("siblings with a shared parent get no bracket", () => {
  const { layout } = layOutStatements("mum>a,b a~b");

  expect(traceConnectors(layout)).toEqual([
    { role: "parent", leftIds: ["mum"], rightIds: ["a", "b"] },
  ]);
});

test("siblings without parents share one bracket", () => {
  const { layout } = layOutStatements("a~b,c");

  expect(traceConnectors(layout)).toEqual([
    { role: "sibling", leftIds: [], rightIds: ["a", "b", "c"] },
  ]);
});

test("children keep the order in which they were added", () => {
  const { layout } = layOutStatements("mum>c,a,b");

  expect(layout.cards.map(({ personId }) => personId)).toEqual(["mum", "c", "a", "b"]);
});

describe("the family of 25", () => {
  const symbols = { parent: ">", sibling: "~", partner: "=", formerPartner: "/" };
  const connections = parseRoles(
    EXTENDED_FAMILY_NETWORK.roles.map(([aId, role, bId]) => aId + symbols[role] + bId).join(" "),
  );
  const layouts = Array.from({ length: 40 }, (_, seed) =>
    layOutConnections(shuffleItems(connections, seed)),
  );

  test("has no crossing, in whatever order it was entered", () => {
    expect(Math.max(...layouts.map(countCrossings))).toBe(0);
  });

  test("fits 374 × 590 at a scale of 0.8, in whatever order it was entered", () => {
    const scales = layouts.map(({ width, height }) => Math.min(374 / width, 590 / height));

    expect(Math.min(...scales)).toBeGreaterThanOrEqual(0.8);
  });
});

function generateCases(generateRoles, personCount, seedCount) {
  const people = Array.from({ length: personCount }, (_, index) => ({
    id: `p${index}`,
    networkId: NETWORK_ID,
  }));
  return Array.from({ length: seedCount }, (_, seed) => generateRoles(people, seed * 7919));
}

describe.each([
  ["cousins who are partners", [parseRoles("g,h>a,b a>c b>d c=d c,d>e")]],
  ["three partners with children", [parseRoles("me/a,b me=c me,a>d me,b>e me,c>f")]],
  ["partners of different generations", [parseRoles("g>a,b a>c b=c b,c>d")]],
  ["a partner of both a parent and their child", [parseRoles("a>b a/c b=c")]],
  ["three parents", [parseRoles("a=b a,b,c>d")]],
  ["a manager who also manages the report's manager", [parseRoles("a^b,c b^c,d")]],
  ["irregular families of 25", generateCases(generateFamilyRoles, 25, 60)],
  ["irregular families of 150", generateCases(generateFamilyRoles, 150, 10)],
  ["organisations with second managers", generateCases(generateWorkRoles, 150, 5)],
])("with %s", (_description, cases) => {
  const layouts = cases.map(layOutConnections);

  test("no card covers a card or a line", () => {
    expect(layouts.map(countCardCollisions)).toEqual(cases.map(() => 0));
  });

  test("no line runs along another", () => {
    expect(layouts.map(countOverlappingLines)).toEqual(cases.map(() => 0));
  });

  test("the lines lead from each person to exactly their parents or managers", () => {
    const drawnPairs = layouts.map((layout) =>
      traceConnectors(layout)
        .flatMap(({ leftIds, rightIds }) =>
          leftIds.flatMap((aId) => rightIds.map((bId) => `${aId}>${bId}`)),
        )
        .sort(),
    );

    expect(drawnPairs).toEqual(
      cases.map((connections) =>
        connections
          .filter(({ fromPersonId }) => fromPersonId)
          .map(({ aId, bId }) => `${aId}>${bId}`)
          .sort(),
      ),
    );
  });

  test("a line joins each pair of partners", () => {
    const isPartnership = ({ role }) => role === "partner" || role === "formerPartner";
    const drawnPairs = layouts.map((layout) =>
      traceConnectors(layout)
        .filter(isPartnership)
        .map(({ rightIds }) => rightIds.join())
        .sort(),
    );

    expect(drawnPairs).toEqual(
      cases.map((connections) =>
        connections
          .filter(isPartnership)
          .map(({ aId, bId }) => [aId, bId].sort().join())
          .sort(),
      ),
    );
  });
});
