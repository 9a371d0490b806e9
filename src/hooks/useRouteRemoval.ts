import { StackActions, useNavigation, useRoute } from "@react-navigation/native";
import { useEffect } from "react";

/** Removes the screen from its stack once `shouldRemove` is true, also from under other screens. */
export function useRouteRemoval(shouldRemove: boolean): void {
  const navigation = useNavigation();
  const { key: routeKey } = useRoute();

  useEffect(() => {
    if (!shouldRemove) return;
    // Without `source` and `target`, pop removes the top screen.
    const stackKey = navigation.getState()?.key;
    navigation.dispatch({ ...StackActions.pop(), source: routeKey, target: stackKey });
  }, [shouldRemove, navigation, routeKey]);
}
