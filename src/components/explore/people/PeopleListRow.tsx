import { memo } from "react";

import { LocatablePersonRow } from "@/components/people/LocatablePersonRow";
import { SelectablePersonRow } from "@/components/people/SelectablePersonRow";
import { usePersonDescription } from "@/hooks/person/usePersonDescription";
import type { Person } from "@/types/entities";

interface PeopleListRowProps {
  person: Person;
  matchedText?: string;
  query: string;
  isSelecting: boolean;
  isSelected: boolean;
  onToggle: (personId: string) => void;
  onOpen: (personId: string) => void;
  onLocate: (personId: string) => void;
}

export const PeopleListRow = memo(function PeopleListRow({
  person,
  matchedText,
  query,
  isSelecting,
  isSelected,
  onToggle,
  onOpen,
  onLocate,
}: PeopleListRowProps) {
  const description = usePersonDescription(person);
  const summaryProps = {
    person,
    subtitle: matchedText ?? description,
    query: matchedText && query,
  };

  if (isSelecting) {
    return <SelectablePersonRow {...summaryProps} isSelected={isSelected} onToggle={onToggle} />;
  }
  return <LocatablePersonRow {...summaryProps} onPress={onOpen} onLocate={onLocate} />;
});
