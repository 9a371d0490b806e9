import { useMemo } from "react";
import { View } from "react-native";

import { PersonSearchList, type PersonListItem } from "@/components/people/PersonSearchList";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { useNetworkPersonSearch } from "@/hooks/useNetworkPersonSearch";
import { useAppSelector } from "@/hooks/useStore";
import { rankMergeCandidates } from "@/lib/merge/rankMergeCandidates";
import { selectSortedNetworkPeople } from "@/redux/selectors/personSelectors";
import type { Person } from "@/types/entities";

import { MergeCandidateRow } from "./MergeCandidateRow";

/** Returns the title of the section that starts at `rowIndex`, if one does. */
function getSectionTitle(rowIndex: number, duplicateCount: number): string | undefined {
  if (duplicateCount === 0) return undefined;
  if (rowIndex === 0) return "Likely duplicates";
  return rowIndex === duplicateCount ? "Everyone else" : undefined;
}

interface MergeCandidateListProps {
  keptPerson: Person;
  onSelect: (personId: string) => void;
}

export function MergeCandidateList({ keptPerson, onSelect }: MergeCandidateListProps) {
  const networkPeople = useAppSelector((state) =>
    selectSortedNetworkPeople(state, keptPerson.networkId),
  );
  const { people, reasonsByPersonId } = useMemo(
    () => rankMergeCandidates(keptPerson, networkPeople),
    [keptPerson, networkPeople],
  );
  const search = useNetworkPersonSearch(keptPerson.networkId, people);

  function renderRow({ person, index, matchedText }: PersonListItem<Person>) {
    const sectionTitle =
      search.appliedQuery === "" ? getSectionTitle(index, reasonsByPersonId.size) : undefined;
    return (
      <>
        {sectionTitle !== undefined && (
          <View className="px-4 pt-1">
            <SectionHeader title={sectionTitle} />
          </View>
        )}
        <MergeCandidateRow
          person={person}
          matchedText={matchedText}
          duplicateReason={reasonsByPersonId.get(person.id)}
          onPress={onSelect}
        />
      </>
    );
  }

  return (
    <PersonSearchList
      search={search}
      renderRow={renderRow}
      emptyState={
        <StatusMessage
          icon="merge"
          title="Nobody to merge with"
          message="If someone is ever in this network twice, you can combine the two here."
        />
      }
    />
  );
}
