import { CancellationError } from "./cancellation";
import { createStageOptions, forEachInSlices, runInSlices } from "./tasks";

afterEach(() => jest.useRealTimers());

function* simulateWork(durationMs) {
  jest.advanceTimersByTime(durationMs);
  yield 0.25;
  return "result";
}

test("runInSlices sets no timer within the time slice", async () => {
  jest.useFakeTimers();

  expect(await runInSlices(simulateWork(11))).toBe("result");
});

test("runInSlices reports the progress and pauses after 12 ms", () => {
  jest.useFakeTimers();
  const onProgress = jest.fn();

  void runInSlices(simulateWork(12), { onProgress });

  expect(onProgress).toHaveBeenCalledWith(0.25);
  expect(jest.getTimerCount()).toBe(1);
});

test("runInSlices rejects when the signal aborts during a pause", async () => {
  jest.useFakeTimers();
  const controller = new AbortController();
  const task = runInSlices(simulateWork(12), { signal: controller.signal });

  controller.abort();
  jest.runAllTimers();

  await expect(task).rejects.toThrow(CancellationError);
});

test("forEachInSlices finishes an async visit before it starts the next", async () => {
  const events = [];

  await forEachInSlices(["a", "b"], {}, async (item) => {
    events.push(`start ${item}`);
    await new Promise((resolve) => setTimeout(resolve, 0));
    events.push(`end ${item}`);
  });

  expect(events).toEqual(["start a", "end a", "start b", "end b"]);
});

test("createStageOptions maps the progress of a stage onto the task", () => {
  const onProgress = jest.fn();

  createStageOptions({ onProgress }, 0.5, 1).onProgress(0.5);

  expect(onProgress).toHaveBeenCalledWith(0.75);
});

test("forEachInSlices visits no item after an abort", async () => {
  const controller = new AbortController();
  const visitItem = jest.fn(() => controller.abort());

  const task = forEachInSlices([1, 2, 3], { signal: controller.signal }, visitItem);

  await expect(task).rejects.toThrow(CancellationError);
  expect(visitItem).toHaveBeenCalledTimes(1);
});
