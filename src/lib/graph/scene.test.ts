import { buildConnection } from "@test/factories";
import { buildEmphasis, buildPeopleAt, buildScene } from "@test/scenes";

const RECORDS = {
  people: buildPeopleAt({ Ana: [0, 0], Ben: [100, 0], Cy: [200, 0], Di: [300, 0] }),
  connections: [
    buildConnection("ben", "ana"),
    buildConnection("ben", "cy", { typeId: "family" }),
    buildConnection("ben", "di", { typeId: "family" }),
  ],
};
const EMPHASIS = buildEmphasis({
  ringedPersonIds: ["di"],
  personIds: ["cy", "di"],
  connectionIds: ["ben-di"],
});

function getNames(nodes) {
  return nodes.map((node) => node.person.name);
}

test("the best-connected person ranks first", () => {
  expect(getNames(buildScene(RECORDS).rankedNodes)).toEqual(["Ben", "Ana", "Cy", "Di"]);
});

test("ringed and highlighted people rank before better-connected ones", () => {
  const scene = buildScene({ ...RECORDS, emphasis: EMPHASIS });

  expect(getNames(scene.rankedNodes)).toEqual(["Di", "Cy", "Ben", "Ana"]);
});

test("a subgraph makes its edges bold and dims the others", () => {
  const { edges } = buildScene({ ...RECORDS, emphasis: EMPHASIS });

  expect(edges.map((edge) => edge.prominence)).toEqual(["dimmed", "dimmed", "bold"]);
});

test("a ring without a subgraph dims nobody", () => {
  const { nodes } = buildScene({ ...RECORDS, emphasis: { ringedPersonIds: ["ana"] } });

  expect(nodes.filter((node) => node.isDimmed)).toEqual([]);
});

test("a node takes the colour of the majority of its connections", () => {
  expect(buildScene(RECORDS).nodes[1].typeColor).toBe("#2ECC71");
});
