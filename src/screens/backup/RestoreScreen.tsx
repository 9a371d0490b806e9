import { RestorePreview } from "@/components/backup/RestorePreview";
import { RestoreResult } from "@/components/backup/RestoreResult";
import { RESTORE_ERROR_TEXTS } from "@/components/backup/errorTexts";
import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { FailureMessage } from "@/components/ui/FailureMessage";
import { Header } from "@/components/ui/Header";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { TaskProgress } from "@/components/ui/TaskProgress";
import { useRestore } from "@/hooks/backup/useRestore";
import type { RootScreenProps } from "@/types/routes";
import { formatCount } from "@/utils/counts";

export function RestoreScreen({ navigation }: RootScreenProps<"Restore">) {
  const { backup, selectedIds, progress, error, restoredCounts, ...actions } = useRestore();
  const header = <Header title="Restore" onClose={navigation.goBack} />;

  function showNetworks() {
    navigation.popTo("Tabs", {
      screen: "NetworksTab",
      params: { screen: "NetworkList", pop: true },
    });
  }

  if (progress !== undefined) {
    return (
      <Screen header={header}>
        <TaskProgress
          icon="settings-backup-restore"
          title={backup ? "Restoring…" : "Opening your backup…"}
          fraction={progress}
          onCancel={actions.cancelTask}
        />
      </Screen>
    );
  }
  if (error) {
    const canRetry = error.code === "writeFailed" || error.code === "damagedDatabase";
    return (
      <Screen header={header}>
        <FailureMessage
          {...RESTORE_ERROR_TEXTS[error.code]}
          actionLabel={canRetry ? "Try again" : "Choose another file"}
          onAction={canRetry ? actions.startRestore : actions.chooseFile}
        />
      </Screen>
    );
  }
  if (restoredCounts) {
    return (
      <Screen header={header} footer={<Button label="Show my networks" onPress={showNetworks} />}>
        <RestoreResult counts={restoredCounts} />
      </Screen>
    );
  }
  if (backup) {
    const hasSelection = selectedIds.size > 0;
    const restoreButton = (
      <Button
        label={
          hasSelection
            ? `Restore ${formatCount(selectedIds.size, "network")}`
            : "Tick a network to restore"
        }
        isDisabled={!hasSelection}
        onPress={actions.startRestore}
      />
    );
    return (
      <Screen
        header={
          <Header title="Restore" onClose={navigation.goBack}>
            <Button label="Change file" variant="link" size="small" onPress={actions.chooseFile} />
          </Header>
        }
        footer={restoreButton}
      >
        <RestorePreview backup={backup} selectedIds={selectedIds} onToggle={actions.toggleId} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <StatusMessage
        icon="settings-backup-restore"
        title="Bring your networks back"
        message="Choose a Kithmap backup file. You'll see what it holds first, and nothing already here is replaced."
      >
        <Button label="Choose backup file" icon="folder-open" onPress={actions.chooseFile} />
      </StatusMessage>
    </Screen>
  );
}
