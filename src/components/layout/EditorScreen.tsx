import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { EditorHeader, type EditorHeaderProps } from "@/components/ui/EditorHeader";
import { useAppSelector } from "@/hooks/useStore";
import { selectHasSaveFailed } from "@/redux/slices/sessionSlice";

import { SAVE_FAILURE_TOAST_HEIGHT } from "./SaveFailureBar";
import { Screen } from "./Screen";

/** Space between the caret and the keyboard, enough for the field's error message. */
const CARET_KEYBOARD_OFFSET = 64;

/** A full-screen form whose focused field stays above the keyboard. */
export function EditorScreen({
  children,
  ...headerProps
}: EditorHeaderProps & { children: ReactNode }) {
  const toastHeight = useAppSelector(selectHasSaveFailed) ? SAVE_FAILURE_TOAST_HEIGHT : 0;
  return (
    <Screen isEditor header={<EditorHeader {...headerProps} />}>
      <KeyboardAwareScrollView
        bottomOffset={CARET_KEYBOARD_OFFSET + toastHeight}
        keyboardShouldPersistTaps="handled"
      >
        <View className="gap-4 p-4">{children}</View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
