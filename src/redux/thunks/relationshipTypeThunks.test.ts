import { BUILT_IN_TYPES } from "@/lib/model/defaults";
import { buildCustomType, buildDataset } from "@test/factories";
import { createTestStore } from "@test/testStore";

import { deleteRelationshipType } from "./relationshipTypeThunks";
import { selectLastUsedTypeId } from "../selectors/relationshipTypeSelectors";
import { setLastUsedTypeId } from "../slices/sessionSlice";

test("deleteRelationshipType keeps a built-in type", async () => {
  const { dispatch, getDataset } = await createTestStore();

  dispatch(deleteRelationshipType(BUILT_IN_TYPES[0]));

  expect(getDataset().relationshipTypes).toEqual(BUILT_IN_TYPES);
});

test("deleting the last used type makes Personal the preselected type", async () => {
  const band = buildCustomType("Band");
  const { dispatch, getState } = await createTestStore(buildDataset({ customTypes: [band] }));
  dispatch(setLastUsedTypeId(band.id));

  dispatch(deleteRelationshipType(band));

  expect(selectLastUsedTypeId(getState())).toBe("personal");
});
