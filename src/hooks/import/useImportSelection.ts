import { useDeferredValue, useMemo, useState } from "react";

import { usePersonSearch } from "@/hooks/usePersonSearch";
import { useSelection } from "@/hooks/useSelection";
import {
  DEFAULT_IMPORT_CHOICES,
  listNewCandidateIds,
  planImport,
  type ImportChoices,
} from "@/lib/import/planImport";
import type { ImportPreview } from "@/lib/import/types";

/** The search, the selection and the switches of the import list, and the plan that follows from them. */
export function useImportSelection(preview: ImportPreview, isPreselected: boolean) {
  const search = usePersonSearch(preview.people);
  const listedNewIds = useMemo(() => listNewCandidateIds(search.results), [search.results]);
  const { selectedIds, setSelectedIds, toggleId } = useSelection(isPreselected ? listedNewIds : []);
  const [choices, setChoices] = useState(DEFAULT_IMPORT_CHOICES);
  // Planning takes longer than a frame, so a tap renders its checkbox first and the counts after.
  const plannedIds = useDeferredValue(selectedIds);
  const plan = useMemo(
    () => planImport(preview, plannedIds, choices),
    [preview, plannedIds, choices],
  );
  const matchCount = useMemo(
    () =>
      preview.people.filter(({ existingPerson, original }) => existingPerson ?? original).length,
    [preview],
  );

  return {
    search,
    /** Can lag behind `selectedIds` by one render. */
    plan,
    getCurrentPlan: () =>
      plannedIds === selectedIds ? plan : planImport(preview, selectedIds, choices),
    selectedIds,
    choices,
    matchCount,
    updateChoices: (changes: Partial<ImportChoices>) => setChoices({ ...choices, ...changes }),
    canSelectMore: listedNewIds.some((id) => !selectedIds.has(id)),
    toggleId,
    selectAll: () => setSelectedIds(new Set([...selectedIds, ...listedNewIds])),
    clearSelection: () => setSelectedIds(new Set()),
  };
}
