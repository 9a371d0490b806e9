import type { TaskOptions } from "@/types/task";
import { createScheduler } from "@/utils/scheduler";

import type { Steps } from "./types";

/**
 * Returns a function that runs consecutive stages in time slices. During a stage, the reported
 * progress rises from where the previous stage ended to `endProgress`.
 */
export function createStageRunner(options: TaskOptions) {
  const scheduler = createScheduler(options);
  let progress = 0;

  return async function runStage<Result>(steps: Steps<Result>, endProgress = progress) {
    const startProgress = progress;
    let step = steps.next();
    while (!step.done) {
      if (step.value !== undefined) {
        progress = startProgress + (endProgress - startProgress) * step.value;
      }
      if (scheduler.shouldYield()) await scheduler.yieldControl(progress);
      step = steps.next();
    }
    progress = endProgress;
    return step.value;
  };
}
