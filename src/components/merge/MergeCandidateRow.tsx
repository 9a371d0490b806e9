import { PersonRow } from "@/components/people/PersonRow";
import { usePersonDescription } from "@/hooks/person/usePersonDescription";
import type { Person } from "@/types/entities";

interface MergeCandidateRowProps {
  person: Person;
  matchedText?: string;
  duplicateReason?: string;
  onPress: (personId: string) => void;
}

export function MergeCandidateRow({
  person,
  matchedText,
  duplicateReason,
  onPress,
}: MergeCandidateRowProps) {
  const description = usePersonDescription(person);
  const defaultSubtitle = duplicateReason ? `${duplicateReason} · ${description}` : description;
  return <PersonRow person={person} subtitle={matchedText ?? defaultSubtitle} onPress={onPress} />;
}
