import { useWindowDimensions } from "react-native";

import { PersonAvatar } from "@/components/people/PersonAvatar";
import { Button } from "@/components/ui/Button";
import { CardRow } from "@/components/ui/CardRow";
import { useAppSelector } from "@/hooks/useStore";
import type { Group } from "@/lib/analysis/createGroups";
import { formatFirstNames } from "@/lib/analysis/descriptions";
import type { KeyPerson } from "@/lib/analysis/findKeyPeople";
import type { SuggestedPair } from "@/lib/analysis/suggestPairs";
import { selectPersonConnections } from "@/redux/selectors/connectionSelectors";
import type { Person, PersonPair } from "@/types/entities";
import { formatConnectionCount, formatCount, formatPersonCount } from "@/utils/counts";

import { AvatarStack } from "../AvatarStack";

const MAX_LINE_COUNT = 2;
/** Below this window width, at a font scale of 1, avatars and a button leave no room for text. */
const MIN_WIDTH_FOR_PAIR_AVATARS = 350;

interface PersonRowProps {
  person: Person;
  onPress: (personId: string) => void;
}

export function KeyPersonRow({ person, groupCount, onPress }: PersonRowProps & KeyPerson) {
  const connections = useAppSelector((state) => selectPersonConnections(state, person.id));
  return (
    <CardRow
      leading={<PersonAvatar person={person} />}
      title={person.name}
      subtitle={`Links ${formatCount(groupCount, "group")} · ${formatConnectionCount(connections.length)}`}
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

interface SuggestedPairRowProps extends SuggestedPair {
  onConnect: (pair: PersonPair) => void;
}

export function SuggestedPairRow({ people, mutualPeople, onConnect }: SuggestedPairRowProps) {
  const { width, fontScale } = useWindowDimensions();
  const [personA, personB] = people;
  return (
    <CardRow
      leading={width / fontScale >= MIN_WIDTH_FOR_PAIR_AVATARS && <AvatarStack people={people} />}
      title={formatFirstNames(people)}
      subtitle={`Both know ${formatFirstNames(mutualPeople, 2)}`}
      maxLineCount={MAX_LINE_COUNT}
      trailing={
        <Button
          label="Connect"
          accessibilityLabel={`Connect ${personA.name} and ${personB.name}`}
          variant="outline"
          size="small"
          onPress={() => onConnect({ aId: personA.id, bId: personB.id })}
        />
      }
    />
  );
}
