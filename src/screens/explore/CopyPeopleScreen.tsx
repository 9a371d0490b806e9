import { useState } from "react";

import { NetworkPicker } from "@/components/explore/people/NetworkPicker";
import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { FailureMessage, STORAGE_FULL_MESSAGE } from "@/components/ui/FailureMessage";
import { Header } from "@/components/ui/Header";
import { TaskProgress } from "@/components/ui/TaskProgress";
import { useSnackbar } from "@/context/SnackbarContext";
import { useTask } from "@/hooks/useTask";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { selectNetworks } from "@/redux/selectors/networkSelectors";
import { copyPeople } from "@/redux/thunks/copyPeopleThunks";
import type { RootScreenProps } from "@/types/routes";
import { formatPersonCount } from "@/utils/counts";

export function CopyPeopleScreen({ navigation, route }: RootScreenProps<"CopyPeople">) {
  const { networkId: sourceNetworkId, personIds } = route.params;
  const dispatch = useAppDispatch();
  const { showSnackbar } = useSnackbar();
  const { progress, runTask, cancelTask } = useTask();
  const [hasFailed, setHasFailed] = useState(false);
  const [selectedId, setSelectedId] = useState<string>();
  const networks = useAppSelector(selectNetworks).filter(({ id }) => id !== sourceNetworkId);
  const targetNetwork =
    networks.length === 1 ? networks[0] : networks.find(({ id }) => id === selectedId);

  function startCopy() {
    if (!targetNetwork) return;
    setHasFailed(false);
    runTask(async (options) => {
      const request = { sourceNetworkId, targetNetworkId: targetNetwork.id, personIds };
      const copies = await dispatch(copyPeople(request, options));
      showSnackbar({
        message: `${formatPersonCount(copies.length)} copied to “${targetNetwork.name}”`,
      });
      navigation.goBack();
    }).catch(() => setHasFailed(true));
  }

  const header = (
    <Header title={`Copy ${formatPersonCount(personIds.length)} to…`} onClose={navigation.goBack} />
  );

  if (progress !== undefined) {
    return (
      <Screen header={header}>
        <TaskProgress
          icon="content-copy"
          title="Copying…"
          fraction={progress}
          onCancel={cancelTask}
        />
      </Screen>
    );
  }
  if (hasFailed) {
    return (
      <Screen header={header}>
        <FailureMessage
          title="Couldn't copy the photos"
          message={STORAGE_FULL_MESSAGE}
          actionLabel="Try again"
          onAction={startCopy}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        networks.length > 0 && (
          <Button label="Copy" isDisabled={!targetNetwork} onPress={startCopy} />
        )
      }
    >
      <NetworkPicker
        networks={networks}
        selectedId={targetNetwork?.id}
        onSelect={setSelectedId}
        onCreate={() => navigation.navigate("NetworkEditor", {})}
      />
    </Screen>
  );
}
