import type { TaskOptions } from "@/types/task";
import { createScheduler } from "@/utils/scheduler";

import type { ContentCounts } from "./contents";

/** Copying a photo takes about as long as processing this many records. */
export const STEPS_PER_PHOTO = 100;

/** Each method yields when the time slice is used up, and rejects after a cancellation. */
export interface ProgressTracker {
  yieldIfDue(): Promise<void>;
  completeSteps(stepCount: number): Promise<void>;
  /** Completes one step per item. */
  mapItems<Item, Result>(items: Item[], mapItem: (item: Item) => Result): Promise<Result[]>;
}

export function countSteps({ personCount, connectionCount, photoCount }: ContentCounts): number {
  return personCount + connectionCount + photoCount * STEPS_PER_PHOTO;
}

/** Unlike forEachInSlices, it lets nested, asynchronous loops share one time slice and one total. */
export function createProgressTracker(
  totalStepCount: number,
  options: TaskOptions,
): ProgressTracker {
  const scheduler = createScheduler(options);
  let completedStepCount = 0;

  async function yieldIfDue() {
    if (!scheduler.shouldYield()) return;
    await scheduler.yieldControl(completedStepCount / Math.max(totalStepCount, 1));
  }

  function completeSteps(stepCount: number) {
    completedStepCount += stepCount;
    return yieldIfDue();
  }

  async function mapItems<Item, Result>(items: Item[], mapItem: (item: Item) => Result) {
    const results: Result[] = [];
    for (const item of items) {
      results.push(mapItem(item));
      await completeSteps(1);
    }
    return results;
  }

  return { yieldIfDue, completeSteps, mapItems };
}
