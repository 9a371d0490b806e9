import { useMemo } from "react";

import { usePersonSearch } from "@/hooks/usePersonSearch";
import { useSelection } from "@/hooks/useSelection";
import { listNewCandidateIds, planImport } from "@/lib/import/planImport";
import type { ImportPreview } from "@/lib/import/types";

/** The search and the selection of the import list, and the plan that follows from them. */
export function useImportSelection(preview: ImportPreview, isPreselected: boolean) {
  const search = usePersonSearch(preview.people);
  const listedNewIds = useMemo(() => listNewCandidateIds(search.results), [search.results]);
  const { selectedIds, setSelectedIds, toggleId } = useSelection(isPreselected ? listedNewIds : []);
  const plan = useMemo(() => planImport(preview, selectedIds), [preview, selectedIds]);

  return {
    search,
    plan,
    selectedIds,
    canSelectMore: listedNewIds.some((id) => !selectedIds.has(id)),
    toggleId,
    selectAll: () => setSelectedIds(new Set([...selectedIds, ...listedNewIds])),
    clearSelection: () => setSelectedIds(new Set()),
  };
}
