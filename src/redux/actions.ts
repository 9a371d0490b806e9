import { createAction } from "@reduxjs/toolkit";

import type { Records } from "@/types/entities";

// Actions that more than one slice handles.

/** The caller guarantees that the records are valid: one invalid row would block every save. */
export const addRecords = createAction<Partial<Records>>("addRecords");
export const deleteNetwork = createAction<string>("deleteNetwork");
export const deletePeople = createAction<string[]>("deletePeople");
/** Dispatch it through the deleteRelationshipType thunk, which protects the built-in types. */
export const deleteCustomType = createAction<string>("deleteCustomType");
