import { buildScene } from "@test/scenes";

import { createSceneCache } from "./sceneCache";
import { generateDataset } from "../../../dev/samples/generateDataset";

const DATASET = generateDataset({ personCount: 12, connectionCount: 20, seed: 1, groupCount: 2 });
const { people, connections } = DATASET;
const [firstPerson, ...otherPeople] = people;

function summarizeScene({ edgeBatches, regions }) {
  return {
    edges: edgeBatches.flatMap(({ edges }) =>
      edges.map(({ from, to }) => [from.person.id, to.person.id]),
    ),
    bounds: regions.map(({ hulls }) => hulls.map(({ bounds }) => bounds)),
  };
}

test.each([
  ["a move", { people: [{ ...firstPerson, y: firstPerson.y - 50 }, ...otherPeople] }],
  [
    "a move into another group",
    { people: [{ ...firstPerson, x: people[11].x + 1, y: people[11].y }, ...otherPeople] },
  ],
  ["a change of group", { people: [{ ...firstPerson, groupIds: [] }, ...otherPeople] }],
  ["a new order of people", { people: [...otherPeople, firstPerson] }],
  ["a deleted connection", { connections: connections.slice(1) }],
  ["a new connection", { connections: [...connections, { ...connections[5], id: "new" }] }],
])("after %s, the scene equals one that is built without a cache", (_name, changes) => {
  const cache = createSceneCache();
  buildScene(DATASET, cache);

  const scene = buildScene({ ...DATASET, ...changes }, cache);

  expect(summarizeScene(scene)).toEqual(summarizeScene(buildScene({ ...DATASET, ...changes })));
});
