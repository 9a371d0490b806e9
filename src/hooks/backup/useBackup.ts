import { useState } from "react";

import { useCancellableTask } from "@/hooks/useCancellableTask";
import { useAppDispatch } from "@/hooks/useStore";
import { convertToBackupError, type BackupError } from "@/lib/backup/backupError";
import { shareBackup, type BackupSummary } from "@/redux/thunks/backupThunks";

/** `summary` and `error` describe the last attempt. Both are undefined after a cancellation. */
export function useBackup() {
  const dispatch = useAppDispatch();
  const { progress, runTask, cancelTask } = useCancellableTask();
  const [outcome, setOutcome] = useState<{ summary?: BackupSummary; error?: BackupError }>({});

  function startBackup() {
    setOutcome({});
    runTask(async (options) => {
      setOutcome({ summary: await dispatch(shareBackup(options)) });
    }).catch((error: unknown) => setOutcome({ error: convertToBackupError(error, "writeFailed") }));
  }

  return { ...outcome, progress, startBackup, cancelTask };
}
