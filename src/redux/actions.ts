import { createAction, isAnyOf } from "@reduxjs/toolkit";

import type { NetworkContent, Records, RelationshipType } from "@/types/entities";
import type { HistoryStep } from "@/types/history";

// Actions that more than one slice handles.

/**
 * Adds networks with their content, and relationship types. The caller guarantees that the records
 * are valid: one invalid row would block every save.
 */
export const addRecords = createAction<Partial<Records>>("addRecords");
export const deleteNetwork = createAction<string>("deleteNetwork");
export const deletePeople = createAction<{ networkId: string; personIds: string[] }>(
  "deletePeople",
);
/** Dispatch it through the deleteRelationshipType thunk, which protects the built-in types. */
export const deleteCustomType = createAction<string>("deleteCustomType");

interface ContentChange {
  networkId: string;
  previousContent: NetworkContent;
  content: NetworkContent;
  addedTypes: RelationshipType[];
  removedTypes: RelationshipType[];
}

/** Dispatch it through editThunks.ts. An edit without a `step` cannot be undone. */
export const applyEdit = createAction<ContentChange & { step?: HistoryStep }>("applyEdit");
export const applyUndo = createAction<ContentChange>("applyUndo");
export const applyRedo = createAction<ContentChange>("applyRedo");
export const isContentChange = isAnyOf(applyEdit, applyUndo, applyRedo);
