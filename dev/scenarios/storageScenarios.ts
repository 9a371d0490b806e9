import { DamagedDatabaseError, NewerSchemaError, type Repository } from "@/types/repository";

import { createFailingOperation, rejectRead, rejectWrite } from "./faults";
import type { Scenario, ScenariosByName } from "./scenario";

const DAMAGE_MESSAGE = "database disk image is malformed";

/** The operations that `createFaults` returns fail until the dataset has been replaced. */
function createDamageScenario(
  createFaults: (repository: Repository) => Partial<Repository>,
): Partial<Scenario> {
  return {
    overrideServices({ repository }) {
      const damagedRepository: Repository = {
        ...repository,
        ...createFaults(repository),
        async replaceDataset(dataset) {
          await repository.replaceDataset(dataset);
          Object.assign(damagedRepository, repository);
        },
      };
      return { repository: damagedRepository };
    },
  };
}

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
        loadDataset: createFailingOperation(new NewerSchemaError(3, 2)),
      },
    }),
  },
  "save-fails": {
    overrideServices: ({ repository }) => ({
      repository: { ...repository, saveChanges: rejectWrite },
    }),
  },
  "database-unreadable": createDamageScenario(() => ({
    loadDataset: createFailingOperation(new DamagedDatabaseError(DAMAGE_MESSAGE)),
  })),
  "database-damaged": createDamageScenario(() => ({
    saveChanges: createFailingOperation(new DamagedDatabaseError(DAMAGE_MESSAGE)),
  })),
};
