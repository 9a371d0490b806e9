import { randomUUID } from "expo-crypto";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import * as SplashScreen from "expo-splash-screen";
import { AccessibilityInfo, Appearance } from "react-native";

import type { SystemService } from "@/types/services";

import { version } from "../../../package.json";

export const systemService: SystemService = {
  appVersion: version,
  createId: randomUUID,
  playLightHaptic() {
    // A phone without a vibrator must not interrupt the gesture.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
  },
  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  hideSplashScreen: SplashScreen.hide,
  applyTheme(theme) {
    Appearance.setColorScheme(theme === "system" ? "auto" : theme);
  },
};
