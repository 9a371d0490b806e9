import { buildConnection, buildContent, buildGroup, buildPerson } from "@test/factories";

import { describeSubset } from "./describeSubset";
import { extractSubset } from "./extractSubset";

const NO_FILTER = { typeIds: [], isStrongOnly: false };
const STRONG_FILTER = { typeIds: [], isStrongOnly: true };

const content = buildContent({
  people: [
    buildPerson("Ana", { groupIds: ["acme", "choir"] }),
    ...["Ben", "Cleo", "Dan"].map((name) => buildPerson(name)),
  ],
  connections: [
    buildConnection("ana", "ben", { strength: "weak" }),
    buildConnection("ben", "cleo"),
    buildConnection("cleo", "dan"),
  ],
  groups: [buildGroup("Acme"), buildGroup("Choir")],
});

function buildEmphasis(personIds, connectionIds, groupId) {
  const subgraph = { personIds: new Set(personIds), connectionIds: new Set(connectionIds) };
  return { selectedPersonIds: [], subgraph, groupId };
}

function listIds({ people, connections }) {
  return [...people, ...connections].map(({ id }) => id);
}

const pathEmphasis = buildEmphasis(["ana", "ben", "cleo"], ["ana-ben", "ben-cleo"]);

test("a highlight leaves out everyone else", () => {
  const subset = extractSubset(content, pathEmphasis, NO_FILTER);

  expect(listIds(subset)).toEqual(["ana", "ben", "cleo", "ana-ben", "ben-cleo"]);
});

test("a filter leaves out the people without a matching connection", () => {
  const subset = extractSubset(content, undefined, STRONG_FILTER);

  expect(listIds(subset)).toEqual(["ben", "cleo", "dan", "ben-cleo", "cleo-dan"]);
});

test("a highlight and a filter keep only what is in both", () => {
  const subset = extractSubset(content, pathEmphasis, STRONG_FILTER);

  expect(listIds(subset)).toEqual(["ben", "cleo", "ben-cleo"]);
});

test("a member of several groups is drawn in the highlighted one", () => {
  const { people } = extractSubset(content, buildEmphasis(["ana"], [], "choir"), NO_FILTER);

  expect(people).toMatchObject([{ id: "ana", groupIds: ["choir"] }]);
});

test.each([
  [NO_FILTER, "From Ana to Cleo"],
  [STRONG_FILTER, "Strong only"],
])(
  "the description names only people in the subset, with the filter %j",
  (filter, expectedText) => {
    const highlight = { kind: "path", sourceId: "ana", targetId: "cleo", pathIndex: 0 };
    const subset = extractSubset(content, pathEmphasis, filter);

    expect(describeSubset(subset, highlight, filter, {})).toBe(expectedText);
  },
);
