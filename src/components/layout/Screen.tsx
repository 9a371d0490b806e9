import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, type ReactNode } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useWindowBottomDistance } from "@/hooks/useWindowBottomDistance";

import { SaveFailureBar } from "./SaveFailureBar";
import { ToastHost } from "./ToastHost";

interface ScreenProps {
  header: ReactNode;
  /** A bar under the content that stays above the keyboard. */
  footer?: ReactNode;
  /** The height of floating controls at the bottom of the content, which the snackbar must not cover. */
  toastOffset?: number;
  /** The width that the snackbar leaves free on its right, for controls in the same row. */
  toastRightOffset?: number;
  /** Whether the content is a form that can hold unsaved input. */
  isEditor?: boolean;
  children: ReactNode;
}

/** The frame of every full screen: safe areas, header, footer and toasts. */
export function Screen({
  header,
  footer,
  toastOffset = 0,
  toastRightOffset = 0,
  isEditor = false,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  // A modal has no tab bar. The tab bar's height includes the bottom inset.
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const windowBottomDistance = useWindowBottomDistance();

  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: hasTabBar ? 0 : insets.bottom,
      }}
    >
      {header}
      <View className="flex-1">
        {children}
        <ToastHost
          bottom={toastOffset}
          rightOffset={toastRightOffset}
          keyboardOffset={windowBottomDistance + toastOffset}
        />
      </View>
      <KeyboardStickyView offset={{ opened: windowBottomDistance }}>
        <SaveFailureBar isInEditor={isEditor} />
      </KeyboardStickyView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: windowBottomDistance }}>
          <View className="border-t border-divider bg-background px-4 py-3">{footer}</View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
