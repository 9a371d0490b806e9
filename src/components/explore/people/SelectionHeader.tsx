import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import type { Person } from "@/types/entities";
import { formatNumber } from "@/utils/counts";

interface SelectionHeaderProps {
  /** The rows of the current tab and query, which Select all adds to the selection. */
  listedPeople: Person[];
  selectedIds: ReadonlySet<string>;
  onChange: (selectedIds: ReadonlySet<string>) => void;
  onClose: () => void;
}

export function SelectionHeader({
  listedPeople,
  selectedIds,
  onChange,
  onClose,
}: SelectionHeaderProps) {
  const hasSelection = selectedIds.size > 0;
  const areAllSelected = hasSelection && listedPeople.every(({ id }) => selectedIds.has(id));

  function toggleAll() {
    if (areAllSelected) onChange(new Set());
    else onChange(new Set([...selectedIds, ...listedPeople.map((person) => person.id)]));
  }

  return (
    <Header
      title={hasSelection ? `${formatNumber(selectedIds.size)} selected` : "Select people"}
      onClose={onClose}
    >
      <Button
        label={areAllSelected ? "Clear all" : "Select all"}
        variant="link"
        size="small"
        onPress={toggleAll}
      />
    </Header>
  );
}
