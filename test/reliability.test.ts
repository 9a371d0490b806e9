import * as fc from "fast-check";

import { createSqliteRepository } from "@/api/sqlite/sqliteRepository";
import { listPhotoPaths } from "@/lib/backup/contents";
import { selectDataset } from "@/redux/selectors/datasetSelectors";
import { openNetwork } from "@/redux/slices/historySlice";
import { selectHasSaveFailed } from "@/redux/slices/sessionSlice";
import { loadAppStore } from "@/redux/store";
import { redoStep, undoStep } from "@/redux/thunks/historyThunks";
import { saveUnsavedChanges } from "@/redux/thunks/storageThunks";
import { createSeededRandom } from "@/utils/random";
import { applyEdit, editArbitrary, undoableEditArbitrary } from "@test/editArbitraries";
import {
  buildConnection,
  buildCustomType,
  buildDataset,
  buildNetwork,
  buildPerson,
} from "@test/factories";
import { openNodeDatabase } from "@test/nodeDatabase";
import { InjectedWriteError } from "@test/reliabilityEdits";
import { createBackupBytes } from "@test/testBackups";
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

function createScenarioArbitrary(edit) {
  return fc.record({
    // The delay after an edit decides how far its write has run when the next edit starts.
    steps: fc.array(fc.record({ edit, delayMicrotaskCount: fc.nat(300) }), {
      maxLength: 30,
      size: "max",
    }),
    statementFailureRate: fc.constantFrom(0.02, 0.1, 0.4),
    failureSeed: fc.nat(),
  });
}

const scenarioArbitrary = createScenarioArbitrary(editArbitrary);
const undoableScenarioArbitrary = createScenarioArbitrary(undoableEditArbitrary);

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
  const app = { services, dispatch, getState };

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
  test("once the history ends, Retry makes the database and the photo files match the state", async () => {
    const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { services, dispatch, getState } = await runScenario(scenario);

      dispatch(openNetwork("another"));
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

/** Dispatches Undo or Redo until no step is left, and calls `visitState` after each one. Returns their count. */
async function repeatStep(app, createStep, maxCount = Infinity, visitState = async () => {}) {
  let stepCount = 0;
  while (stepCount < maxCount && app.dispatch(createStep()) !== undefined) {
    stepCount++;
    await visitState();
  }
  return stepCount;
}

describe("after random undoable edits with random write failures", () => {
  async function checkScenarios(seed, checkApp) {
    const property = fc.asyncProperty(undoableScenarioArbitrary, async (scenario) =>
      checkApp(await runScenario(scenario)),
    );
    await fc.assert(property, { seed, numRuns: 40 });
  }

  test("undoing everything gives the first state", () =>
    checkScenarios(3, async (app) => {
      await repeatStep(app, undoStep);

      expect(selectDataset(app.getState())).toEqual(INITIAL_DATASET);
    }));

  test("redoing what was undone gives the last state", () =>
    checkScenarios(4, async (app) => {
      const { networks, ...lastRecords } = selectDataset(app.getState());

      await repeatStep(app, redoStep, await repeatStep(app, undoStep));

      expect(selectDataset(app.getState())).toEqual({
        ...lastRecords,
        networks: expect.any(Array),
      });
    }));

  test("every state of the history can be backed up", () =>
    checkScenarios(6, async (app) => {
      async function checkBackup() {
        await expect(createBackupBytes(selectDataset(app.getState()))).resolves.toBeDefined();
      }

      await checkBackup();
      await repeatStep(app, undoStep, Infinity, checkBackup);
    }));

  test("every state of the history is stored with all its photos", () =>
    checkScenarios(5, async (app) => {
      async function checkStoredState() {
        await app.dispatch(saveUnsavedChanges());
        const dataset = selectDataset(app.getState());
        expect(indexRecordsById(await app.services.repository.loadDataset())).toEqual(
          indexRecordsById(dataset),
        );
        expect(await app.services.photoStore.listPhotos()).toEqual(
          expect.arrayContaining(listPhotoPaths(dataset.people)),
        );
      }

      await repeatStep(app, undoStep, Infinity, checkStoredState);
      await repeatStep(app, redoStep, Infinity, checkStoredState);
    }));
});
