import { PersonRow } from "@/components/people/PersonRow";
import { usePersonDescription } from "@/hooks/person/usePersonDescription";
import type { Person } from "@/types/entities";

interface PathCandidateRowProps {
  person: Person;
  matchedText?: string;
  onPress: (personId: string) => void;
}

export function PathCandidateRow({ person, matchedText, onPress }: PathCandidateRowProps) {
  const description = usePersonDescription(person);
  return <PersonRow person={person} subtitle={matchedText ?? description} onPress={onPress} />;
}
