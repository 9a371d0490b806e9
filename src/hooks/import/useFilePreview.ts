import { useState } from "react";

import { useServices } from "@/context/ServicesContext";
import { useTask } from "@/hooks/useTask";
import { useAppDispatch } from "@/hooks/useStore";
import { parsePastedNames } from "@/lib/import/parsePastedNames";
import type { ImportPreview } from "@/lib/import/types";
import { previewFile, previewSource } from "@/redux/thunks/importPreviewThunks";

/** Loads a picked file or pasted names. Each load function rejects with the cause of a failure. */
export function useFilePreview(networkId: string) {
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const { progress, runTask, cancelTask } = useTask();
  const [source, setSource] = useState<{ name: string; preview: ImportPreview }>();

  function loadFile() {
    return runTask(async (options) => {
      const file = await files.pickFile();
      if (!file) return;
      const preview = await dispatch(previewFile(networkId, file, options));
      setSource({ name: file.name, preview });
    });
  }

  function loadNames(text: string) {
    return runTask(async (options) => {
      const preview = await dispatch(previewSource(networkId, parsePastedNames(text), options));
      setSource({ name: "Pasted names", preview });
    });
  }

  return {
    source,
    progress,
    loadFile,
    loadNames,
    cancelTask,
    clearSource: () => setSource(undefined),
  };
}
