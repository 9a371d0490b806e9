import { useCallback, useState } from "react";
import { Keyboard, View } from "react-native";

import { BulkConnectionSheet } from "@/components/explore/connect/BulkConnectionSheet";
import { NewPersonRow } from "@/components/explore/connect/NewPersonRow";
import { Screen } from "@/components/layout/Screen";
import { PersonSearchList, type PersonListItem } from "@/components/people/PersonSearchList";
import { SelectablePersonRow } from "@/components/people/SelectablePersonRow";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { useBulkConnectionForm } from "@/hooks/connections/useBulkConnectionForm";
import { useConnectionCandidates } from "@/hooks/connections/useConnectionCandidates";
import { useBackPress } from "@/hooks/useBackPress";
import { usePersonSearch } from "@/hooks/usePersonSearch";
import { useAppSelector } from "@/hooks/useStore";
import { formatFirstName } from "@/lib/analysis/descriptions";
import { includesName } from "@/lib/search/searchPeople";
import { selectPeopleById } from "@/redux/selectors/personSelectors";
import { connectPersonToMany, type ConnectionCandidate } from "@/redux/thunks/bulkConnectionThunks";
import type { RootScreenProps } from "@/types/routes";
import { formatPersonCount } from "@/utils/counts";

export function ConnectToScreen({ navigation, route }: RootScreenProps<"ConnectTo">) {
  const { networkId, personId } = route.params;
  const person = useAppSelector((state) => selectPeopleById(state)[personId]);
  const { candidates, connectedIds, selectedIds, toggleId, addCandidate } = useConnectionCandidates(
    networkId,
    personId,
  );
  const search = usePersonSearch(candidates);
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

  function addTypedName(name: string) {
    addCandidate(name);
    search.setQuery("");
  }

  function renderRow({ person: candidate, matchedText }: PersonListItem<ConnectionCandidate>) {
    const isConnected = connectedIds.has(candidate.id);
    return (
      <SelectablePersonRow
        person={candidate}
        subtitle={candidate.isNew ? "New person" : (matchedText ?? candidate.workplace)}
        badge={isConnected ? "Connected" : undefined}
        isSelected={selectedIds.has(candidate.id)}
        isDisabled={isConnected}
        onToggle={toggleId}
      />
    );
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
          <PersonSearchList
            search={search}
            placeholder="Search, or type a new name"
            emptyState={
              <StatusMessage
                icon="person-add"
                title="Nobody else here yet"
                message="Type a name above to add someone."
              />
            }
            renderRow={renderRow}
          >
            {!includesName(search.results, search.appliedQuery) && (
              <NewPersonRow query={search.query} onAdd={addTypedName} />
            )}
          </PersonSearchList>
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
