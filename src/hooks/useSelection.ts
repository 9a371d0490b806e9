import { useCallback, useState } from "react";

/** The ids of the selected rows of a multi-select list. */
export function useSelection(initialIds: Iterable<string> = []) {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(() => new Set(initialIds));

  const toggleId = useCallback((id: string) => {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (previousIds.has(id)) nextIds.delete(id);
      else nextIds.add(id);
      return nextIds;
    });
  }, []);

  return { selectedIds, setSelectedIds, toggleId };
}
