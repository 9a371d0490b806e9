import { BackupReminderCard } from "@/components/backup/BackupReminderCard";
import { Screen } from "@/components/layout/Screen";
import { NetworkIllustration } from "@/components/networks/NetworkIllustration";
import { SortableNetworkList } from "@/components/networks/SortableNetworkList";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { useDeleteConfirmation } from "@/hooks/useDeleteConfirmation";
import { useAppDispatch, useAppSelector, useAppStore } from "@/hooks/useStore";
import { deleteNetwork } from "@/redux/actions";
import { selectNetworks } from "@/redux/selectors/networkSelectors";
import { selectNetworkPeople } from "@/redux/selectors/personSelectors";
import type { Network } from "@/types/entities";
import type { NetworksScreenProps } from "@/types/routes";
import { formatPersonCount } from "@/utils/counts";

const FLOATING_BUTTON_AREA_HEIGHT = 72;

export function NetworkListScreen({ navigation }: NetworksScreenProps<"NetworkList">) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const confirmDeletion = useDeleteConfirmation();
  const networks = useAppSelector(selectNetworks);

  function openNewNetworkEditor() {
    navigation.navigate("NetworkEditor", {});
  }

  async function requestDeletion(network: Network) {
    const personCount = selectNetworkPeople(store.getState(), network.id).length;
    const isConfirmed = await confirmDeletion(
      `Delete “${network.name}”?`,
      personCount === 0
        ? "There are no people in this network."
        : `You will lose ${formatPersonCount(personCount)}, with their connections and photos.`,
    );
    if (isConfirmed) dispatch(deleteNetwork(network.id));
  }

  if (networks.length === 0) {
    return (
      <Screen header={<Header title="Networks" />}>
        <StatusMessage
          icon={<NetworkIllustration />}
          title="No networks yet"
          message="Map the people you know and how they know each other. Everything stays on this phone."
        >
          <Button label="Create" icon="add" onPress={openNewNetworkEditor} />
          <Button
            label="Restore a backup"
            variant="link"
            onPress={() => navigation.navigate("Restore")}
          />
        </StatusMessage>
      </Screen>
    );
  }

  const header = (
    <Header title="Networks">
      <IconButton
        icon="search"
        label="Search all networks"
        className="-mr-2.5"
        onPress={() => navigation.navigate("Search")}
      />
    </Header>
  );
  return (
    <Screen header={header} toastOffset={FLOATING_BUTTON_AREA_HEIGHT}>
      <SortableNetworkList
        networks={networks}
        header={<BackupReminderCard onBackUp={() => navigation.navigate("Backup")} />}
        onOpen={(network) => navigation.navigate("Graph", { networkId: network.id })}
        onEdit={(network) => navigation.navigate("NetworkEditor", { networkId: network.id })}
        onDelete={requestDeletion}
      />
      <IconButton
        icon="add"
        label="New network"
        color="onFill"
        className="absolute bottom-4 right-4 h-14 w-14 bg-buttonBackground"
        onPress={openNewNetworkEditor}
      />
    </Screen>
  );
}
