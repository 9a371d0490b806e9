import { selectDataset } from "@/redux/selectors/datasetSelectors";
import { loadAppStore } from "@/redux/store";
import { saveUnsavedChanges } from "@/redux/thunks/storageThunks";

import { buildDataset } from "./factories";
import { createTestServices } from "./testServices";

export async function createTestStore(dataset = buildDataset()) {
  const services = createTestServices(dataset);
  const { dispatch, getState } = await loadAppStore(services);
  return {
    services,
    dispatch,
    getState,
    getDataset: () => selectDataset(getState()),
    flushWrites: () => dispatch(saveUnsavedChanges()),
  };
}
