import type { ReactNode } from "react";
import { View } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { useAppDispatch } from "@/hooks/useStore";
import { recordBackup, type BackupSummary } from "@/redux/thunks/backupThunks";
import type { FileDestination } from "@/types/files";

import { BackupSummaryCard } from "./BackupSummaryCard";

interface BackupResultProps {
  header: ReactNode;
  summary: BackupSummary;
  destination: FileDestination;
  onRestart: () => void;
  onClose: () => void;
}

export function BackupResult({
  header,
  summary,
  destination,
  onRestart,
  onClose,
}: BackupResultProps) {
  const dispatch = useAppDispatch();

  function confirmBackup() {
    dispatch(recordBackup(summary.createdAt));
    onClose();
  }

  if (destination === "directory") {
    return (
      <Screen header={header} footer={<Button label="Done" onPress={onClose} />}>
        <StatusMessage
          icon="check"
          tone="success"
          title="Backup saved"
          message="Kithmap read the file back to check it. If the folder is only on this phone, keep a copy somewhere else too."
        >
          {/* The file's name is not shown, because a name that was in use gets a number. */}
          <BackupSummaryCard summary={summary} title="In the file" />
        </StatusMessage>
      </Screen>
    );
  }
  const answerButtons = (
    <View className="gap-2">
      <Button label="Yes, it's saved" onPress={confirmBackup} />
      <Button label="No, not yet" variant="outline" onPress={onRestart} />
    </View>
  );
  return (
    <Screen header={header} footer={answerButtons}>
      <StatusMessage
        icon="help-outline"
        title="Was the file saved?"
        message="Kithmap can't see where it went. It only counts as a backup once it has arrived."
      >
        <BackupSummaryCard summary={summary} title={summary.fileName} />
      </StatusMessage>
    </Screen>
  );
}
