import type { TaskGenerator, TaskOptions } from "@/types/task";

import { throwIfCancelled } from "./cancellation";

/** A timer waits a whole frame on Android, so a task yields by elapsed time and not per step. */
const TIME_SLICE_MS = 12;

/** Lets the interface render and handle input, then rejects if the task was cancelled. */
export async function yieldToInterface(signal: AbortSignal | undefined): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, 0));
  throwIfCancelled(signal);
}

/** Runs `generator` to its end in cancellable time slices, and reports progress between them. */
export async function runInSlices<Result>(
  generator: TaskGenerator<Result>,
  { signal, onProgress }: TaskOptions = {},
): Promise<Result> {
  let sliceStartTime = performance.now();
  let progress: number | undefined;
  while (true) {
    throwIfCancelled(signal);
    const { done, value } = generator.next();
    if (done) return value;
    if (typeof value === "number") progress = value;
    else if (value) await value;

    if (performance.now() - sliceStartTime >= TIME_SLICE_MS) {
      if (progress !== undefined) onProgress?.(progress);
      await yieldToInterface(signal);
      sliceStartTime = performance.now();
    }
  }
}

/** Calls `visitItem` for one item at a time through runInSlices. `visitItem` can be async. */
export function forEachInSlices<Item>(
  items: readonly Item[],
  options: TaskOptions,
  visitItem: (item: Item, index: number) => unknown,
): Promise<void> {
  function* visitItems(): TaskGenerator {
    for (let index = 0; index < items.length; index++) {
      const result = visitItem(items[index], index);
      if (result instanceof Promise) yield result;
      yield (index + 1) / items.length;
    }
  }
  return runInSlices(visitItems(), options);
}

/** Returns the options of a stage that covers the fractions `start` to `end` of a task. */
export function createStageOptions(options: TaskOptions, start: number, end: number): TaskOptions {
  return {
    signal: options.signal,
    onProgress: (fraction) => options.onProgress?.(start + fraction * (end - start)),
  };
}
