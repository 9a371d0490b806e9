import { useEffect } from "react";

import { CancellationError } from "@/utils/cancellation";

/** Starts the memoised `task` after a render, and aborts it when it changes or on unmount. */
export function useBackgroundTask(task: (signal: AbortSignal) => Promise<void>): void {
  useEffect(() => {
    const controller = new AbortController();
    task(controller.signal).catch((error: unknown) => {
      if (!(error instanceof CancellationError)) throw error;
    });
    return () => controller.abort();
  }, [task]);
}
