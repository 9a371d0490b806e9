import * as fc from "fast-check";

import { createSqliteRepository } from "@/api/sqlite/sqliteRepository";
import { listPhotoPaths } from "@/lib/backup/contents";
import { selectDataset } from "@/redux/selectors/datasetSelectors";
import { selectHasSaveFailed } from "@/redux/slices/sessionSlice";
import { loadAppStore } from "@/redux/store";
import { saveUnsavedChanges } from "@/redux/thunks/storageThunks";
import { createSeededRandom } from "@/utils/random";
import {
  buildConnection,
  buildCustomType,
  buildDataset,
  buildNetwork,
  buildPerson,
} from "@test/factories";
import { openNodeDatabase } from "@test/nodeDatabase";
import { applyEdit, editArbitrary, InjectedWriteError } from "@test/reliabilityEdits";
import { createTestServices } from "@test/testServices";

import { createUpsertChangeSet } from "../dev/upsertChangeSet";

const INITIAL_DATASET = buildDataset({
  networks: [buildNetwork("Work"), buildNetwork("Home", { order: 1 })],
  people: [
    buildPerson("Ana", { photoUris: ["photos/ana-1.jpg", "photos/ana-2.jpg"] }),
    buildPerson("Ben", { photoUris: ["photos/ben.jpg"] }),
    buildPerson("Cy"),
    buildPerson("Mum", { networkId: "home", photoUris: ["photos/mum.jpg"] }),
  ],
  connections: [buildConnection("ana", "ben", { typeId: "band" }), buildConnection("cy", "ben")],
  customTypes: [buildCustomType("Band")],
});

const scenarioArbitrary = fc.record({
  // The delay after an edit decides how far its write has run when the next edit starts.
  steps: fc.array(fc.record({ edit: editArbitrary, delayMicrotaskCount: fc.nat(300) }), {
    maxLength: 30,
    size: "max",
  }),
  statementFailureRate: fc.constantFrom(0.02, 0.1, 0.4),
  failureSeed: fc.nat(),
});

async function waitForMicrotasks(microtaskCount) {
  for (let index = 0; index < microtaskCount; index++) await Promise.resolve();
}

/** Applies the edits while SQL statements fail at random. Afterwards no statement fails. */
async function runScenario({ steps, statementFailureRate, failureSeed }) {
  const getRandomNumber = createSeededRandom(failureSeed);
  let failureRate = 0;
  const database = openNodeDatabase((source) => {
    if (getRandomNumber() < failureRate) throw new InjectedWriteError(source);
  });
  const repository = createSqliteRepository(async () => database);
  await repository.saveChanges(createUpsertChangeSet(INITIAL_DATASET));
  const services = { ...createTestServices(INITIAL_DATASET), repository };
  const { dispatch, getState } = await loadAppStore(services);
  const app = { services, dispatch, getState, undoActions: [] };

  failureRate = statementFailureRate;
  for (const { edit, delayMicrotaskCount } of steps) {
    await applyEdit(app, edit);
    await waitForMicrotasks(delayMicrotaskCount);
  }
  await dispatch(saveUnsavedChanges());
  failureRate = 0;
  return app;
}

function indexRecordsById({ settings, ...tables }) {
  const records = Object.values(tables).flat();
  return { settings, ...Object.fromEntries(records.map((record) => [record.id, record])) };
}

describe("after random edits with random write failures", () => {
  test("Retry makes the database and the photo files match the state", async () => {
    const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { services, dispatch, getState } = await runScenario(scenario);

      await dispatch(saveUnsavedChanges());

      const storedDataset = await services.repository.loadDataset();
      const storedPhotoPaths = await services.photoStore.listPhotos();
      expect(selectHasSaveFailed(getState())).toBe(false);
      expect(indexRecordsById(storedDataset)).toEqual(indexRecordsById(selectDataset(getState())));
      expect(storedPhotoPaths.sort()).toEqual(listPhotoPaths(storedDataset.people).sort());
    });

    await fc.assert(property, { seed: 1, numRuns: 100 });
  });

  test("a restart without Retry leaves no missing or orphaned photo", async () => {
    const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { services } = await runScenario(scenario);

      const restartedStore = await loadAppStore(services);

      const { people } = selectDataset(restartedStore.getState());
      const storedPhotoPaths = await services.photoStore.listPhotos();
      expect(storedPhotoPaths.sort()).toEqual(listPhotoPaths(people).sort());
    });

    await fc.assert(property, { seed: 2, numRuns: 40 });
  });
});
