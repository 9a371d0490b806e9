import { copyPeople } from "@/redux/thunks/copyPeopleThunks";
import { runImport } from "@/redux/thunks/importThunks";

/** What differs between an import and a copy from another network, which share their screens. */
export const IMPORT_MODES = {
  import: {
    runPlan: runImport,
    verb: "Import",
    icon: "group-add",
    progressTitle: "Importing…",
    failureTitle: "Couldn't import",
    reviewTitle: "Before you import",
  },
  copy: {
    runPlan: copyPeople,
    verb: "Copy",
    icon: "content-copy",
    progressTitle: "Copying…",
    failureTitle: "Couldn't copy",
    reviewTitle: "Before you copy",
  },
} as const;

export type ImportMode = keyof typeof IMPORT_MODES;
