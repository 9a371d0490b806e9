import * as fc from "fast-check";
import { UndirectedGraph } from "graphology";
import karateClub from "graphology-generators/social/karate-club";

import { CancellationError } from "@/utils/cancellation";
import { buildConnection, buildPerson } from "@test/factories";
import { analyzeCliques, analyzeRecords, joinIds, parseCliques } from "@test/insights";

import { includesDeletedPerson } from "./computeInsights";
import { findUnconnectedPairs } from "./unconnectedPairs";
import { generateDataset } from "../../../dev/samples/generateDataset";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 20 };

const KARATE_GRAPH = karateClub(UndirectedGraph);
const KARATE_PEOPLE = KARATE_GRAPH.mapNodes((id) => buildPerson(`Member ${id}`, { id }));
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

function analyzeKarateClub(people = KARATE_PEOPLE, connections = KARATE_CONNECTIONS) {
  return analyzeRecords({ people, connections });
}

test("suggested groups reach a modularity of 0.41 on Zachary's karate club", async () => {
  const { suggestedGroups } = await analyzeKarateClub();

  expect(computeKarateModularity(suggestedGroups)).toBeGreaterThanOrEqual(0.41);
});

describe("key people", () => {
  async function listKeyPersonIds(cliques, detailsById?) {
    const { keyPeople } = await analyzeCliques(cliques, detailsById);
    return keyPeople.map(({ person }) => person.id);
  }

  test("are the member of two cliques of 12, and the only link to a club of 5", async () => {
    const createIds = (prefix, length) => Array.from({ length }, (_, index) => prefix + index);
    const cliques = [
      ["pat", ...createIds("colleague ", 11)],
      ["pat", ...createIds("friend ", 11)],
      ["pat", "xavier"],
      ["xavier", ...createIds("member ", 4)],
    ];

    expect(await listKeyPersonIds(cliques)).toEqual(["pat", "xavier"]);
  });

  test("omit those who are only one of several ways between one pair", async () => {
    expect(await listKeyPersonIds(parseCliques("axyz bxyz"))).toEqual([]);
  });

  test("omit the person with isMe", async () => {
    expect(await listKeyPersonIds(parseCliques("am mb bc"), { m: { isMe: true } })).toEqual(["b"]);
  });

  test("have the fraction of all paths that pass through them", async () => {
    const { keyPeople } = await analyzeCliques(parseCliques("xa xb xc"));

    expect(keyPeople).toMatchObject([{ connectionCount: 3, pathRatio: 3 / 6 }]);
  });
});

describe("suggested pairs", () => {
  test("are unconnected, and have at least two mutual connections", async () => {
    const { suggestedPairs } = await analyzeCliques(parseCliques("axy bxy bc"));

    expect(
      suggestedPairs.map((pair) => [joinIds(pair.people), joinIds(pair.mutualPeople)]),
    ).toEqual([["ba", "xy"]]);
  });

  test("do not count the person with isMe as a mutual contact", async () => {
    const { suggestedPairs } = await analyzeCliques(parseCliques("axm bxm"), { m: { isMe: true } });

    expect(suggestedPairs).toEqual([]);
  });

  test("are the 20 pairs with the most mutual connections", async () => {
    const expectedCounts = findUnconnectedPairs(KARATE_CONNECTIONS, KARATE_GRAPH.nodes())
      .map(({ aId, bId }) =>
        KARATE_GRAPH.filterNeighbors(aId, (id) => KARATE_GRAPH.hasEdge(id, bId)),
      )
      .map((mutualIds) => mutualIds.length)
      .sort((first, second) => second - first)
      .slice(0, 20);

    const { suggestedPairs } = await analyzeKarateClub();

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
    suggestedGroups: [],
    keyPeople: [],
    suggestedPairs: [],
    unconnectedPeople: [{ id: "a" }, { id: "b" }],
  });
});

test("the rankings do not depend on the row order", async () => {
  const { content: _content, ...expectedInsights } = await analyzeKarateClub();

  const property = fc.asyncProperty(
    createPermutationArbitrary(KARATE_PEOPLE),
    createPermutationArbitrary(KARATE_CONNECTIONS),
    async (people, connections) => {
      expect(await analyzeKarateClub(people, connections)).toMatchObject(expectedInsights);
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});

test("a copy of a large network, with other ids, gets the same rankings", async () => {
  const dataset = generateDataset({ personCount: 1000, connectionCount: 3000, seed: 1 });
  const reverseText = (id) => [...id].reverse().join("");
  const copy = {
    people: dataset.people.map((person) => ({ ...person, id: reverseText(person.id) })).reverse(),
    connections: dataset.connections.map(({ aId, bId }) =>
      buildConnection(reverseText(aId), reverseText(bId)),
    ),
  };
  const summarizeInsights = ({ keyPeople, suggestedGroups }) => [
    keyPeople.map(({ person, pathRatio }) => [person.name, pathRatio]),
    suggestedGroups.map(({ name, members }) => [name, members.length]),
  ];

  const expectedSummary = summarizeInsights(await analyzeRecords(dataset));

  expect(summarizeInsights(await analyzeRecords(copy))).toEqual(expectedSummary);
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
  const result = analyzeRecords({ people: KARATE_PEOPLE }, { signal: AbortSignal.abort() });

  await expect(result).rejects.toThrow(CancellationError);
});
