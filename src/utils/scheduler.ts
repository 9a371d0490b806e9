import type { TaskOptions } from "@/types/task";

import { throwIfCancelled } from "./cancellation";

const TIME_SLICE_MS = 12;

export interface Scheduler {
  /** True when the current time slice is used up, or the operation was cancelled. */
  shouldYield(): boolean;
  /** Reports `progress`, lets the interface run, and rejects if the operation was cancelled. */
  yieldControl(progress: number): Promise<void>;
}

/**
 * Splits a long loop into time slices:
 * `if (scheduler.shouldYield()) await scheduler.yieldControl(index / count)`.
 * A timer waits a whole frame on Android, so a loop must not yield on every item.
 */
export function createScheduler({ signal, onProgress }: TaskOptions = {}): Scheduler {
  let sliceStartTime = performance.now();
  return {
    shouldYield() {
      return signal?.aborted === true || performance.now() - sliceStartTime >= TIME_SLICE_MS;
    },
    async yieldControl(progress) {
      throwIfCancelled(signal);
      onProgress?.(progress);
      await new Promise((resolve) => setTimeout(resolve, 0));
      throwIfCancelled(signal);
      sliceStartTime = performance.now();
    },
  };
}
