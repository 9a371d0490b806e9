import { buildConnection, buildPerson } from "@test/factories";

import { planMerge } from "./planMerge";

function createPlan({ kept = {}, merged = {}, connections = [] }) {
  return planMerge(buildPerson("Ana", kept), buildPerson("Annie", merged), connections);
}

describe("connections", () => {
  test("a connection moves with its type, strength and label", () => {
    const details = { typeId: "family", strength: "weak", label: "cousin" };

    const plan = createPlan({ connections: [buildConnection("ben", "annie", details)] });

    expect(plan.movedConnections).toMatchObject([{ aId: "ana", bId: "ben", ...details }]);
  });

  test("the connection between the two people is dropped", () => {
    const connections = [buildConnection("ana", "annie")];

    const plan = createPlan({ connections });

    expect(plan).toMatchObject({ droppedConnections: connections, connectionCount: 0 });
  });

  test.each([{ typeId: "family" }, { strength: "weak" }, { label: "cousin" }])(
    "a second connection to one person is reported as dropped when it differs by %j",
    (difference) => {
      const connection = buildConnection("annie", "ben", difference);

      const plan = createPlan({ connections: [buildConnection("ben", "ana"), connection] });

      expect(plan).toMatchObject({ droppedConnections: [connection], connectionCount: 1 });
    },
  );

  test("a redundant second connection is not reported as dropped", () => {
    const keptConnection = buildConnection("ana", "ben", { label: "cousin" });

    const plan = createPlan({ connections: [keptConnection, buildConnection("annie", "ben")] });

    expect(plan).toMatchObject({ droppedConnections: [], connectionCount: 1 });
  });
});

describe("photos", () => {
  const merged = { photoUris: ["x", "y"], mainPhotoIndex: 1 };

  test("the kept person's main photo stays the main one", () => {
    const { draft } = createPlan({ kept: { photoUris: ["a", "b"], mainPhotoIndex: 1 }, merged });

    expect(draft).toMatchObject({ photoUris: ["a", "b", "y", "x"], mainPhotoIndex: 1 });
  });

  test("a kept person without photos takes the merged person's main photo", () => {
    const { draft } = createPlan({ merged });

    expect(draft.photoUris[draft.mainPhotoIndex]).toBe("y");
  });

  test("photos beyond the tenth are reported as dropped", () => {
    const plan = createPlan({ kept: { photoUris: [..."abcdefghi"] }, merged });

    expect(plan).toMatchObject({
      draft: { photoUris: [..."abcdefghiy"] },
      droppedPhotoPaths: ["x"],
    });
  });
});

test.each([
  [undefined, "C2"],
  ["C1", "C1"],
])("a sourceContactId of %s merged with C2 gives %s", (sourceContactId, expectedId) => {
  const { draft } = createPlan({ kept: { sourceContactId }, merged: { sourceContactId: "C2" } });

  expect(draft.sourceContactId).toBe(expectedId);
});
