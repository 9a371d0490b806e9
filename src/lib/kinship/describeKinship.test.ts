import { parseRoles } from "@test/roleConnections";

import { describeKinship } from "./describeKinship";
import { generateFamilyRoles } from "../../../dev/samples/randomRoles";

/** Returns the statements of a line of `generationCount` descendants from "root" to `lastId`. */
function createLineage(lastId, generationCount) {
  const ids = [
    "root",
    ...Array.from({ length: generationCount - 1 }, (_, index) => lastId + index),
    lastId,
  ];
  return ids
    .slice(1)
    .map((id, index) => `${ids[index]}>${id}`)
    .join(" ");
}

function describeX(statements) {
  return describeKinship(parseRoles(statements), "me", "x");
}

test.each([
  ["x>me", "parent"],
  ["me>x", "child"],
  ["me~x", "sibling"],
  ["x=me", "partner"],
  ["me/x", "ex-partner"],
  ["x^me", "manager"],
  ["me^x", "direct report"],
  ["x>a a>me", "grandparent"],
  ["x>a a>b b>me", "great-grandparent"],
  ["me>a a>x", "grandchild"],
  ["me>a a>b b>c c>x", "great-great-grandchild"],
])("in %s, x is the %s", (statements, expectedTerm) => {
  expect(describeX(statements)).toBe(expectedTerm);
});

test.each([
  [1, 1, "sibling"],
  [2, 1, "aunt or uncle"],
  [3, 1, "great-aunt or great-uncle"],
  [1, 2, "niece or nephew"],
  [1, 4, "great-great-niece or great-great-nephew"],
  [2, 2, "cousin"],
  [2, 3, "first cousin once removed"],
  [4, 2, "first cousin twice removed"],
  [3, 3, "second cousin"],
  [3, 4, "second cousin once removed"],
  [4, 7, "third cousin three times removed"],
  [12, 12, "11th cousin"],
  [23, 35, "22nd cousin 12 times removed"],
  [2501, 2501, "2500th cousin"],
])("%i generations up and %i down is the %s", (upCount, downCount, expectedTerm) => {
  const statements = `${createLineage("me", upCount)} ${createLineage("x", downCount)}`;

  expect(describeX(statements)).toBe(expectedTerm);
});

describe("a sibling connection without recorded parents", () => {
  test.each([
    ["mum>me mum~x", "aunt or uncle"],
    ["me~a a>x", "niece or nephew"],
    ["mum>me mum~a a>x", "cousin"],
    ["gran>mum mum>me gran~a a>b b>x", "second cousin"],
  ])("in %s proves the %s", (statements, expectedTerm) => {
    expect(describeX(statements)).toBe(expectedTerm);
  });
});

describe("half-siblings", () => {
  test.each([
    ["two known parents each, one shared", "mum,dad>me mum,other>x", "half-sibling"],
    ["the same with a sibling connection", "mum,dad>me mum,other>x me~x", "half-sibling"],
    ["two shared parents", "mum,dad>me,x", "sibling"],
    ["two shared parents of three", "mum,dad>me,x a>me b>x", "sibling"],
    ["one known parent of x", "mum,dad>me mum>x", "sibling"],
    ["one known parent of me", "mum>me mum,other>x", "sibling"],
    ["a sibling connection and no shared parent", "a,b>me c,d>x me~x", "sibling"],
    ["a partner's half-sibling", "me=p a,b>p a,c>x", "partner's half-sibling"],
  ])("%s", (_description, statements, expectedTerm) => {
    expect(describeX(statements)).toBe(expectedTerm);
  });
});

describe("a relation that the connections do not prove is a chain", () => {
  test.each([
    ["mum>me mum=x", "parent's partner"],
    ["mum>me mum=a a>x", "parent's partner's child"],
    ["me=a a>x", "partner's child"],
    ["me,x>a", "child's parent"],
    ["me~a x>a", "sibling's parent"],
    ["me~a a~x", "sibling's sibling"],
    ["me>a a~x", "child's sibling"],
    ["mum>me,a dad>a,x", "sibling's sibling"],
    ["me=a a~x", "partner's sibling"],
    ["me=a p>a p~q q>x", "partner's cousin"],
    ["me=a p>a,b b=x", "partner's sibling's partner"],
    ["mum>me mum~a a/x", "aunt or uncle's ex-partner"],
    ["x^a a^me", "manager's manager"],
    ["a^me,x", "manager's direct report"],
    ["me=a x^a", "partner's manager"],
  ])("%s: %s", (statements, expectedChain) => {
    expect(describeX(statements)).toBe(expectedChain);
  });
});

describe("of several routes", () => {
  test.each([
    ["the direct role precedes a blood term", "g>a,b a>me b>x me=x", "partner"],
    ["a blood term precedes a shorter chain", "g>a,b a>me b>x me=p p~x", "cousin"],
    ["the closer blood term is chosen", "g>mum,x mum>me g>a a>dad dad>me", "aunt or uncle"],
    ["the chain with fewer terms is chosen", "me=p p>a a>x me~b b=c c~x", "partner's grandchild"],
    ["a step-parent is the parent's partner", "dad>me dad=x me~a x>a", "parent's partner"],
    ["a step-child is the partner's child", "me=p p>x me>a a~x", "partner's child"],
    ["a partner precedes an ex-partner", "me/a me=b a,b>x", "partner's child"],
  ])("%s", (_description, statements, expectedText) => {
    expect(describeX(statements)).toBe(expectedText);
  });

  test("the choice does not depend on the order of the connections", () => {
    const connections = parseRoles("me=a a~x me~b b=x");

    expect(describeKinship(connections.toReversed(), "me", "x")).toBe(
      describeKinship(connections, "me", "x"),
    );
  });
});

test("the direction comes from fromPersonId, not from the order of the endpoints", () => {
  const [connection] = parseRoles("me>x");

  expect(describeKinship([{ ...connection, fromPersonId: "x" }], "me", "x")).toBe("parent");
});

test.each([
  ["a connection without a role", "me-x"],
  ["a route with a step without a role", "me=a a-x"],
  ["separate families", "me=a x=b"],
  ["an unknown id", "me=a"],
])("the result is undefined for %s", (_description, statements) => {
  expect(describeX(statements)).toBeUndefined();
});

test("a person has no kinship with themselves", () => {
  expect(describeKinship(parseRoles("mum>me"), "me", "me")).toBeUndefined();
});

test.each([1, 2, 3])(
  "in generated family %i, exactly those who share an ancestor get one term",
  (seed) => {
    const people = Array.from({ length: 40 }, (_, index) => ({ id: `p${index}` }));
    const connections = generateFamilyRoles(people, seed).filter(({ role }) => role === "parent");
    const listAncestry = (id) => [
      id,
      ...connections.filter(({ bId }) => bId === id).flatMap(({ aId }) => listAncestry(aId)),
    ];
    const pairs = people.flatMap(({ id }, index) =>
      people.slice(0, index).map((other) => [id, other.id]),
    );

    const pairsWithOneTerm = pairs.filter(
      (pair) => describeKinship(connections, ...pair)?.includes("'s") === false,
    );

    expect(pairsWithOneTerm).toEqual(
      pairs.filter(([aId, bId]) => listAncestry(aId).some((id) => listAncestry(bId).includes(id))),
    );
  },
);
