import { memo } from "react";

import { PersonRow } from "@/components/people/PersonRow";
import { SelectablePersonRow } from "@/components/people/SelectablePersonRow";
import { IconButton } from "@/components/ui/IconButton";
import { usePersonDescription } from "@/hooks/person/usePersonDescription";
import type { Person } from "@/types/entities";

interface PeopleListRowProps {
  person: Person;
  matchedText?: string;
  isSelecting: boolean;
  isSelected: boolean;
  onToggle: (personId: string) => void;
  onOpen: (personId: string) => void;
  onLocate: (personId: string) => void;
}

export const PeopleListRow = memo(function PeopleListRow({
  person,
  matchedText,
  isSelecting,
  isSelected,
  onToggle,
  onOpen,
  onLocate,
}: PeopleListRowProps) {
  const description = usePersonDescription(person);
  const summaryProps = { person, subtitle: matchedText ?? description };

  if (isSelecting) {
    return <SelectablePersonRow {...summaryProps} isSelected={isSelected} onToggle={onToggle} />;
  }
  return (
    <PersonRow
      {...summaryProps}
      trailing={
        <IconButton
          icon="my-location"
          label={`Show ${person.name} on the graph`}
          color="accent"
          className="-ml-2 mr-1.5"
          onPress={() => onLocate(person.id)}
        />
      }
      onPress={onOpen}
    />
  );
});
