import { SelectablePersonRow } from "@/components/people/SelectablePersonRow";
import type { PersonCandidate } from "@/lib/import/types";
import { joinNonEmpty } from "@/utils/joinNonEmpty";

const BADGES = { new: undefined, added: "Added", possibleDuplicate: "Possible duplicate" };

interface CandidateRowProps {
  candidate: PersonCandidate;
  matchedText?: string;
  isSelected: boolean;
  onToggle: (candidateId: string) => void;
}

export function CandidateRow({ candidate, matchedText, isSelected, onToggle }: CandidateRowProps) {
  const { name, jobTitle, workplace, groupNames, phone, email, status } = candidate;
  // A nameless entry is named after its workplace, its phone or its email.
  const jobText = joinNonEmpty([jobTitle, workplace === name ? undefined : workplace], " · ");
  const subtitles = [matchedText, jobText, groupNames?.join(", "), phone, email];
  return (
    <SelectablePersonRow
      person={candidate}
      subtitle={subtitles.find((text) => text && text !== name)}
      badge={BADGES[status]}
      isSelected={isSelected}
      isDisabled={status === "added"}
      onToggle={onToggle}
    />
  );
}
