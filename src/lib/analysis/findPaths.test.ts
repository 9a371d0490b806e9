import { buildConnection } from "@test/factories";

import { buildConnectionGraph } from "./connectionGraph";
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
  return findPaths(buildConnectionGraph(connections), "a", "z");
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
