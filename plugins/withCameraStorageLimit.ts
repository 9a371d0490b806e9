import { withAndroidManifest, type ConfigPlugin } from "expo/config-plugins";

const ANDROID_9_API_LEVEL = "28";

/** Limits WRITE_EXTERNAL_STORAGE to Android 9 and earlier, where the camera requires it. */
const withCameraStorageLimit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    for (const { $: attributes } of modConfig.modResults.manifest["uses-permission"] ?? []) {
      if (attributes["android:name"] === "android.permission.WRITE_EXTERNAL_STORAGE") {
        Object.assign(attributes, { "android:maxSdkVersion": ANDROID_9_API_LEVEL });
      }
    }
    return modConfig;
  });

export default withCameraStorageLimit;
