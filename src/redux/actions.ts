import { createAction } from "@reduxjs/toolkit";

import type { Connection, Person, Records } from "@/types/entities";

// Actions that more than one slice handles.

/** The caller guarantees that the records are valid: one invalid row would block every save. */
export const addRecords = createAction<Partial<Records>>("addRecords");
export const deleteNetwork = createAction<string>("deleteNetwork");
export const deletePeople = createAction<string[]>("deletePeople");
/** Dispatch it through the deleteRelationshipType thunk, which protects the built-in types. */
export const deleteCustomType = createAction<string>("deleteCustomType");
/** Dispatch it through the mergePeople thunk, which prevents self-links and duplicate pairs. */
export const applyMerge = createAction<{
  keptPerson: Person;
  mergedId: string;
  movedConnections: Connection[];
}>("applyMerge");
