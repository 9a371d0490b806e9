import { useState } from "react";
import { useForm } from "react-hook-form";

import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { FailureMessage } from "@/components/ui/FailureMessage";
import { Header } from "@/components/ui/Header";
import { TaskProgress } from "@/components/ui/TaskProgress";
import { useFilePreview } from "@/hooks/import/useFilePreview";
import { useBackPress } from "@/hooks/useBackPress";
import { useEditorExit } from "@/hooks/useEditorExit";
import { getImportErrorMessage } from "@/lib/import/importError";
import type { MappedTable } from "@/lib/import/table/types";
import type { ImportResult } from "@/lib/import/types";
import { formatPersonCount } from "@/utils/counts";

import { FileSourceChooser } from "./FileSourceChooser";
import { ImportSelection } from "./ImportSelection";
import { ListNotice } from "./ListNotice";
import { PasteNamesForm } from "./PasteNamesForm";
import { ColumnsStep } from "./columns/ColumnsStep";

const TITLE = "Import from a file";

interface FileImportStepsProps {
  networkId: string;
  onImported: (result: ImportResult) => void;
  onClose: () => void;
}

/** Leads from the choice of files or pasted text, through their columns, to the selection list. */
export function FileImportSteps({ networkId, onImported, onClose }: FileImportStepsProps) {
  const {
    source,
    progress,
    loadFiles,
    loadText,
    loadTables,
    cancelTask,
    showColumns,
    clearSource,
  } = useFilePreview(networkId);
  const { control, formState, handleSubmit, setError } = useForm({ defaultValues: { names: "" } });
  const [isPasting, setIsPasting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const showError = (error: unknown) => setErrorMessage(getImportErrorMessage(error));

  function chooseFiles() {
    setErrorMessage(undefined);
    loadFiles().catch(showError);
  }

  const submitText = handleSubmit(({ names }) =>
    loadText(names).catch((error: unknown) =>
      setError("names", { message: getImportErrorMessage(error) }),
    ),
  );

  function changeTables(tables: MappedTable[]) {
    setErrorMessage(undefined);
    showColumns(tables);
  }

  function showPreviousStep() {
    cancelTask();
    setErrorMessage(undefined);
    if (source?.preview && source.tables && !source.hasSkippedColumns) showColumns(source.tables);
    // From a pasted source, the previous step is the form, so isPasting stays set.
    else if (source) clearSource();
    else setIsPasting(false);
  }

  useEditorExit(formState.isDirty);
  useBackPress(Boolean(source || isPasting || errorMessage), showPreviousStep);

  if (source?.preview) {
    const { name, preview, tables, hasSkippedColumns } = source;
    return (
      <ImportSelection
        networkId={networkId}
        preview={preview}
        headerProps={{ title: "Choose people", subtitle: name, onBack: showPreviousStep }}
        searchPlaceholder={`Search ${formatPersonCount(preview.people.length)}`}
        isPreselected
        notice={
          tables &&
          hasSkippedColumns && (
            <ListNotice icon="table-chart" message="Kithmap knows this export.">
              <Button
                label="Check columns"
                variant="link"
                size="small"
                onPress={() => showColumns(tables)}
              />
            </ListNotice>
          )
        }
        onImported={onImported}
      />
    );
  }
  if (progress !== undefined && (source || !isPasting)) {
    return (
      <Screen header={<Header title={TITLE} onClose={onClose} />}>
        <TaskProgress
          icon="description"
          title="Reading your file…"
          fraction={progress}
          onCancel={cancelTask}
        />
      </Screen>
    );
  }
  if (source?.tables) {
    const { name, tables } = source;
    return (
      <ColumnsStep
        sourceName={name}
        tables={tables}
        errorMessage={errorMessage}
        onChange={changeTables}
        onContinue={() => loadTables(name, tables).catch(showError)}
        onBack={showPreviousStep}
      />
    );
  }
  if (isPasting) {
    return <PasteNamesForm control={control} onSubmit={submitText} onBack={showPreviousStep} />;
  }
  if (errorMessage !== undefined) {
    return (
      <Screen header={<Header title={TITLE} onBack={showPreviousStep} />}>
        <FailureMessage
          title="Couldn't import this file"
          message={errorMessage}
          actionLabel="Choose another file"
          onAction={chooseFiles}
        />
      </Screen>
    );
  }
  return (
    <Screen header={<Header title={TITLE} onClose={onClose} />}>
      <FileSourceChooser onChooseFile={chooseFiles} onPasteNames={() => setIsPasting(true)} />
    </Screen>
  );
}
