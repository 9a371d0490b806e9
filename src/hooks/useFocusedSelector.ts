import { useIsFocused } from "@react-navigation/native";
import { useMemo } from "react";

import type { RootState } from "@/redux/rootReducer";

import { useAppSelector, useAppStore } from "./useStore";

/**
 * Like useAppSelector, but keeps its result while another screen has the focus. A covered screen
 * then does its expensive work once, when the user returns, instead of after each edit.
 */
export function useFocusedSelector<Result>(selector: (state: RootState) => Result): Result {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const stateAtBlur = useMemo(() => (isFocused ? undefined : store.getState()), [isFocused, store]);
  return useAppSelector((state) => selector(stateAtBlur ?? state));
}
