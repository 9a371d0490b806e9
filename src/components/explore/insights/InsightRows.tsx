import { PersonAvatar } from "@/components/people/PersonAvatar";
import { CardRow } from "@/components/ui/CardRow";
import type { KeyPerson } from "@/lib/analysis/findKeyPeople";
import { formatOccupation } from "@/lib/people/occupation";
import type { Person } from "@/types/entities";
import { formatConnectionCount, joinCounts } from "@/utils/counts";

const MAX_LINE_COUNT = 2;

interface PersonRowProps {
  person: Person;
  onPress: (personId: string) => void;
}

function formatPercentage(ratio: number): string {
  return ratio < 0.01 ? "under 1%" : `${Math.round(100 * ratio)}%`;
}

export function KeyPersonRow({
  person,
  pathRatio,
  connectionCount,
  onPress,
}: PersonRowProps & KeyPerson) {
  const subtitle = joinCounts(
    `On ${formatPercentage(pathRatio)} of paths`,
    formatConnectionCount(connectionCount),
  );
  return (
    <CardRow
      leading={<PersonAvatar person={person} />}
      title={person.name}
      subtitle={subtitle}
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
      subtitle={formatOccupation(person)}
      maxLineCount={MAX_LINE_COUNT}
      onPress={() => onPress(person.id)}
    />
  );
}
