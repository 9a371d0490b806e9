import { useCallback, useEffect, useRef, useState } from "react";

import { useServices } from "@/context/ServicesContext";
import type { TaskOptions } from "@/types/task";
import { startTask, type RunningTask } from "@/utils/cancellation";

/** Progress is rounded to this many steps, to bound the number of renders. */
const PROGRESS_STEP_COUNT = 50;

/**
 * Runs one long task at a time, and cancels it when the component unmounts. `progress` is undefined
 * while idle. `runTask` resolves after a cancellation, and rejects with any other error.
 */
export function useTask() {
  const { system } = useServices();
  const [progress, setProgress] = useState<number>();
  const runningTaskRef = useRef<RunningTask>(undefined);

  const cancelTask = useCallback(() => runningTaskRef.current?.cancelTask(), []);
  useEffect(() => cancelTask, [cancelTask]);

  const runTask = useCallback(
    async (task: (options: TaskOptions) => Promise<void>) => {
      if (runningTaskRef.current) return;
      // Android stops timers while the screen sleeps, which would stall the task.
      const allowScreenSleep = system.keepScreenAwake();
      const onProgress = (fraction: number) =>
        setProgress(Math.floor(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT);
      setProgress(0);
      try {
        runningTaskRef.current = startTask((signal) => task({ signal, onProgress }));
        await runningTaskRef.current.completion;
      } finally {
        runningTaskRef.current = undefined;
        setProgress(undefined);
        allowScreenSleep();
      }
    },
    [system],
  );

  return { progress, runTask, cancelTask };
}
