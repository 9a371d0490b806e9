import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";

import { useAppSelector } from "@/hooks/useStore";
import { selectHasSaveFailed } from "@/redux/slices/sessionSlice";

import { PermanentToast, TOAST_MARGIN } from "./PermanentToast";
import { SaveFailureToast } from "./SaveFailureToast";

/** The height of the toast at the default text size, until it has been measured. */
export const SAVE_FAILURE_TOAST_HEIGHT = 100;

/** After a failed save, takes up the height of its toast, so that the toast covers no content. */
export function SaveFailureBar({ isInEditor }: { isInEditor: boolean }) {
  const isFocused = useIsFocused();
  const hasSaveFailed = useAppSelector(selectHasSaveFailed);
  const [toastHeight, setToastHeight] = useState(SAVE_FAILURE_TOAST_HEIGHT);
  if (!hasSaveFailed) return null;

  // A screen without focus keeps the space, so that its content does not move in a transition.
  return (
    <View style={{ height: toastHeight + 2 * TOAST_MARGIN }}>
      {isFocused && (
        <PermanentToast>
          <View
            className="w-full px-4"
            onLayout={({ nativeEvent }) => setToastHeight(nativeEvent.layout.height)}
          >
            <SaveFailureToast isInEditor={isInEditor} />
          </View>
        </PermanentToast>
      )}
    </View>
  );
}
