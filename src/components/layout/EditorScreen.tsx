import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { EditorHeader, type EditorHeaderProps } from "@/components/ui/EditorHeader";

import { Screen } from "./Screen";

/** Space between the caret and the keyboard, enough for the field's error message. */
const CARET_KEYBOARD_OFFSET = 64;

/** A full-screen form whose focused field stays above the keyboard. */
export function EditorScreen({
  children,
  ...headerProps
}: EditorHeaderProps & { children: ReactNode }) {
  return (
    <Screen header={<EditorHeader {...headerProps} />}>
      <KeyboardAwareScrollView
        bottomOffset={CARET_KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
      >
        <View className="gap-4 p-4">{children}</View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
