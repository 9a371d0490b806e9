import { useState } from "react";

import { useTask } from "@/hooks/useTask";
import type { TaskOptions } from "@/types/task";

/** Runs `task` through useTask. `failure` holds the error of the last run, until the next one. */
export function useRetryableTask(task: (options: TaskOptions) => Promise<void>) {
  const { progress, runTask, cancelTask } = useTask();
  const [failure, setFailure] = useState<{ error: unknown }>();

  function clearFailure() {
    setFailure(undefined);
  }

  function startTask() {
    clearFailure();
    runTask(task).catch((error: unknown) => setFailure({ error }));
  }

  return { progress, failure, startTask, cancelTask, clearFailure };
}
