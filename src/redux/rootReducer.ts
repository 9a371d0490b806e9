import { combineSlices } from "@reduxjs/toolkit";

import { connectionsSlice } from "./slices/connectionsSlice";
import { graphViewSlice } from "./slices/graphViewSlice";
import { networksSlice } from "./slices/networksSlice";
import { peopleSlice } from "./slices/peopleSlice";
import { relationshipTypesSlice } from "./slices/relationshipTypesSlice";
import { sessionSlice } from "./slices/sessionSlice";
import { settingsSlice } from "./slices/settingsSlice";

export const rootReducer = combineSlices(
  networksSlice,
  peopleSlice,
  connectionsSlice,
  relationshipTypesSlice,
  settingsSlice,
  sessionSlice,
  graphViewSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
