import { useState } from "react";

import type { AppThunk } from "@/redux/store";
import type { TaskOptions } from "@/types/task";

import { useTask } from "./useTask";
import { useAppDispatch } from "./useStore";

/** Runs a cancellable thunk. `outcome` describes the last run, and is undefined if it was cancelled. */
export function useThunkTask<Result>(
  createThunk: (options: TaskOptions) => AppThunk<Promise<Result>>,
) {
  const dispatch = useAppDispatch();
  const { progress, runTask, cancelTask } = useTask();
  const [outcome, setOutcome] = useState<PromiseSettledResult<Result>>();

  function startTask() {
    setOutcome(undefined);
    runTask(async (options) => {
      const value = await dispatch(createThunk(options));
      setOutcome({ status: "fulfilled", value });
    }).catch((reason: unknown) => setOutcome({ status: "rejected", reason }));
  }

  return { outcome, progress, startTask, cancelTask };
}
