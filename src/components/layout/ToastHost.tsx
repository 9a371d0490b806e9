import { useIsFocused } from "@react-navigation/native";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";
import ToastContainer from "react-native-toast-notifications";

import { useCurrentSnackbar } from "@/context/SnackbarContext";
import { useAppSelector } from "@/hooks/useStore";
import { selectHasSaveFailed } from "@/redux/slices/sessionSlice";

import { SaveFailureToast } from "./SaveFailureToast";
import { SnackbarToast } from "./SnackbarToast";

/** Tall enough for both toasts at the largest text size. */
const HOST_HEIGHT = 280;

function CurrentToasts() {
  const snackbar = useCurrentSnackbar();
  const hasSaveFailed = useAppSelector(selectHasSaveFailed);
  return (
    <View className="w-full gap-2 px-4">
      {snackbar && <SnackbarToast snackbar={snackbar} />}
      {hasSaveFailed && <SaveFailureToast />}
    </View>
  );
}

/** The container shows one toast while it is mounted. `renderToast` replaces the empty message. */
function showPermanentToast(container: ToastContainer | null): void {
  container?.show("");
}

interface ToastHostProps {
  bottom: number;
  /** The part of the keyboard's height that lies below the host. */
  keyboardOffset: number;
}

/** Shows the toasts while its screen has focus. A root toast would be behind an iOS modal. */
export function ToastHost({ bottom, keyboardOffset }: ToastHostProps) {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const snackbar = useCurrentSnackbar();
  const hasSaveFailed = useAppSelector(selectHasSaveFailed);
  if (!isFocused || !(snackbar || hasSaveFailed)) return null;

  return (
    <KeyboardStickyView
      offset={{ opened: keyboardOffset }}
      pointerEvents="box-none"
      style={{ position: "absolute", left: 0, right: 0, bottom, height: HOST_HEIGHT }}
    >
      <ToastContainer
        ref={showPermanentToast}
        duration={0}
        animationDuration={isMotionReduced ? 0 : undefined}
        swipeEnabled={false}
        renderToast={() => <CurrentToasts />}
      />
    </KeyboardStickyView>
  );
}
