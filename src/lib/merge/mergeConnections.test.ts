import { buildConnection } from "@test/factories";
import { parseRoles } from "@test/roleConnections";

import { mergeConnections } from "./mergeConnections";

function mergeAnnieIntoAna(connections) {
  return mergeConnections("ana", "annie", connections);
}

test("a connection moves with its type, strength and label", () => {
  const details = { typeId: "family", strength: "weak", label: "cousin" };

  const { movedConnections } = mergeAnnieIntoAna([buildConnection("ben", "annie", details)]);

  expect(movedConnections).toMatchObject([{ aId: "ben", bId: "ana", ...details }]);
});

test.each([
  ["ben>annie", "ben"],
  ["annie>ben", "ana"],
])("%s keeps its direction", (statement, expectedParentId) => {
  const { movedConnections } = mergeAnnieIntoAna(parseRoles(statement));

  expect(movedConnections).toMatchObject([{ role: "parent", fromPersonId: expectedParentId }]);
});

test("the connection between the two people is dropped", () => {
  const connections = [buildConnection("ana", "annie")];

  const result = mergeAnnieIntoAna(connections);

  expect(result).toMatchObject({ droppedConnections: connections, connectionCount: 0 });
});

test("a role that would form a cycle is reported, and its connection moves without it", () => {
  const connections = parseRoles("ana>ben ben>cy cy>annie");

  const result = mergeAnnieIntoAna(connections);

  expect(result).toMatchObject({
    cyclicConnections: [connections[2]],
    movedConnections: [{ aId: "cy", bId: "ana", role: undefined, fromPersonId: undefined }],
  });
});

describe("a second connection to one person", () => {
  const keptValues = { label: "cousin", role: "parent", fromPersonId: "ben" };

  test.each([
    { typeId: "family" },
    { strength: "weak" },
    { label: "mentor" },
    { role: "sibling" },
    { role: "parent", fromPersonId: "annie" },
  ])("is reported as dropped when it conflicts by %j", (difference) => {
    const connection = buildConnection("annie", "ben", difference);

    const result = mergeAnnieIntoAna([buildConnection("ben", "ana", keptValues), connection]);

    expect(result.droppedConnections).toEqual([connection]);
  });

  test.each([{}, keptValues, { label: "Cousin" }])("changes nothing when it has %j", (values) => {
    const connections = [
      buildConnection("ana", "ben", keptValues),
      buildConnection("annie", "ben", values),
    ];

    expect(mergeAnnieIntoAna(connections)).toMatchObject({
      droppedConnections: [],
      updatedConnections: [],
      connectionCount: 1,
    });
  });

  test.each([{ label: "cousin" }, { role: "parent", fromPersonId: "ben" }])(
    "passes on %j, which conflicts with nothing",
    (values) => {
      const kept = buildConnection("ana", "ben");

      const result = mergeAnnieIntoAna([kept, buildConnection("annie", "ben", values)]);

      expect(result).toMatchObject({
        updatedConnections: [{ ...kept, ...values }],
        droppedConnections: [],
      });
    },
  );

  test("does not report a label that is passed on while its type is dropped", () => {
    const connection = buildConnection("annie", "ben", { typeId: "family", label: "cousin" });

    const result = mergeAnnieIntoAna([buildConnection("ana", "ben"), connection]);

    expect(result.droppedConnections).toEqual([{ ...connection, label: undefined }]);
  });

  test("does not pass on a role that would form a cycle", () => {
    const connections = parseRoles("ana>ben ben>cy ana-cy cy>annie");

    const result = mergeAnnieIntoAna(connections);

    expect(result).toMatchObject({ updatedConnections: [], cyclicConnections: [connections[3]] });
  });
});
