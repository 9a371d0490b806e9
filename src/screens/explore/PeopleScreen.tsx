import { useCallback, useState } from "react";

import { PeopleEmptyState } from "@/components/explore/people/PeopleEmptyState";
import { PeopleListRow } from "@/components/explore/people/PeopleListRow";
import { PersonSectionHeading } from "@/components/explore/people/PersonSectionHeading";
import { SelectionActions } from "@/components/explore/people/SelectionActions";
import { SelectionHeader } from "@/components/explore/people/SelectionHeader";
import { Screen } from "@/components/layout/Screen";
import { PersonSearchList, type PersonListItem } from "@/components/people/PersonSearchList";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { UnderlineTabs } from "@/components/ui/UnderlineTabs";
import { useGraphHighlight } from "@/hooks/explore/useGraphHighlight";
import { usePeopleTab, type PeopleTab } from "@/hooks/explore/usePeopleTab";
import { useSelectMode } from "@/hooks/explore/useSelectMode";
import { useNetworkPersonSearch } from "@/hooks/useNetworkPersonSearch";
import { useAppSelector } from "@/hooks/useStore";
import { selectNetworkPeople } from "@/redux/selectors/personSelectors";
import type { Person } from "@/types/entities";
import type { NetworksScreenProps } from "@/types/routes";

const TABS: { label: string; value: PeopleTab }[] = [
  { label: "A–Z", value: "name" },
  { label: "Workplace", value: "workplace" },
  { label: "Unconnected", value: "unconnected" },
];

export function PeopleScreen({ navigation, route }: NetworksScreenProps<"People">) {
  const { networkId } = route.params;
  const openHighlight = useGraphHighlight(networkId);
  const hasPeople = useAppSelector((state) => selectNetworkPeople(state, networkId).length > 0);
  const [tab, setTab] = useState<PeopleTab>("name");
  const { people, sectionsByFirstPersonId } = usePeopleTab(networkId, tab);
  const search = useNetworkPersonSearch(networkId, people);
  const { isSelecting, selectedIds, setSelectedIds, toggleId, startSelecting, stopSelecting } =
    useSelectMode();

  const openProfile = useCallback(
    (personId: string) => navigation.navigate("Profile", { networkId, personId }),
    [navigation, networkId],
  );
  const locatePerson = useCallback(
    (personId: string) => openHighlight({ kind: "person", personId }),
    [openHighlight],
  );

  function renderRow({ person, matchedText }: PersonListItem<Person>) {
    // Search results are in rank order, so they have no sections.
    const section = search.appliedQuery === "" ? sectionsByFirstPersonId.get(person.id) : undefined;
    return (
      <>
        {section && <PersonSectionHeading section={section} />}
        <PeopleListRow
          person={person}
          matchedText={matchedText}
          query={search.appliedQuery}
          isSelecting={isSelecting}
          isSelected={selectedIds.has(person.id)}
          onToggle={toggleId}
          onOpen={openProfile}
          onLocate={locatePerson}
        />
      </>
    );
  }

  const header = isSelecting ? (
    <SelectionHeader
      listedPeople={search.results}
      selectedIds={selectedIds}
      onChange={setSelectedIds}
      onClose={stopSelecting}
    />
  ) : (
    <Header title="People" onBack={navigation.goBack}>
      {hasPeople && <Button label="Select" variant="link" size="small" onPress={startSelecting} />}
    </Header>
  );

  return (
    <Screen
      header={header}
      footer={
        isSelecting && <SelectionActions networkId={networkId} personIds={[...selectedIds]} />
      }
    >
      <PersonSearchList
        search={search}
        scrollResetKey={tab}
        emptyState={<PeopleEmptyState networkId={networkId} hasPeople={hasPeople} />}
        renderRow={renderRow}
      >
        <UnderlineTabs tabs={TABS} selectedValue={tab} onSelect={setTab} />
      </PersonSearchList>
    </Screen>
  );
}
