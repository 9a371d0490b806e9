import { buildConnection, buildGroup, buildPerson } from "@test/factories";
import { buildEmphasis, buildPeopleAt, buildScene } from "@test/scenes";

const FAMILY_COLOR = "#2ECC71";
const RECORDS = {
  people: buildPeopleAt({ Ana: [0, 0], Ben: [100, 0], Cy: [200, 0], Di: [300, 0] }),
  connections: [
    buildConnection("ben", "ana"),
    buildConnection("ben", "cy", { typeId: "family" }),
    buildConnection("ben", "di", { typeId: "family" }),
  ],
};
const EMPHASIS = buildEmphasis({
  selectedPersonIds: ["di"],
  personIds: ["cy", "di"],
  connectionIds: ["ben-di"],
});

function getNames(nodes) {
  return nodes.map((node) => node.person.name);
}

test("the best-connected person ranks first", () => {
  expect(getNames(buildScene(RECORDS).rankedNodes)).toEqual(["Ben", "Ana", "Cy", "Di"]);
});

test("selected and highlighted people rank before better-connected ones", () => {
  const scene = buildScene({ ...RECORDS, emphasis: EMPHASIS });

  expect(getNames(scene.rankedNodes)).toEqual(["Di", "Cy", "Ben", "Ana"]);
});

test("a subgraph makes its edges bold and dims the others", () => {
  const { edgeBatches } = buildScene({ ...RECORDS, emphasis: EMPHASIS });

  expect(edgeBatches.map((batch) => batch.prominence)).toEqual(["dimmed", "dimmed", "bold"]);
});

test("a ring without a subgraph dims no node", () => {
  const { nodes } = buildScene({ ...RECORDS, emphasis: { selectedPersonIds: ["ana"] } });

  expect(nodes.filter((node) => node.isDimmed)).toEqual([]);
});

test.each([
  ["most of its edges", ["personal", "family", "family"]],
  ["under half of its edges", ["family", "family", "personal", "romantic", "professional"]],
])("a node takes the colour of its most frequent type, which has %s", (_name, typeIds) => {
  const neighbors = typeIds.map((_typeId, index) => buildPerson(`Neighbour${index}`));
  const connections = neighbors.map(({ id }, index) =>
    buildConnection("ana", id, { typeId: typeIds[index] }),
  );

  const { nodes } = buildScene({ people: [buildPerson("Ana"), ...neighbors], connections });

  expect(nodes[0].dotColor).toBe(FAMILY_COLOR);
});

describe("the colour of a dot", () => {
  const groups = [buildGroup("Acme"), buildGroup("Choir", { colorHex: "#14B8A6" })];
  const member = buildPerson("Ana", { groupIds: ["choir", "acme"] });

  test("is that of the person's first group, not of their connections", () => {
    const people = [member, buildPerson("Ben")];

    const { nodes } = buildScene({ people, groups, connections: [buildConnection("ana", "ben")] });

    expect(nodes[0].dotColor).toBe("#14B8A6");
  });

  test("is absent without a group or a connection", () => {
    expect(buildScene({ people: [buildPerson("Taxi")] }).nodes[0].dotColor).toBeUndefined();
  });

  test("is absent for a member outside the filter", () => {
    const { nodes } = buildScene({ people: [member], groups, isFiltered: true });

    expect(nodes[0].dotColor).toBeUndefined();
  });
});
