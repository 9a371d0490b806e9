import { useState, type ComponentProps, type ReactNode } from "react";
import { View } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { PersonSearchList } from "@/components/people/PersonSearchList";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { TaskProgress } from "@/components/ui/TaskProgress";
import { useImportSelection } from "@/hooks/import/useImportSelection";
import { useRetryableTask } from "@/hooks/import/useRetryableTask";
import { useBackPress } from "@/hooks/useBackPress";
import { useAppDispatch } from "@/hooks/useStore";
import { describeFill, describeStructure } from "@/lib/import/importCounts";
import type { ImportPreview, ImportResult } from "@/lib/import/types";

import { CandidateRow } from "./CandidateRow";
import { ImportFooter } from "./ImportFooter";
import { StorageFailure } from "./StorageFailure";
import { SwitchRow } from "./SwitchRow";
import { WarningReview } from "./WarningReview";
import { IMPORT_MODES, type ImportMode } from "./importModes";

interface ImportSelectionProps {
  networkId: string;
  preview: ImportPreview;
  mode?: ImportMode;
  headerProps: ComponentProps<typeof Header>;
  searchPlaceholder: string;
  /** Starts with every new person selected. */
  isPreselected?: boolean;
  notice?: ReactNode;
  onImported: (result: ImportResult) => void;
}

/** The list from which contacts, a file's entries, pasted names and copies are chosen and added. */
export function ImportSelection({
  networkId,
  preview,
  mode = "import",
  headerProps,
  searchPlaceholder,
  isPreselected = false,
  notice,
  onImported,
}: ImportSelectionProps) {
  const dispatch = useAppDispatch();
  const { runPlan, verb, icon, progressTitle, failureTitle, reviewTitle } = IMPORT_MODES[mode];
  const selection = useImportSelection(preview, isPreselected);
  const { search, plan, selectedIds, choices, updateChoices } = selection;
  const [isReviewing, setIsReviewing] = useState(false);
  const { progress, failure, startTask, cancelTask, clearFailure } = useRetryableTask(
    async (options) =>
      onImported(await dispatch(runPlan(networkId, selection.getCurrentPlan(), options))),
  );
  useBackPress(failure !== undefined, clearFailure);

  if (isReviewing) {
    const closeReview = () => setIsReviewing(false);
    return <WarningReview title={reviewTitle} warnings={plan.warnings} onBack={closeReview} />;
  }
  if (progress !== undefined) {
    return (
      <Screen header={<Header {...headerProps} />}>
        <TaskProgress icon={icon} title={progressTitle} fraction={progress} onCancel={cancelTask} />
      </Screen>
    );
  }
  if (failure) {
    const { title, subtitle } = headerProps;
    return (
      <Screen header={<Header title={title} subtitle={subtitle} onBack={clearFailure} />}>
        <StorageFailure title={failureTitle} error={failure.error} onRetry={startTask} />
      </Screen>
    );
  }

  // With the keyboard open, the notice and the switches would leave no room for the results.
  const isSearching = search.query !== "";
  const structureTexts = describeStructure(preview, plan.availableStructure);
  const structureRow = !isSearching && structureTexts && (
    <SwitchRow
      icon="workspaces"
      {...structureTexts}
      isOn={choices.shouldAddStructure}
      onChange={(shouldAddStructure) => updateChoices({ shouldAddStructure })}
    />
  );
  return (
    <Screen
      header={
        <Header {...headerProps}>
          {selection.canSelectMore || selectedIds.size === 0 ? (
            <Button
              label="Select all"
              variant="link"
              size="small"
              isDisabled={!selection.canSelectMore}
              onPress={selection.selectAll}
            />
          ) : (
            <Button
              label="Clear all"
              variant="link"
              size="small"
              onPress={selection.clearSelection}
            />
          )}
        </Header>
      }
      footer={
        <ImportFooter
          plan={plan}
          verb={verb}
          structureRow={structureRow}
          onReview={() => setIsReviewing(true)}
          onImport={startTask}
        />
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
            onToggle={selection.toggleId}
          />
        )}
      >
        {!isSearching && notice}
        {!isSearching && selection.matchCount > 0 && (
          <View className="border-b border-divider px-4 pb-2">
            <SwitchRow
              icon="merge"
              title="Fill in missing details"
              subtitle={describeFill(selection.matchCount, plan, choices.shouldFillDetails)}
              isOn={choices.shouldFillDetails}
              onChange={(shouldFillDetails) => updateChoices({ shouldFillDetails })}
            />
          </View>
        )}
      </PersonSearchList>
    </Screen>
  );
}
