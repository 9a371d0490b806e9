import { useEffect, useState } from "react";

import { useServices } from "@/context/ServicesContext";
import { useSelection } from "@/hooks/useSelection";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { useTask } from "@/hooks/useTask";
import { convertToBackupError, type BackupError } from "@/lib/backup/backupError";
import { isPossibleDuplicate, type ContentCounts } from "@/lib/backup/contents";
import { pickBackup, type Backup } from "@/lib/backup/readBackup";
import { selectNetworks } from "@/redux/selectors/networkSelectors";
import { restoreNetworks } from "@/redux/thunks/restoreThunks";

/** `backup` stays open after a failed or cancelled restore, so that the user can try again. */
export function useRestore() {
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const existingNetworks = useAppSelector(selectNetworks);
  const { progress, runTask, cancelTask } = useTask();
  const { selectedIds, setSelectedIds, toggleId } = useSelection();
  const [backup, setBackup] = useState<Backup>();
  const [error, setError] = useState<BackupError>();
  const [restoredCounts, setRestoredCounts] = useState<ContentCounts>();

  useEffect(() => {
    return () => void backup?.file.releaseFile();
  }, [backup]);

  function chooseFile() {
    setBackup(undefined);
    setError(undefined);
    runTask(async (options) => {
      const pickedBackup = await pickBackup(files, options);
      if (!pickedBackup) return;
      const newNetworks = pickedBackup.dataset.networks.filter(
        (network) => !isPossibleDuplicate(network, existingNetworks),
      );
      setSelectedIds(new Set(newNetworks.map((network) => network.id)));
      setBackup(pickedBackup);
    }).catch((cause: unknown) => setError(convertToBackupError(cause, "unreadableFile")));
  }

  function startRestore() {
    if (!backup) return;
    setError(undefined);
    runTask(async (options) => {
      setRestoredCounts(await dispatch(restoreNetworks(backup, selectedIds, options)));
      setBackup(undefined);
    }).catch((cause: unknown) => setError(convertToBackupError(cause, "writeFailed")));
  }

  return {
    backup,
    selectedIds,
    progress,
    error,
    restoredCounts,
    chooseFile,
    toggleId,
    startRestore,
    cancelTask,
  };
}
