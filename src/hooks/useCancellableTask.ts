import { useCallback, useEffect, useRef, useState } from "react";

import type { TaskOptions } from "@/types/task";
import { CancellationError } from "@/utils/cancellation";

/** Progress is rounded to this many steps, to bound the number of renders. */
const PROGRESS_STEP_COUNT = 50;

/**
 * Runs one long task at a time, and cancels it when the component unmounts. `progress` is undefined
 * while idle. `runTask` resolves after a cancellation, and rejects with any other error.
 */
export function useCancellableTask() {
  const [progress, setProgress] = useState<number>();
  const controllerRef = useRef<AbortController>(undefined);

  const cancelTask = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancelTask, [cancelTask]);

  const runTask = useCallback(async (task: (options: TaskOptions) => Promise<void>) => {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    setProgress(0);
    try {
      await task({
        signal: controllerRef.current.signal,
        onProgress: (fraction) =>
          setProgress(Math.floor(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT),
      });
    } catch (error) {
      if (!(error instanceof CancellationError)) throw error;
    } finally {
      controllerRef.current = undefined;
      setProgress(undefined);
    }
  }, []);

  return { progress, runTask, cancelTask };
}
