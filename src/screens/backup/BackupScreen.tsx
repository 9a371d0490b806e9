import { BackupOverview } from "@/components/backup/BackupOverview";
import { BackupResult } from "@/components/backup/BackupResult";
import { getBackupErrorText } from "@/components/backup/errorTexts";
import { FileDeliveryScreen } from "@/components/export/FileDeliveryScreen";
import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { selectNetworks } from "@/redux/selectors/networkSelectors";
import { createBackup } from "@/redux/thunks/backupThunks";
import type { RootScreenProps } from "@/types/routes";

export function BackupScreen({ navigation }: RootScreenProps<"Backup">) {
  const dispatch = useAppDispatch();
  const hasNetworks = useAppSelector((state) => selectNetworks(state).length > 0);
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
  return (
    <FileDeliveryScreen
      header={header}
      progressIcon="save-alt"
      progressTitle="Making your backup…"
      deliverFile={(destination, options) => dispatch(createBackup(destination, options))}
      getErrorText={getBackupErrorText}
      renderDelivery={({ result, destination, onRestart }) => (
        <BackupResult
          header={header}
          summary={result}
          destination={destination}
          onRestart={onRestart}
          onClose={navigation.goBack}
        />
      )}
    >
      <BackupOverview />
    </FileDeliveryScreen>
  );
}
