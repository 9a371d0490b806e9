import { NewerSchemaError } from "@/types/repository";

import { createFailingOperation, rejectRead, rejectWrite } from "./faults";
import type { ScenariosByName } from "./scenario";

export const STORAGE_SCENARIOS: ScenariosByName = {
  "load-fails": {
    overrideServices: ({ repository }) => ({
      repository: { ...repository, loadDataset: rejectRead },
    }),
  },
  "newer-database": {
    overrideServices: ({ repository }) => ({
      repository: {
        ...repository,
        loadDataset: createFailingOperation(new NewerSchemaError(2, 1)),
      },
    }),
  },
  "save-fails": {
    overrideServices: ({ repository }) => ({
      repository: { ...repository, saveChanges: rejectWrite },
    }),
  },
};
