import { useEffect, useRef } from "react";
import { AppState } from "react-native";

import { useServices } from "@/context/ServicesContext";
import type { EditorDraft } from "@/types/drafts";

/**
 * Returns a function that stores the draft for as long as `openPicker` runs, because Android can
 * end the app behind a picker. `onClose` runs when the user has closed the editor.
 */
export function useStoredDraft(onClose: () => void) {
  const { drafts } = useServices();
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      // In the background, Android destroyed the activity. The next start-up takes over the files.
      if (AppState.currentState === "background") return;
      drafts.deleteDraft();
      onClose();
    };
  }, [drafts, onClose]);

  return async function runWithStoredDraft<Result>(
    draft: EditorDraft,
    openPicker: () => Promise<Result>,
  ) {
    // A draft that cannot be stored must not keep the picker closed.
    await drafts.saveDraft(draft).catch(() => {});
    try {
      return await openPicker();
    } finally {
      if (isMountedRef.current) drafts.deleteDraft();
    }
  };
}
