import { useCallback, useState } from "react";
import { Keyboard, View } from "react-native";

import { BulkConnectionSheet } from "@/components/connections/BulkConnectionSheet";
import { ConnectionCandidateList } from "@/components/connections/ConnectionCandidateList";
import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { useBulkConnectionForm } from "@/hooks/connections/useBulkConnectionForm";
import { useConnectionCandidates } from "@/hooks/connections/useConnectionCandidates";
import { useBackPress } from "@/hooks/useBackPress";
import { useAppSelector } from "@/hooks/useStore";
import { formatFirstName } from "@/lib/analysis/descriptions";
import { selectPeopleById } from "@/redux/selectors/personSelectors";
import { connectPersonToMany } from "@/redux/thunks/bulkConnectionThunks";
import type { RootScreenProps } from "@/types/routes";
import { formatPersonCount } from "@/utils/counts";

export function ConnectToScreen({ navigation, route }: RootScreenProps<"ConnectTo">) {
  const { networkId, personId } = route.params;
  const person = useAppSelector((state) => selectPeopleById(state, networkId)[personId]);
  const { candidates, connectedIds, selectedIds, toggleId, addCandidate } = useConnectionCandidates(
    networkId,
    personId,
  );
  const targets = candidates.filter(({ id }) => selectedIds.has(id));
  const hasTargets = targets.length > 0;
  const { control, submitForm } = useBulkConnectionForm(
    (details) => connectPersonToMany(person, targets, details),
    hasTargets,
  );

  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = useCallback(() => setIsSheetOpen(false), []);
  useBackPress(isSheetOpen, closeSheet);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  const header = (
    <Header title={`Connect ${formatFirstName(person)} to…`} onClose={navigation.goBack} />
  );
  const footer = (
    <Button
      label={hasTargets ? `Continue with ${formatPersonCount(targets.length)}` : "Continue"}
      isDisabled={!hasTargets}
      onPress={openSheet}
    />
  );

  return (
    <>
      <View className="flex-1" aria-hidden={isSheetOpen} collapsable={false}>
        <Screen header={header} footer={footer}>
          <ConnectionCandidateList
            candidates={candidates}
            connectedIds={connectedIds}
            selectedIds={selectedIds}
            onToggle={toggleId}
            onAdd={addCandidate}
          />
        </Screen>
      </View>
      {isSheetOpen && (
        <View className="absolute inset-0">
          <BulkConnectionSheet
            people={targets}
            summary={`will be connected to ${person.name}`}
            control={control}
            onCancel={closeSheet}
            onSave={submitForm}
          />
        </View>
      )}
    </>
  );
}
