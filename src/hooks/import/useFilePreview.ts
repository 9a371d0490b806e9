import { useState } from "react";

import { useServices } from "@/context/ServicesContext";
import { useAppDispatch } from "@/hooks/useStore";
import { useTask } from "@/hooks/useTask";
import { parseImportFile } from "@/lib/import/parseImportFile";
import { isPastedTable, parsePastedNames, readPastedTable } from "@/lib/import/parsePastedNames";
import { readPickedFiles, type FileContent } from "@/lib/import/readImportFiles";
import { areKnownExports } from "@/lib/import/table/suggestMappings";
import type { MappedTable } from "@/lib/import/table/types";
import type { ImportPreview } from "@/lib/import/types";
import { previewSource } from "@/redux/thunks/importPreviewThunks";
import type { TaskOptions } from "@/types/task";
import { createStageOptions } from "@/utils/tasks";

interface LoadedSource {
  name: string;
  /** Set for spreadsheets. */
  tables?: MappedTable[];
  /** Undefined while the user checks the columns. */
  preview?: ImportPreview;
  hasSkippedColumns?: boolean;
}

/** Loads picked files or pasted text. Each load function rejects with the cause of a failure. */
export function useFilePreview(networkId: string) {
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const { progress, runTask, cancelTask } = useTask();
  const [source, setSource] = useState<LoadedSource>();

  async function previewContent(content: FileContent, options: TaskOptions) {
    const importSource = await parseImportFile(content, createStageOptions(options, 0, 0.7));
    return dispatch(previewSource(networkId, importSource, createStageOptions(options, 0.7, 1)));
  }

  async function showContent(name: string, content: FileContent, options: TaskOptions) {
    const tables = "tables" in content ? content.tables : undefined;
    if (tables && !areKnownExports(tables)) return setSource({ name, tables });
    const preview = await previewContent(content, options);
    setSource({ name, tables, preview, hasSkippedColumns: true });
  }

  function loadFiles() {
    return runTask(async (options) => {
      const pickedFiles = await files.pickFiles();
      if (pickedFiles.length === 0) return;
      const name = pickedFiles.length === 1 ? pickedFiles[0].name : `${pickedFiles.length} files`;
      const content = await readPickedFiles(pickedFiles, createStageOptions(options, 0, 0.6));
      await showContent(name, content, createStageOptions(options, 0.6, 1));
    });
  }

  function loadText(text: string) {
    return runTask(async (options) => {
      if (isPastedTable(text)) {
        const table = await readPastedTable(text, options);
        return showContent(table.name, { tables: [table] }, options);
      }
      const preview = await dispatch(previewSource(networkId, parsePastedNames(text), options));
      setSource({ name: "Pasted names", preview });
    });
  }

  function loadTables(name: string, tables: MappedTable[]) {
    return runTask(async (options) => {
      setSource({ name, tables, preview: await previewContent({ tables }, options) });
    });
  }

  return {
    source,
    progress,
    loadFiles,
    loadText,
    loadTables,
    cancelTask,
    showColumns: (tables: MappedTable[]) => setSource(source && { name: source.name, tables }),
    clearSource: () => setSource(undefined),
  };
}
