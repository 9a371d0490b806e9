import { PersonSearchList, type PersonListItem } from "@/components/people/PersonSearchList";
import { SelectablePersonRow } from "@/components/people/SelectablePersonRow";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { usePersonSearch } from "@/hooks/usePersonSearch";
import { includesName } from "@/lib/search/searchPeople";
import type { ConnectionCandidate } from "@/redux/thunks/bulkConnectionThunks";

import { NewPersonRow } from "./NewPersonRow";

interface ConnectionCandidateListProps {
  candidates: ConnectionCandidate[];
  connectedIds: ReadonlySet<string>;
  selectedIds: ReadonlySet<string>;
  onToggle: (candidateId: string) => void;
  onAdd: (name: string) => void;
}

/** The list of "Connect to…". Its search field also takes the name of a new person. */
export function ConnectionCandidateList({
  candidates,
  connectedIds,
  selectedIds,
  onToggle,
  onAdd,
}: ConnectionCandidateListProps) {
  const search = usePersonSearch(candidates);

  function addTypedName(name: string) {
    onAdd(name);
    search.setQuery("");
  }

  function renderRow({ person: candidate, matchedText }: PersonListItem<ConnectionCandidate>) {
    const isConnected = connectedIds.has(candidate.id);
    return (
      <SelectablePersonRow
        person={candidate}
        subtitle={candidate.isNew ? "New person" : (matchedText ?? candidate.workplace)}
        badge={isConnected ? "Connected" : undefined}
        isSelected={selectedIds.has(candidate.id)}
        isDisabled={isConnected}
        onToggle={onToggle}
      />
    );
  }

  return (
    <PersonSearchList
      search={search}
      placeholder="Search, or type a new name"
      emptyState={
        <StatusMessage
          icon="person-add"
          title="Nobody else here yet"
          message="Type a name above to add someone."
        />
      }
      renderRow={renderRow}
    >
      {!includesName(search.results, search.appliedQuery) && (
        <NewPersonRow query={search.query} onAdd={addTypedName} />
      )}
    </PersonSearchList>
  );
}
