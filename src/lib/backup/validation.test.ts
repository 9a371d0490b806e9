import {
  buildConnection,
  buildDataset,
  buildGroup,
  buildNetwork,
  buildPerson,
} from "@test/factories";

import { createRecordParser } from "./validation";

const NETWORKS = [buildNetwork("Work"), buildNetwork("Home", { order: 1 })];
const PEOPLE = [buildPerson("Ana"), buildPerson("Ben"), buildPerson("Cy")];

function parseRecords(records) {
  const dataset = buildDataset({ networks: NETWORKS, people: PEOPLE, ...records });
  const parser = createRecordParser({
    ...dataset,
    format: "kithmap-backup",
    version: 2,
    createdAt: NETWORKS[0].createdAt,
  });
  dataset.people.forEach(parser.parsePerson);
  dataset.connections.forEach(parser.parseConnection);
}

function buildRoleCycle(roles) {
  return roles.map((role, index) =>
    buildConnection(PEOPLE[index].id, PEOPLE[(index + 1) % 3].id, {
      role,
      fromPersonId: PEOPLE[index].id,
    }),
  );
}

test.each([
  ["a missing network", [buildGroup("Band", { networkId: "club" })], "networkId club"],
  ["a repeated id", [buildGroup("Band"), buildGroup("Choir", { id: "band" })], "Group id"],
])("a group with %s is refused", (_description, groups, expectedMessage) => {
  expect(() => parseRecords({ groups })).toThrow(expectedMessage);
});

test("two groups whose names become equal when parsed are accepted", () => {
  const groups = [buildGroup("\u200e", { id: "first" }), buildGroup("\u200f", { id: "second" })];

  expect(() => parseRecords({ groups })).not.toThrow();
});

test.each([
  ["a missing group", ["club"], "Group club is not in network"],
  ["a group of another network", ["choir"], "Group choir is not in network"],
  ["the same group twice", ["band", "band"], "Group id band is not unique"],
])("a person in %s is refused", (_description, groupIds, expectedMessage) => {
  const groups = [buildGroup("Band"), buildGroup("Choir", { networkId: "home" })];
  const people = [buildPerson("Ana", { groupIds })];

  expect(() => parseRecords({ groups, people })).toThrow(expectedMessage);
});

test("a second me in one network is refused", () => {
  const people = PEOPLE.map((person) => ({ ...person, isMe: true }));

  expect(() => parseRecords({ people })).toThrow("isMe");
});

test("each network can have its own me", () => {
  const people = NETWORKS.map(({ id }) => buildPerson(id, { networkId: id, isMe: true }));

  expect(() => parseRecords({ people })).not.toThrow();
});

test.each([
  { role: "parent" },
  { role: "parent", fromPersonId: "cy" },
  { role: "sibling", fromPersonId: "ana" },
  { fromPersonId: "ana" },
])("a connection with %j is refused", (role) => {
  const connections = [buildConnection("ana", "ben", role)];

  expect(() => parseRecords({ connections })).toThrow("fromPersonId");
});

test.each(["parent", "manager"])("a cycle of the role %s is refused", (role) => {
  expect(() => parseRecords({ connections: buildRoleCycle([role, role, role]) })).toThrow("cycle");
});

test("someone can manage their own grandparent", () => {
  const connections = buildRoleCycle(["parent", "parent", "manager"]);

  expect(() => parseRecords({ connections })).not.toThrow();
});
