import { AvatarStack } from "@/components/people/AvatarStack";
import { PersonAvatar } from "@/components/people/PersonAvatar";
import { CardRow } from "@/components/ui/CardRow";
import { useAppSelector } from "@/hooks/useStore";
import type { Group } from "@/lib/analysis/createGroups";
import type { KeyPerson } from "@/lib/analysis/findKeyPeople";
import { selectPersonConnections } from "@/redux/selectors/connectionSelectors";
import type { Person } from "@/types/entities";
import { formatConnectionCount, formatCount, formatPersonCount, joinCounts } from "@/utils/counts";

const MAX_LINE_COUNT = 2;

interface PersonRowProps {
  person: Person;
  onPress: (personId: string) => void;
}

export function KeyPersonRow({ person, groupCount, onPress }: PersonRowProps & KeyPerson) {
  const connections = useAppSelector((state) =>
    selectPersonConnections(state, person.networkId, person.id),
  );
  const countText = joinCounts(
    formatCount(groupCount, "group"),
    formatConnectionCount(connections.length),
  );
  return (
    <CardRow
      leading={<PersonAvatar person={person} />}
      title={person.name}
      subtitle={`Links ${countText}`}
      maxLineCount={MAX_LINE_COUNT}
      onPress={() => onPress(person.id)}
    />
  );
}

export function UnconnectedPersonRow({ person, onPress }: PersonRowProps) {
  return (
    <CardRow
      leading={<PersonAvatar person={person} />}
      title={person.name}
      subtitle={person.workplace}
      maxLineCount={MAX_LINE_COUNT}
      onPress={() => onPress(person.id)}
    />
  );
}

export function GroupRow({ group, onPress }: { group: Group; onPress: (group: Group) => void }) {
  return (
    <CardRow
      leading={<AvatarStack people={group.members} />}
      title={group.name}
      subtitle={formatPersonCount(group.members.length)}
      maxLineCount={MAX_LINE_COUNT}
      onPress={() => onPress(group)}
    />
  );
}
