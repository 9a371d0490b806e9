import { SelectablePersonRow } from "@/components/people/SelectablePersonRow";
import type { PersonCandidate } from "@/lib/import/types";

const BADGES = { new: undefined, added: "Added", possibleDuplicate: "Possible duplicate" };

interface CandidateRowProps {
  candidate: PersonCandidate;
  matchedText?: string;
  isSelected: boolean;
  onToggle: (candidateId: string) => void;
}

export function CandidateRow({ candidate, matchedText, isSelected, onToggle }: CandidateRowProps) {
  const { name, workplace, phone, status } = candidate;
  return (
    <SelectablePersonRow
      person={candidate}
      // A nameless entry is named after its workplace or its phone.
      subtitle={[matchedText, workplace, phone].find((text) => text !== undefined && text !== name)}
      badge={BADGES[status]}
      isSelected={isSelected}
      isDisabled={status === "added"}
      onToggle={onToggle}
    />
  );
}
