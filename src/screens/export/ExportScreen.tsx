import { ExportOverview } from "@/components/export/ExportOverview";
import { ExportResult } from "@/components/export/ExportResult";
import { FileDeliveryScreen } from "@/components/export/FileDeliveryScreen";
import { NoPeopleScreen } from "@/components/export/NoPeopleScreen";
import { describeDeliveryError } from "@/components/export/describeDeliveryError";
import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { getExportFileName } from "@/lib/export/fileName";
import { selectNetwork } from "@/redux/selectors/networkSelectors";
import { selectNetworkPeople } from "@/redux/selectors/personSelectors";
import { exportNetwork } from "@/redux/thunks/exportThunks";
import type { RootScreenProps } from "@/types/routes";

export function ExportScreen({ navigation, route }: RootScreenProps<"Export">) {
  const { networkId } = route.params;
  const dispatch = useAppDispatch();
  const networkName = useAppSelector((state) => selectNetwork(state, networkId)?.name ?? "");
  const hasPeople = useAppSelector((state) => selectNetworkPeople(state, networkId).length > 0);
  const fileName = getExportFileName(networkName);
  const header = <Header title="Export" onClose={navigation.goBack} />;

  if (!hasPeople) {
    return (
      <NoPeopleScreen
        networkId={networkId}
        header={header}
        icon="ios-share"
        title="Nothing to export yet"
        message="Once this network has people, you can save them as a spreadsheet."
      />
    );
  }
  return (
    <FileDeliveryScreen
      header={header}
      progressIcon="ios-share"
      progressTitle="Making your file…"
      deliverFile={(destination, options) =>
        dispatch(exportNetwork(networkId, destination, options))
      }
      getErrorText={(error, destination) => ({
        title: "Couldn't make the file",
        message: describeDeliveryError(error, destination),
      })}
      renderDelivery={({ destination, onRestart }) => (
        <Screen header={header} footer={<Button label="Done" onPress={navigation.goBack} />}>
          <ExportResult fileName={fileName} destination={destination} onRestart={onRestart} />
        </Screen>
      )}
    >
      <ExportOverview networkId={networkId} fileName={fileName} />
    </FileDeliveryScreen>
  );
}
