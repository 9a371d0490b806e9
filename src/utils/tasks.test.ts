import { CancellationError } from "./scheduler";
import { createStageOptions, forEachInSlices } from "./tasks";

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
