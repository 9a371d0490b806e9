import * as fc from "fast-check";
import { UndirectedGraph } from "graphology";
import karateClub from "graphology-generators/social/karate-club";

import { CancellationError } from "@/utils/cancellation";
import { buildConnection, buildPerson } from "@test/factories";

import { computeInsights, includesDeletedPerson } from "./computeInsights";
import { findUnconnectedPairs } from "./unconnectedPairs";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 20 };

const KARATE_GRAPH = karateClub(UndirectedGraph);
const KARATE_PEOPLE = KARATE_GRAPH.mapNodes((id) => buildPerson("Member", { id }));
const KARATE_CONNECTIONS = KARATE_GRAPH.mapEdges((_key, _attributes, aId, bId) =>
  buildConnection(aId, bId),
);

function createPermutationArbitrary(items) {
  return fc.shuffledSubarray(items, { minLength: items.length });
}

function computeKarateModularity(groups) {
  const terms = groups.map(({ members }) => {
    const memberIds = members.map((member) => member.id);
    const neighborIds = memberIds.flatMap((id) => KARATE_GRAPH.neighbors(id));
    const internalDegree = neighborIds.filter((id) => memberIds.includes(id)).length;
    const totalDegree = 2 * KARATE_GRAPH.size;
    return internalDegree / totalDegree - (neighborIds.length / totalDegree) ** 2;
  });
  return terms.reduce((sum, term) => sum + term);
}

/** Each clique is a list of person ids. `detailsById` overrides the fields of some people. */
function analyzeCliques(cliques, detailsById = {}) {
  const personIds = [...new Set(cliques.flat())];
  const people = personIds.map((id) => buildPerson(id, detailsById[id]));
  const pairs = cliques.flatMap((clique) => findUnconnectedPairs([], clique));
  return computeInsights(
    people,
    pairs.map(({ aId, bId }) => buildConnection(aId, bId)),
  );
}

/** Each word of `text` is a clique of one-letter person ids. */
function parseCliques(text) {
  return text.split(" ").map((word) => [...word]);
}

function joinIds(people) {
  return people.map((person) => person.id).join("");
}

describe("groups", () => {
  test("reach a modularity of 0.41 on Zachary's karate club, whatever the ids", async () => {
    const property = fc.asyncProperty(
      createPermutationArbitrary(KARATE_CONNECTIONS),
      async (permutation) => {
        const connections = permutation.map((edge, index) => ({ ...edge, id: `${index}` }));

        const { groups } = await computeInsights(KARATE_PEOPLE, connections);

        expect(computeKarateModularity(groups)).toBeGreaterThanOrEqual(0.41);
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test("are sorted by size, and start with their best-connected member", async () => {
    const { groups } = await analyzeCliques(parseCliques("abc wxyz cz"));

    expect(groups.map((group) => joinIds(group.members))).toEqual(["zwxy", "cab"]);
  });

  test("are named by the workplace that most members share", async () => {
    const detailsById = { a: { workplace: "Acme" }, b: { workplace: "ACME" } };

    const { groups } = await analyzeCliques(parseCliques("abc"), detailsById);

    expect(groups).toMatchObject([{ name: "Acme" }]);
  });

  test("are otherwise named by their best-connected member", async () => {
    const detailsById = { a: { workplace: "Acme" }, c: { name: "Cleo Diaz" } };

    const { groups } = await analyzeCliques(parseCliques("ac bc"), detailsById);

    expect(groups).toMatchObject([{ name: "Around Cleo" }]);
  });

  test("at the same workplace get distinct names", async () => {
    const detailsById = Object.fromEntries([..."abxy"].map((id) => [id, { workplace: "Acme" }]));

    const { groups } = await analyzeCliques(parseCliques("ab xy"), detailsById);

    expect(groups).toMatchObject([{ name: "Acme, around a" }, { name: "Acme, around x" }]);
  });
});

test("key people are ranked by the number of groups that they link", async () => {
  const { keyPeople } = await analyzeCliques(parseCliques("abcd klmn wxyz ka kw"));

  expect(keyPeople.map(({ person, groupCount }) => [person.id, groupCount])).toEqual([
    ["k", 3],
    ["a", 2],
    ["w", 2],
  ]);
});

describe("suggested pairs", () => {
  test("are unconnected, and have at least two mutual connections", async () => {
    const { suggestedPairs } = await analyzeCliques(parseCliques("axy bxy bc"));

    expect(
      suggestedPairs.map((pair) => [joinIds(pair.people), joinIds(pair.mutualPeople)]),
    ).toEqual([["ba", "xy"]]);
  });

  test("are the 20 pairs with the most mutual connections", async () => {
    const expectedCounts = findUnconnectedPairs(KARATE_CONNECTIONS, KARATE_GRAPH.nodes())
      .map(({ aId, bId }) =>
        KARATE_GRAPH.filterNeighbors(aId, (id) => KARATE_GRAPH.hasEdge(id, bId)),
      )
      .map((mutualIds) => mutualIds.length)
      .sort((first, second) => second - first)
      .slice(0, 20);

    const { suggestedPairs } = await computeInsights(KARATE_PEOPLE, KARATE_CONNECTIONS);

    expect(suggestedPairs.map((pair) => pair.mutualPeople.length)).toEqual(expectedCounts);
  });

  test.each([
    [100, true],
    [101, false],
  ])("count an intermediary of degree %i: %s", async (degree, isCounted) => {
    const leafEdges = Array.from({ length: degree - 2 }, (_, index) => ["x", `leaf ${index}`]);

    const { suggestedPairs } = await analyzeCliques([...parseCliques("ax bx ay by"), ...leafEdges]);

    expect(suggestedPairs.some((pair) => joinIds(pair.people) === "ab")).toBe(isCounted);
  });
});

test("a network without connections has only unconnected people", async () => {
  const insights = await analyzeCliques(parseCliques("b a"));

  expect(insights).toMatchObject({
    groups: [],
    keyPeople: [],
    suggestedPairs: [],
    unconnectedPeople: [{ id: "a" }, { id: "b" }],
  });
});

test("the result does not depend on the row order, even when names are equal", async () => {
  const expectedInsights = await computeInsights(KARATE_PEOPLE, KARATE_CONNECTIONS);

  const property = fc.asyncProperty(
    createPermutationArbitrary(KARATE_PEOPLE),
    createPermutationArbitrary(KARATE_CONNECTIONS),
    async (people, connections) => {
      expect(await computeInsights(people, connections)).toEqual(expectedInsights);
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  ["an added person", "abcd", false],
  ["a deleted person without connections", "ab", true],
  ["one deleted and one added person", "acd", true],
])("includesDeletedPerson with %s (%s) is %s", async (_description, currentIds, expectedResult) => {
  const insights = await analyzeCliques(parseCliques("ab c"));
  const currentPeople = [...currentIds].map((id) => buildPerson(id));

  expect(includesDeletedPerson(insights, currentPeople)).toBe(expectedResult);
});

test("an aborted signal cancels the computation", async () => {
  const result = computeInsights(KARATE_PEOPLE, KARATE_CONNECTIONS, {
    signal: AbortSignal.abort(),
  });

  await expect(result).rejects.toThrow(CancellationError);
});
