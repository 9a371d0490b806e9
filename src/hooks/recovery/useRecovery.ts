import { useState } from "react";

import { useServices } from "@/context/ServicesContext";
import { useTask } from "@/hooks/useTask";
import { pickBackup } from "@/lib/backup/readBackup";
import { createRestoreConfirmation } from "@/lib/recovery/confirmations";
import { replaceWithBackup } from "@/lib/recovery/replaceWithBackup";
import type { Dataset } from "@/types/entities";
import type { Confirmation } from "@/types/services";
import type { TaskOptions } from "@/types/task";

type RecoveryStep = "readBackup" | "restoreBackup" | "writeDataset";

/** The ways to replace a damaged database. Each asks first, and a failure changes nothing. */
export function useRecovery(onReplaced: () => void) {
  const services = useServices();
  const { progress, runTask, cancelTask } = useTask();
  const [step, setStep] = useState<RecoveryStep>();
  const [failure, setFailure] = useState<{ error: unknown }>();

  function startStep(firstStep: RecoveryStep, task: (options: TaskOptions) => Promise<void>) {
    setStep(firstStep);
    runTask(task).catch((error: unknown) => setFailure({ error }));
  }

  function restoreBackup() {
    startStep("readBackup", async (options) => {
      const backup = await pickBackup(services.files, options);
      if (!backup) return;
      try {
        if (!(await services.dialogs.requestConfirmation(createRestoreConfirmation(backup)))) {
          return;
        }
        setStep("restoreBackup");
        await replaceWithBackup(backup, services, options);
      } finally {
        await backup.file.releaseFile();
      }
      onReplaced();
    });
  }

  async function replaceDataset(dataset: Dataset, confirmation: Confirmation) {
    if (!(await services.dialogs.requestConfirmation(confirmation))) return;
    startStep("writeDataset", async () => {
      await services.repository.replaceDataset(dataset);
      onReplaced();
    });
  }

  const clearFailure = () => setFailure(undefined);
  return { step, progress, failure, restoreBackup, replaceDataset, cancelTask, clearFailure };
}
