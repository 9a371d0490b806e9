import { useIsFocused } from "@react-navigation/native";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";

import { useCurrentSnackbar } from "@/context/SnackbarContext";

import { PermanentToast } from "./PermanentToast";
import { SnackbarToast } from "./SnackbarToast";

/** Tall enough for the snackbar at the largest text size. */
const HOST_HEIGHT = 200;

function CurrentSnackbar() {
  const snackbar = useCurrentSnackbar();
  return <View className="w-full px-4">{snackbar && <SnackbarToast snackbar={snackbar} />}</View>;
}

interface ToastHostProps {
  bottom: number;
  rightOffset?: number;
  /** The part of the keyboard's height that lies below the host. */
  keyboardOffset: number;
}

/** Shows the snackbar while its screen has focus. A root toast would be behind an iOS modal. */
export function ToastHost({ bottom, rightOffset = 0, keyboardOffset }: ToastHostProps) {
  const isFocused = useIsFocused();
  const snackbar = useCurrentSnackbar();
  if (!isFocused || !snackbar) return null;

  return (
    <KeyboardStickyView
      offset={{ opened: keyboardOffset }}
      pointerEvents="box-none"
      style={{ position: "absolute", left: 0, right: rightOffset, bottom, height: HOST_HEIGHT }}
    >
      <PermanentToast>
        <CurrentSnackbar />
      </PermanentToast>
    </KeyboardStickyView>
  );
}
