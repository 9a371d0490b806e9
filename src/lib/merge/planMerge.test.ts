import { buildPerson } from "@test/factories";

import { planMerge } from "./planMerge";

function createPlan({ kept = {}, merged = {} }) {
  return planMerge(buildPerson("Ana", kept), buildPerson("Annie", merged), []);
}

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

  test("the draft keeps the photos beyond the tenth for the user to choose from", () => {
    const { draft } = createPlan({ kept: { photoUris: [..."abcdefghi"] }, merged });

    expect(draft.photoUris).toEqual([..."abcdefghiyx"]);
  });
});

test("the draft has the groups of both people, the kept person's first", () => {
  const { draft } = createPlan({
    kept: { groupIds: ["b", "a"] },
    merged: { groupIds: ["a", "c"] },
  });

  expect(draft.groupIds).toEqual(["b", "a", "c"]);
});

test.each([
  [undefined, "C2"],
  ["C1", "C1"],
])("a sourceContactId of %s merged with C2 gives %s", (sourceContactId, expectedId) => {
  const { draft } = createPlan({ kept: { sourceContactId }, merged: { sourceContactId: "C2" } });

  expect(draft.sourceContactId).toBe(expectedId);
});
