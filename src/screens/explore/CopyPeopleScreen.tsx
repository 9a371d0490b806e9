import { useState } from "react";

import { NetworkPicker } from "@/components/explore/people/NetworkPicker";
import { ImportSelection } from "@/components/import/ImportSelection";
import { StorageFailure } from "@/components/import/StorageFailure";
import { IMPORT_MODES } from "@/components/import/importModes";
import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { TaskProgress } from "@/components/ui/TaskProgress";
import { useSnackbar } from "@/context/SnackbarContext";
import { useRetryableTask } from "@/hooks/import/useRetryableTask";
import { useBackPress } from "@/hooks/useBackPress";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { listNewCandidateIds, planImport } from "@/lib/import/planImport";
import type { ImportPreview, ImportResult } from "@/lib/import/types";
import { selectNetworks } from "@/redux/selectors/networkSelectors";
import { copyPeople, previewCopy } from "@/redux/thunks/copyPeopleThunks";
import type { RootScreenProps } from "@/types/routes";
import { formatPersonCount } from "@/utils/counts";
import { createStageOptions } from "@/utils/tasks";

const { icon, progressTitle, failureTitle } = IMPORT_MODES.copy;

function describeCopy({ personCount }: ImportResult, networkName: string): string {
  if (personCount === 0) return `“${networkName}” updated`;
  return `${formatPersonCount(personCount)} copied to “${networkName}”`;
}

function moveDuplicatesFirst(preview: ImportPreview): ImportPreview {
  const duplicates = preview.people.filter(({ status }) => status !== "new");
  const newPeople = preview.people.filter(({ status }) => status === "new");
  return { ...preview, people: [...duplicates, ...newPeople] };
}

/** Copies at once, unless the target may have some of the people: then the user chooses. */
export function CopyPeopleScreen({ navigation, route }: RootScreenProps<"CopyPeople">) {
  const { networkId: sourceNetworkId, personIds } = route.params;
  const dispatch = useAppDispatch();
  const { showSnackbar } = useSnackbar();
  const [previewToConfirm, setPreviewToConfirm] = useState<ImportPreview>();
  const networks = useAppSelector(selectNetworks).filter(({ id }) => id !== sourceNetworkId);
  const [selectedId, setSelectedId] = useState(networks.length === 1 ? networks[0].id : undefined);
  const target = networks.find(({ id }) => id === selectedId);
  // A network that the user creates from this screen is the target.
  const [networkCount, setNetworkCount] = useState(networks.length);
  if (networks.length !== networkCount) {
    setNetworkCount(networks.length);
    setSelectedId(networks.at(-1)?.id);
  }

  function finishCopy(result: ImportResult) {
    if (target) showSnackbar({ message: describeCopy(result, target.name) });
    navigation.goBack();
  }

  const { progress, failure, startTask, cancelTask } = useRetryableTask(async (options) => {
    if (!target) return;
    const request = { sourceNetworkId, targetNetworkId: target.id, personIds };
    const preview = await dispatch(previewCopy(request, createStageOptions(options, 0, 0.1)));
    const newIds = listNewCandidateIds(preview.people);
    if (newIds.length < preview.people.length) {
      setPreviewToConfirm(moveDuplicatesFirst(preview));
      return;
    }
    const plan = planImport(preview, new Set(newIds));
    finishCopy(await dispatch(copyPeople(target.id, plan, createStageOptions(options, 0.1, 1))));
  });

  const showNetworks = () => setPreviewToConfirm(undefined);
  useBackPress(previewToConfirm !== undefined, showNetworks);

  if (target && previewToConfirm) {
    return (
      <ImportSelection
        mode="copy"
        networkId={target.id}
        preview={previewToConfirm}
        headerProps={{
          title: "Check duplicates",
          subtitle: `Into ${target.name}`,
          onBack: showNetworks,
        }}
        searchPlaceholder={`Search ${formatPersonCount(previewToConfirm.people.length)}`}
        isPreselected
        onImported={finishCopy}
      />
    );
  }

  const header = (
    <Header title={`Copy ${formatPersonCount(personIds.length)} to…`} onClose={navigation.goBack} />
  );
  if (progress !== undefined) {
    return (
      <Screen header={header}>
        <TaskProgress icon={icon} title={progressTitle} fraction={progress} onCancel={cancelTask} />
      </Screen>
    );
  }
  if (failure) {
    return (
      <Screen header={header}>
        <StorageFailure title={failureTitle} error={failure.error} onRetry={startTask} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        networks.length > 0 && <Button label="Copy" isDisabled={!target} onPress={startTask} />
      }
    >
      <NetworkPicker
        networks={networks}
        selectedId={target?.id}
        onSelect={setSelectedId}
        onCreate={() => navigation.navigate("NetworkEditor", {})}
      />
    </Screen>
  );
}
