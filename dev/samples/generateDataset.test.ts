import { getPairKey, includesPerson } from "@/lib/model/connections";

import { generateDataset } from "./generateDataset";

const options = { personCount: 200, connectionCount: 600, seed: 1 };

test("generateDataset connects connectionCount distinct pairs", () => {
  const { connections } = generateDataset(options);

  expect(new Set(connections.map(getPairKey)).size).toBe(600);
});

test("generateDataset returns an equal dataset for an equal seed", () => {
  expect(generateDataset(options)).toEqual(generateDataset(options));
});

test("hasHub connects the first person to all others", () => {
  const { people, connections } = generateDataset({ ...options, hasHub: true });

  expect(connections.filter((pair) => includesPerson(pair, people[0].id))).toHaveLength(199);
});

test("generateDataset rejects a connectionCount above the pair count", () => {
  expect(() => generateDataset({ ...options, personCount: 3 })).toThrow(RangeError);
});

test("groupCount puts every connected person in one of that many groups", () => {
  const { people, groups } = generateDataset({ ...options, groupCount: 12 });

  const groupIds = people.flatMap((person) => person.groupIds);
  expect(groupIds).toHaveLength(194);
  expect([...new Set(groupIds)]).toEqual(groups.map(({ id }) => id));
  expect(groups).toHaveLength(12);
});
