import { useMemo } from "react";

import { AddPeopleMessage } from "@/components/explore/AddPeopleMessage";
import { Screen } from "@/components/layout/Screen";
import { PersonSearchList } from "@/components/people/PersonSearchList";
import { SelectablePersonRow } from "@/components/people/SelectablePersonRow";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { useEditorExit } from "@/hooks/useEditorExit";
import { useNetworkPersonSearch } from "@/hooks/useNetworkPersonSearch";
import { useSelection } from "@/hooks/useSelection";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { formatOccupation } from "@/lib/people/occupation";
import { selectGroupsById } from "@/redux/selectors/groupSelectors";
import { selectSortedNetworkPeople } from "@/redux/selectors/personSelectors";
import { changeMembers } from "@/redux/thunks/groupThunks";
import type { RootScreenProps } from "@/types/routes";
import { formatPersonCount } from "@/utils/counts";

export function GroupMembersScreen({ navigation, route }: RootScreenProps<"GroupMembers">) {
  const { networkId, groupId } = route.params;
  const dispatch = useAppDispatch();
  const group = useAppSelector((state) => selectGroupsById(state, networkId)[groupId]);
  const people = useAppSelector((state) => selectSortedNetworkPeople(state, networkId));
  const { memberIds, candidates } = useMemo(() => {
    const members = people.filter(({ groupIds }) => groupIds.includes(groupId));
    const otherPeople = people.filter(({ groupIds }) => !groupIds.includes(groupId));
    return {
      memberIds: new Set(members.map(({ id }) => id)),
      candidates: [...members, ...otherPeople],
    };
  }, [people, groupId]);
  const search = useNetworkPersonSearch(networkId, candidates);
  const { selectedIds, toggleId } = useSelection(memberIds);
  const addedIds = [...selectedIds].filter((id) => !memberIds.has(id));
  const removedIds = [...memberIds].filter((id) => !selectedIds.has(id));
  const finishEditing = useEditorExit(addedIds.length + removedIds.length > 0);

  return (
    <Screen
      header={
        <Header
          title={group.name}
          subtitle={formatPersonCount(selectedIds.size)}
          onClose={navigation.goBack}
        />
      }
      footer={
        <Button
          label="Save"
          onPress={() => finishEditing(() => dispatch(changeMembers(group, addedIds, removedIds)))}
        />
      }
    >
      <PersonSearchList
        search={search}
        emptyState={
          <AddPeopleMessage
            networkId={networkId}
            title="Nobody here yet"
            message="Add people to the network, then put them in this group."
          />
        }
        renderRow={({ person, matchedText }) => (
          <SelectablePersonRow
            person={person}
            subtitle={matchedText ?? formatOccupation(person)}
            isSelected={selectedIds.has(person.id)}
            onToggle={toggleId}
          />
        )}
      />
    </Screen>
  );
}
