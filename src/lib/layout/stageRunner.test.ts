import { CancellationError } from "@/utils/cancellation";

import { createStageRunner } from "./stageRunner";

function* yieldFractions(fractions) {
  yield* fractions;
  return "result";
}

beforeEach(() => {
  // Each call advances the time by more than a time slice, so that every step yields.
  let time = 0;
  jest.spyOn(performance, "now").mockImplementation(() => (time += 100));
});

afterEach(() => jest.restoreAllMocks());

test("runStage returns the result of the stage", async () => {
  const runStage = createStageRunner({});

  expect(await runStage(yieldFractions([0.5]))).toBe("result");
});

test("each stage reports progress within its own range", async () => {
  const onProgress = jest.fn();
  const runStage = createStageRunner({ onProgress });

  await runStage(yieldFractions([0.5, undefined]), 0.5);
  await runStage(yieldFractions([undefined, 0.5]), 1);

  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.25, 0.5, 0.75]);
});

test("an abort during a stage stops it before its next step", async () => {
  const controller = new AbortController();
  const runStage = createStageRunner({
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
  const steps = yieldFractions([0.1, 0.2]);

  await expect(runStage(steps)).rejects.toThrow(CancellationError);

  expect(steps.next().value).toBe(0.2);
});
