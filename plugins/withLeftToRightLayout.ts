import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from "expo/config-plugins";

/**
 * Under a right-to-left system language, React Native on Android swaps `left` and `right` in every
 * style. That would mirror the canvas's nodes, but neither its SVG edges nor its hit testing.
 */
const withLeftToRightLayout: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:supportsRtl"] = "false";
    return modConfig;
  });

export default withLeftToRightLayout;
