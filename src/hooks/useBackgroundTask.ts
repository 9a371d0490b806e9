import { useEffect } from "react";

import { startTask } from "@/utils/cancellation";

/** Starts the memoised `task` after a render, and cancels it when it changes or on unmount. */
export function useBackgroundTask(task: (signal: AbortSignal) => Promise<void>): void {
  useEffect(() => startTask(task).cancelTask, [task]);
}
