import type { TaskOptions } from "@/types/task";

import { createScheduler } from "./scheduler";

/** Returns the options of a stage that covers the fractions `start` to `end` of a task. */
export function createStageOptions(options: TaskOptions, start: number, end: number): TaskOptions {
  return {
    signal: options.signal,
    onProgress: (fraction) => options.onProgress?.(start + fraction * (end - start)),
  };
}

/** Calls `visitItem` for each item, in cancellable time slices. */
export async function forEachInSlices<Item>(
  items: Item[],
  options: TaskOptions,
  visitItem: (item: Item, index: number) => void,
): Promise<void> {
  const scheduler = createScheduler(options);
  for (let index = 0; index < items.length; index++) {
    if (scheduler.shouldYield()) await scheduler.yieldControl(index / items.length);
    visitItem(items[index], index);
  }
}
