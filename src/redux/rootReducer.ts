import { combineSlices } from "@reduxjs/toolkit";

import { contentsSlice } from "./slices/contentsSlice";
import { graphViewSlice } from "./slices/graphViewSlice";
import { historySlice } from "./slices/historySlice";
import { networksSlice } from "./slices/networksSlice";
import { relationshipTypesSlice } from "./slices/relationshipTypesSlice";
import { sessionSlice } from "./slices/sessionSlice";
import { settingsSlice } from "./slices/settingsSlice";

export const rootReducer = combineSlices(
  networksSlice,
  contentsSlice,
  relationshipTypesSlice,
  settingsSlice,
  sessionSlice,
  graphViewSlice,
  historySlice,
);

export type RootState = ReturnType<typeof rootReducer>;
