import { BackupOverview } from "@/components/backup/BackupOverview";
import { BackupResult } from "@/components/backup/BackupResult";
import { getBackupErrorText } from "@/components/backup/errorTexts";
import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { FailureMessage } from "@/components/ui/FailureMessage";
import { Header } from "@/components/ui/Header";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { TaskProgress } from "@/components/ui/TaskProgress";
import { useBackup } from "@/hooks/backup/useBackup";
import { useAppSelector } from "@/hooks/useStore";
import { selectNetworks } from "@/redux/selectors/networkSelectors";
import type { RootScreenProps } from "@/types/routes";

export function BackupScreen({ navigation }: RootScreenProps<"Backup">) {
  const hasNetworks = useAppSelector((state) => selectNetworks(state).length > 0);
  const { progress, summary, error, startBackup, cancelTask } = useBackup();
  const header = <Header title="Back up" onClose={navigation.goBack} />;

  if (!hasNetworks) {
    return (
      <Screen header={header}>
        <StatusMessage
          icon="save-alt"
          title="Nothing to back up yet"
          message="Once you have a network, you can keep a copy of it in a file."
        >
          <Button
            label="Create a network"
            icon="add"
            onPress={() => navigation.navigate("NetworkEditor", {})}
          />
        </StatusMessage>
      </Screen>
    );
  }
  if (progress !== undefined) {
    return (
      <Screen header={header}>
        <TaskProgress
          icon="save-alt"
          title="Making your backup…"
          fraction={progress}
          onCancel={cancelTask}
        />
      </Screen>
    );
  }
  if (error) {
    return (
      <Screen header={header}>
        <FailureMessage
          {...getBackupErrorText(error)}
          actionLabel="Try again"
          onAction={startBackup}
        />
      </Screen>
    );
  }
  if (summary) {
    return (
      <Screen header={header} footer={<Button label="Done" onPress={navigation.goBack} />}>
        <BackupResult summary={summary} onRepeat={startBackup} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<Button label="Make backup file" icon="save-alt" onPress={startBackup} />}
    >
      <BackupOverview />
    </Screen>
  );
}
