import { groupConnectionsByPerson } from "@/lib/model/connections";
import { buildConnection } from "@test/factories";
import { parseRoles } from "@test/roleConnections";

import { findPaths } from "./findPaths";

/** In `edgeList`, "a=b" is a strong connection and "a-b" is a weak one. */
function parseConnections(edgeList) {
  return edgeList
    .split(" ")
    .map(([aId, symbol, bId]) =>
      buildConnection(aId, bId, { strength: symbol === "=" ? "strong" : "weak" }),
    );
}

function findPathsFromAToZ(connections) {
  return findPaths(groupConnectionsByPerson(connections), "a", "z");
}

test.each([
  [
    "two strong steps are preferred to one weak step",
    "a-z a=b b=z",
    { strongest: "abz", shortest: "az" },
  ],
  ["one weak step is preferred to four strong steps", "a-z a=b b=c c=d d=z", { strongest: "az" }],
  ["of two equally strong paths the shorter is returned", "a=b b=c c=z a-z", { strongest: "az" }],
  ["an equally short, weaker path is omitted", "a-b b=z a=c c=z", { strongest: "acz" }],
  [
    "of two equally short paths the stronger is returned",
    "a-b b-z a-c c=z a=d d=e e=z",
    { strongest: "adez", shortest: "acz" },
  ],
  ["separate components have no path", "a=b y=z", {}],
  ["a person without connections has no path", "a=b", {}],
])("%s", (_description, edgeList, expectedPaths) => {
  const paths = findPathsFromAToZ(parseConnections(edgeList));

  const entries = paths.map(({ kind, personIds }) => [kind, personIds.join("")]);
  expect(entries).toEqual(Object.entries(expectedPaths));
});

test("a path lists its connections from source to target, whatever their direction", () => {
  const connections = parseConnections("b=a z-b");

  const [path] = findPathsFromAToZ(connections);

  expect(path.connections).toEqual(connections);
});

test("the choice among equal paths does not depend on the row order", () => {
  const connections = parseConnections("a=b b=z a=c c=z");

  expect(findPathsFromAToZ(connections.toReversed())).toEqual(findPathsFromAToZ(connections));
});

test.each([
  ["the kinship path precedes a stronger one", "p>a,z a-z", { kinship: "apz", strongest: "az" }],
  ["an equally strong path is omitted", "p>a,z a-b b-z", { kinship: "apz" }],
  ["a chain of four terms is a kinship", "a=b b~c c=d d~z", { kinship: "abcdz" }],
  ["a chain of five terms is not a kinship", "a=b b~c c=d d~e e=z", { strongest: "abcdez" }],
  [
    "connected people have a kinship of two terms",
    "a=b b~z a-z",
    { kinship: "abz", strongest: "az" },
  ],
  ["connected people have no kinship of three terms", "a=b b~c c=z a-z", { strongest: "az" }],
])("with roles, %s", (_description, statements, expectedPaths) => {
  const paths = findPathsFromAToZ(parseRoles(statements));

  const entries = paths.map(({ kind, personIds }) => [kind, personIds.join("")]);
  expect(entries).toEqual(Object.entries(expectedPaths));
});
