import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";
import { PALETTES } from "./src/lib/theme/palettes.ts";

const APPLICATION_ID = "app.kithmap.mobile";

const config: ExpoConfig = {
  name: "Kithmap",
  slug: "kithmap",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  primaryColor: PALETTES.dark.buttonBackground,
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    icon: {
      light: "./assets/icon.png",
      dark: "./assets/icon-dark.png",
      tinted: "./assets/icon-tinted.png",
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon-monochrome.png",
      backgroundColor: PALETTES.dark.background,
    },
    allowBackup: false,
    // Expo's template or a library declares each of these, and the app uses none.
    blockedPermissions: [
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.INTERNET",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    [
      "expo-contacts",
      {
        contactsPermission:
          "Kithmap lists your contacts so that you can choose who to add. They stay on this phone.",
        writeContactsAndroid: false,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission:
          "Kithmap uses the camera when you take a photo of someone. It stays on this phone.",
        photosPermission:
          "Kithmap adds the photos that you choose to a person. They stay on this phone.",
        microphonePermission: false,
      },
    ],
    // The navigation bar takes the style that ThemeProvider sets only without the contrast scrim.
    ["expo-navigation-bar", { enforceContrast: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 160,
        backgroundColor: PALETTES.light.background,
        dark: { backgroundColor: PALETTES.dark.background },
      },
    ],
    "./plugins/withCameraStorageLimit.ts",
    "./plugins/withDataExtractionRules.ts",
    "./plugins/withDebugInternetAccess.ts",
    "./plugins/withICloudBackupExclusion.ts",
    "./plugins/withLeftToRightLayout.ts",
  ],
};

export default config;
