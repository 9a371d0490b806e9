import { BackupOverview } from "@/components/backup/BackupOverview";
import { BackupResult } from "@/components/backup/BackupResult";
import { getBackupErrorText } from "@/components/backup/errorTexts";
import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { FailureMessage } from "@/components/ui/FailureMessage";
import { Header } from "@/components/ui/Header";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { TaskProgress } from "@/components/ui/TaskProgress";
import { useAppSelector } from "@/hooks/useStore";
import { useThunkTask } from "@/hooks/useThunkTask";
import { selectNetworks } from "@/redux/selectors/networkSelectors";
import { shareBackup } from "@/redux/thunks/backupThunks";
import type { RootScreenProps } from "@/types/routes";

export function BackupScreen({ navigation }: RootScreenProps<"Backup">) {
  const hasNetworks = useAppSelector((state) => selectNetworks(state).length > 0);
  const { outcome, progress, startTask, cancelTask } = useThunkTask(shareBackup);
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
  if (outcome?.status === "rejected") {
    return (
      <Screen header={header}>
        <FailureMessage
          {...getBackupErrorText(outcome.reason)}
          actionLabel="Try again"
          onAction={startTask}
        />
      </Screen>
    );
  }
  if (outcome?.status === "fulfilled") {
    return (
      <Screen header={header} footer={<Button label="Done" onPress={navigation.goBack} />}>
        <BackupResult summary={outcome.value} onRepeat={startTask} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<Button label="Make backup file" icon="save-alt" onPress={startTask} />}
    >
      <BackupOverview />
    </Screen>
  );
}
