import { randomUUID } from "expo-crypto";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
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
  keepScreenAwake() {
    const tag = randomUUID();
    // Android rejects both calls while the app has no activity, which must not fail the task.
    const activation = activateKeepAwakeAsync(tag);
    activation.catch(() => {});
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => {});
  },
  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  hideSplashScreen: SplashScreen.hide,
  applyTheme(theme) {
    Appearance.setColorScheme(theme === "system" ? "auto" : theme);
  },
};
