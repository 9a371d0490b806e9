import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { BackHandler, Platform } from "react-native";

/** While `isEnabled` and the screen has focus, Android's back press only calls `onBackPress`. */
export function useBackPress(isEnabled: boolean, onBackPress: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled || Platform.OS !== "android") return;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        onBackPress();
        return true;
      });
      return () => subscription.remove();
    }, [isEnabled, onBackPress]),
  );
}
