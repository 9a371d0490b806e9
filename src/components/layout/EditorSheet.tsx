import { useRef, type ComponentRef, type ReactNode } from "react";
import { ScrollView } from "react-native";
import { KeyboardAvoidingView, KeyboardController } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BottomSheet } from "@/components/ui/BottomSheet";
import { EditorHeader, type EditorHeaderProps } from "@/components/ui/EditorHeader";

import { SaveFailureBar } from "./SaveFailureBar";
import { ToastHost } from "./ToastHost";

/**
 * A form in a bottom sheet. It scrolls to its end when the keyboard opens, so a text field must be
 * among its last children.
 */
export function EditorSheet({
  children,
  ...headerProps
}: EditorHeaderProps & { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);

  function scrollToTextField() {
    if (KeyboardController.isVisible()) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1 }}
      >
        <BottomSheet
          header={<EditorHeader shouldFocusTitle {...headerProps} />}
          onDismiss={headerProps.onCancel}
        >
          <ScrollView
            ref={scrollViewRef}
            contentContainerClassName="gap-4 p-4"
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            onLayout={scrollToTextField}
          >
            {children}
          </ScrollView>
          <SaveFailureBar isInEditor />
        </BottomSheet>
      </KeyboardAvoidingView>
      <ToastHost bottom={insets.bottom} keyboardOffset={insets.bottom} />
    </>
  );
}
