import { useState } from "react";
import { useForm } from "react-hook-form";

import { Screen } from "@/components/layout/Screen";
import { FailureMessage } from "@/components/ui/FailureMessage";
import { Header } from "@/components/ui/Header";
import { TaskProgress } from "@/components/ui/TaskProgress";
import { useFilePreview } from "@/hooks/import/useFilePreview";
import { useBackPress } from "@/hooks/useBackPress";
import { useEditorExit } from "@/hooks/useEditorExit";
import { getImportErrorMessage } from "@/lib/import/importError";
import { hasConnectionsAndDuplicates } from "@/lib/import/planImport";
import type { ImportResult } from "@/lib/import/types";
import { formatPersonCount } from "@/utils/counts";

import { FileSourceChooser } from "./FileSourceChooser";
import { ImportSelection } from "./ImportSelection";
import { ListNotice } from "./ListNotice";
import { PasteNamesForm } from "./PasteNamesForm";

const TITLE = "Import from a file";

interface FileImportStepsProps {
  networkId: string;
  onImported: (result: ImportResult) => void;
  onClose: () => void;
}

/** Leads from the choice of a file or pasted names to the selection list. */
export function FileImportSteps({ networkId, onImported, onClose }: FileImportStepsProps) {
  const { source, progress, loadFile, loadNames, cancelTask, clearSource } =
    useFilePreview(networkId);
  const { control, formState, handleSubmit, setError } = useForm({ defaultValues: { names: "" } });
  const [isPasting, setIsPasting] = useState(false);
  const [fileErrorMessage, setFileErrorMessage] = useState<string>();

  function chooseFile() {
    setFileErrorMessage(undefined);
    loadFile().catch((error: unknown) => setFileErrorMessage(getImportErrorMessage(error)));
  }

  const submitNames = handleSubmit(({ names }) =>
    loadNames(names).catch((error: unknown) =>
      setError("names", { message: getImportErrorMessage(error) }),
    ),
  );

  function showPreviousStep() {
    // From the list of pasted names, the previous step is the form, so isPasting stays set.
    if (!source) setIsPasting(false);
    clearSource();
    setFileErrorMessage(undefined);
  }

  useEditorExit(formState.isDirty);
  useBackPress(Boolean(source || isPasting || fileErrorMessage), showPreviousStep);

  if (source) {
    return (
      <ImportSelection
        networkId={networkId}
        preview={source.preview}
        headerProps={{ title: "Choose people", subtitle: source.name, onBack: showPreviousStep }}
        searchPlaceholder={`Search ${formatPersonCount(source.preview.people.length)}`}
        isPreselected
        notice={
          hasConnectionsAndDuplicates(source.preview) && (
            <ListNotice
              icon="link"
              message="Leave a duplicate unticked to connect the person you already have."
            />
          )
        }
        onImported={onImported}
      />
    );
  }
  if (isPasting) {
    return <PasteNamesForm control={control} onSubmit={submitNames} onBack={showPreviousStep} />;
  }
  if (fileErrorMessage !== undefined) {
    return (
      <Screen header={<Header title={TITLE} onBack={showPreviousStep} />}>
        <FailureMessage
          title="Couldn't import this file"
          message={fileErrorMessage}
          actionLabel="Choose another file"
          onAction={chooseFile}
        />
      </Screen>
    );
  }
  return (
    <Screen header={<Header title={TITLE} onClose={onClose} />}>
      {progress === undefined ? (
        <FileSourceChooser onChooseFile={chooseFile} onPasteNames={() => setIsPasting(true)} />
      ) : (
        <TaskProgress
          icon="description"
          title="Reading your file…"
          fraction={progress}
          onCancel={cancelTask}
        />
      )}
    </Screen>
  );
}
