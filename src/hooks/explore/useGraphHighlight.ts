import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import { useCallback } from "react";

import { useAppDispatch } from "@/hooks/useStore";
import { showHighlight } from "@/redux/thunks/graphViewThunks";
import type { GraphHighlight } from "@/types/graphView";
import type { NetworksStackParams } from "@/types/routes";

/** Returns a function that sets a highlight and pops the Networks stack to the Graph. */
export function useGraphHighlight(networkId: string): (highlight: GraphHighlight) => void {
  const navigation = useNavigation<NativeStackNavigationProp<NetworksStackParams>>();
  const dispatch = useAppDispatch();
  return useCallback(
    (highlight) => {
      dispatch(showHighlight(networkId, highlight));
      navigation.popTo("Graph", { networkId });
    },
    [dispatch, navigation, networkId],
  );
}
