import { ActivityIndicator } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { RESTORE_ERROR_TEXTS } from "@/components/backup/errorTexts";
import { Button } from "@/components/ui/Button";
import { FailureMessage, STORAGE_FULL_MESSAGE } from "@/components/ui/FailureMessage";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { TaskProgress } from "@/components/ui/TaskProgress";
import { useRecovery } from "@/hooks/recovery/useRecovery";
import { convertToBackupError } from "@/lib/backup/backupError";
import { FIRST_LAUNCH_DATASET } from "@/lib/model/defaults";
import {
  createRepairConfirmation,
  formatDatasetSize,
  START_AGAIN_CONFIRMATION,
} from "@/lib/recovery/confirmations";
import type { Dataset } from "@/types/entities";

interface DataRecoveryProps {
  /** The records that Repair keeps. Without them, Repair is not offered. */
  readableDataset: Dataset | undefined;
  /** The label of the button that leaves the damaged data as it is. */
  exitLabel: string;
  onExit: () => void;
  onReplaced: () => void;
}

function describeDamage(readableDataset: Dataset | undefined) {
  return readableDataset
    ? {
        title: "Your data is damaged",
        message: `Kithmap can't save changes, but can still read ${formatDatasetSize(readableDataset)}. Repair keeps them.`,
      }
    : {
        title: "Couldn't read your data",
        message:
          "Kithmap's data on this phone is damaged or missing. Nothing is deleted until you confirm.",
      };
}

function RecoveryContent({ readableDataset, exitLabel, onExit, onReplaced }: DataRecoveryProps) {
  const { step, progress, failure, ...actions } = useRecovery(onReplaced);

  if (progress !== undefined) {
    if (step === "writeDataset") {
      return (
        <StatusMessage
          icon={<ActivityIndicator size="large" />}
          title="Saving…"
          message="Keep Kithmap open until this finishes."
        />
      );
    }
    return (
      <TaskProgress
        icon="settings-backup-restore"
        title={step === "readBackup" ? "Opening your backup…" : "Restoring…"}
        fraction={progress}
        onCancel={actions.cancelTask}
      />
    );
  }
  if (failure) {
    const fallbackCode = step === "readBackup" ? "unreadableFile" : "writeFailed";
    const errorText =
      step === "writeDataset"
        ? { title: "Couldn't save", message: STORAGE_FULL_MESSAGE }
        : RESTORE_ERROR_TEXTS[convertToBackupError(failure.error, fallbackCode).code];
    return <FailureMessage {...errorText} actionLabel="Go back" onAction={actions.clearFailure} />;
  }
  return (
    <StatusMessage icon="error-outline" tone="error" {...describeDamage(readableDataset)}>
      {readableDataset && (
        <Button
          label="Repair"
          icon="build"
          className="self-stretch"
          onPress={() =>
            actions.replaceDataset(readableDataset, createRepairConfirmation(readableDataset))
          }
        />
      )}
      <Button
        label="Restore a backup"
        icon="settings-backup-restore"
        variant={readableDataset ? "outline" : "primary"}
        className="self-stretch"
        onPress={actions.restoreBackup}
      />
      <Button
        label="Start again"
        variant="destructive"
        className="self-stretch"
        onPress={() => actions.replaceDataset(FIRST_LAUNCH_DATASET, START_AGAIN_CONFIRMATION)}
      />
      <Button label={exitLabel} variant="link" onPress={onExit} />
    </StatusMessage>
  );
}

/** Takes the place of the whole app while the database is damaged, so it needs no store. */
export function DataRecovery(props: DataRecoveryProps) {
  return (
    <SafeAreaView style={{ flex: 1 }}>
      <RecoveryContent {...props} />
    </SafeAreaView>
  );
}
