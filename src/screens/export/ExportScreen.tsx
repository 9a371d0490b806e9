import { ExportOverview } from "@/components/export/ExportOverview";
import { ExportResult } from "@/components/export/ExportResult";
import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { FailureMessage, STORAGE_FULL_MESSAGE } from "@/components/ui/FailureMessage";
import { Header } from "@/components/ui/Header";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { TaskProgress } from "@/components/ui/TaskProgress";
import { useAppSelector } from "@/hooks/useStore";
import { useThunkTask } from "@/hooks/useThunkTask";
import { getExportFileName } from "@/lib/export/fileName";
import { selectNetwork } from "@/redux/selectors/networkSelectors";
import { selectNetworkPeople } from "@/redux/selectors/personSelectors";
import { exportNetwork } from "@/redux/thunks/exportThunks";
import type { RootScreenProps } from "@/types/routes";

export function ExportScreen({ navigation, route }: RootScreenProps<"Export">) {
  const { networkId } = route.params;
  const networkName = useAppSelector((state) => selectNetwork(state, networkId)?.name ?? "");
  const hasPeople = useAppSelector((state) => selectNetworkPeople(state, networkId).length > 0);
  const fileName = getExportFileName(networkName);
  const { outcome, progress, startTask, cancelTask } = useThunkTask((options) =>
    exportNetwork(networkId, fileName, options),
  );
  const header = <Header title="Export" onClose={navigation.goBack} />;

  if (!hasPeople) {
    return (
      <Screen header={header}>
        <StatusMessage
          icon="ios-share"
          title="Nothing to export yet"
          message="Once this network has people, you can save them as a spreadsheet."
        >
          <Button
            label="Add a person"
            icon="add"
            onPress={() => navigation.replace("PersonEditor", { networkId })}
          />
        </StatusMessage>
      </Screen>
    );
  }
  if (progress !== undefined) {
    return (
      <Screen header={header}>
        <TaskProgress
          icon="ios-share"
          title="Making your file…"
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
          title="Couldn't make the file"
          message={STORAGE_FULL_MESSAGE}
          actionLabel="Try again"
          onAction={startTask}
        />
      </Screen>
    );
  }
  if (outcome?.status === "fulfilled") {
    return (
      <Screen header={header} footer={<Button label="Done" onPress={navigation.goBack} />}>
        <ExportResult fileName={fileName} onRepeat={startTask} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<Button label="Export as CSV" icon="ios-share" onPress={startTask} />}
    >
      <ExportOverview networkId={networkId} fileName={fileName} />
    </Screen>
  );
}
