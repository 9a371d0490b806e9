import { useState, type ComponentProps, type ReactNode } from "react";

import { Screen } from "@/components/layout/Screen";
import { PersonSearchList } from "@/components/people/PersonSearchList";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { TaskProgress } from "@/components/ui/TaskProgress";
import { useImportSelection } from "@/hooks/import/useImportSelection";
import { useTask } from "@/hooks/useTask";
import { useAppDispatch } from "@/hooks/useStore";
import type { ImportPreview, ImportResult } from "@/lib/import/types";
import { runImport } from "@/redux/thunks/importThunks";

import { CandidateRow } from "./CandidateRow";
import { ImportFooter } from "./ImportFooter";
import { WarningReview } from "./WarningReview";

interface ImportSelectionProps {
  networkId: string;
  preview: ImportPreview;
  headerProps: ComponentProps<typeof Header>;
  searchPlaceholder: string;
  /** Starts with every new person selected. */
  isPreselected?: boolean;
  notice?: ReactNode;
  onImported: (result: ImportResult) => void;
}

/** The list from which contacts, a file's entries and pasted names are chosen and imported. */
export function ImportSelection({
  networkId,
  preview,
  headerProps,
  searchPlaceholder,
  isPreselected = false,
  notice,
  onImported,
}: ImportSelectionProps) {
  const dispatch = useAppDispatch();
  const { search, plan, selectedIds, canSelectMore, toggleId, selectAll, clearSelection } =
    useImportSelection(preview, isPreselected);
  const { progress, runTask, cancelTask } = useTask();
  const [isReviewing, setIsReviewing] = useState(false);

  function startImport() {
    void runTask(async (options) => {
      const result = await dispatch(runImport(networkId, plan, options));
      onImported(result);
    });
  }

  if (isReviewing) {
    return <WarningReview warnings={plan.warnings} onBack={() => setIsReviewing(false)} />;
  }
  if (progress !== undefined) {
    return (
      <Screen header={<Header {...headerProps} />}>
        <TaskProgress
          icon="group-add"
          title="Importing…"
          fraction={progress}
          onCancel={cancelTask}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <Header {...headerProps}>
          {canSelectMore || selectedIds.size === 0 ? (
            <Button
              label="Select all"
              variant="link"
              size="small"
              isDisabled={!canSelectMore}
              onPress={selectAll}
            />
          ) : (
            <Button label="Clear all" variant="link" size="small" onPress={clearSelection} />
          )}
        </Header>
      }
      footer={
        <ImportFooter plan={plan} onReview={() => setIsReviewing(true)} onImport={startImport} />
      }
    >
      <PersonSearchList
        search={search}
        placeholder={searchPlaceholder}
        emptyState={null}
        renderRow={({ person, matchedText }) => (
          <CandidateRow
            candidate={person}
            matchedText={matchedText}
            isSelected={selectedIds.has(person.id)}
            onToggle={toggleId}
          />
        )}
      >
        {/* With the keyboard open, the notice would leave no room for the results. */}
        {search.query === "" && notice}
      </PersonSearchList>
    </Screen>
  );
}
