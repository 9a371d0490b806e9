import { buildConnection, buildContent, buildPerson } from "@test/factories";

import { appendConnections, updateConnection } from "./connectionEdits";

function buildParentConnection(parentId, childId) {
  return buildConnection(parentId, childId, { role: "parent", fromPersonId: parentId });
}

const CONTENT = buildContent({
  people: ["Ana", "Ben", "Cleo", "Dev"].map((name) => buildPerson(name)),
  connections: [buildParentConnection("ana", "ben"), buildParentConnection("ben", "cleo")],
});

test.each([
  ["a self-link", "ana", "ana"],
  ["an already connected pair", "ben", "ana"],
  ["a person who is not in the network", "ana", "mum"],
])("appendConnections skips %s", (_description, aId, bId) => {
  expect(appendConnections(CONTENT, [buildConnection(aId, bId)])).toBe(CONTENT);
});

test("appendConnections adds a repeated pair once", () => {
  const candidates = [buildConnection("ana", "dev"), buildConnection("dev", "ana")];

  const { connections } = appendConnections(CONTENT, candidates);

  expect(connections).toEqual([...CONTENT.connections, candidates[0]]);
});

test("appendConnections drops a role that would form a cycle, and keeps the connection", () => {
  const { connections } = appendConnections(CONTENT, [buildParentConnection("cleo", "ana")]);

  expect(connections.at(-1)).toEqual(buildConnection("cleo", "ana"));
});

test("updateConnection can reverse a role", () => {
  const { connections } = updateConnection(CONTENT, "ana-ben", { fromPersonId: "ben" });

  expect(connections[0].fromPersonId).toBe("ben");
});

test("updateConnection keeps the old role when the new one would form a cycle", () => {
  const content = appendConnections(CONTENT, [buildParentConnection("ana", "cleo")]);

  const { connections } = updateConnection(content, "ana-cleo", { fromPersonId: "cleo" });

  expect(connections.at(-1).fromPersonId).toBe("ana");
});
