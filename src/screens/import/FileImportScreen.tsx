import { useState } from "react";
import { useForm } from "react-hook-form";

import { FailureMessage } from "@/components/backup/FailureMessage";
import { FileSourceChooser } from "@/components/import/FileSourceChooser";
import { ImportSelection } from "@/components/import/ImportSelection";
import { ImportSummary } from "@/components/import/ImportSummary";
import { PasteNamesForm } from "@/components/import/PasteNamesForm";
import { Screen } from "@/components/layout/Screen";
import { Header } from "@/components/ui/Header";
import { TaskProgress } from "@/components/ui/TaskProgress";
import { useBackPress } from "@/hooks/useBackPress";
import { useEditorExit } from "@/hooks/useEditorExit";
import { useFilePreview } from "@/hooks/useFilePreview";
import { getImportErrorMessage } from "@/lib/import/importError";
import type { ImportResult } from "@/lib/import/types";
import type { RootScreenProps } from "@/types/routes";
import { formatPersonCount } from "@/utils/counts";

const TITLE = "Import from a file";

export function FileImportScreen({ navigation, route }: RootScreenProps<"FileImport">) {
  const { networkId } = route.params;
  const { source, progress, loadFile, loadNames, cancelTask, clearSource } =
    useFilePreview(networkId);
  const { control, formState, handleSubmit, setError } = useForm({ defaultValues: { names: "" } });
  const [isPasting, setIsPasting] = useState(false);
  const [fileErrorMessage, setFileErrorMessage] = useState<string>();
  const [result, setResult] = useState<ImportResult>();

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
    if (!source) setIsPasting(false);
    clearSource();
    setFileErrorMessage(undefined);
  }

  useEditorExit(formState.isDirty && !result);
  useBackPress(!result && Boolean(source || isPasting || fileErrorMessage), showPreviousStep);

  if (result) return <ImportSummary result={result} />;
  if (source) {
    return (
      <ImportSelection
        networkId={networkId}
        preview={source.preview}
        headerProps={{ title: "Choose people", subtitle: source.name, onBack: showPreviousStep }}
        searchPlaceholder={`Search ${formatPersonCount(source.preview.people.length)}`}
        isPreselected
        onImported={setResult}
      />
    );
  }
  if (isPasting)
    return <PasteNamesForm control={control} onSubmit={submitNames} onBack={showPreviousStep} />;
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
    <Screen header={<Header title={TITLE} onClose={navigation.goBack} />}>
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
