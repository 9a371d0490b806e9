import { useState } from "react";

import { useCancellableTask } from "@/hooks/useCancellableTask";
import { useAppDispatch } from "@/hooks/useStore";
import { exportNetwork } from "@/redux/thunks/exportThunks";

/** `outcome` describes the last attempt, and is undefined after a cancellation. */
export function useExport(networkId: string, fileName: string) {
  const dispatch = useAppDispatch();
  const { progress, runTask, cancelTask } = useCancellableTask();
  const [outcome, setOutcome] = useState<"shared" | "failed">();

  function startExport() {
    setOutcome(undefined);
    runTask(async (options) => {
      await dispatch(exportNetwork(networkId, fileName, options));
      setOutcome("shared");
    }).catch(() => setOutcome("failed"));
  }

  return { outcome, progress, startExport, cancelTask };
}
