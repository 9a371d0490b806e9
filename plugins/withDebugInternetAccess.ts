import path from "node:path";

import { AndroidConfig, withDangerousMod, type ConfigPlugin } from "expo/config-plugins";

const DEBUG_BUILD_TYPES = ["debug", "debugOptimized"];
const INTERNET_PERMISSION = "android.permission.INTERNET";

async function addInternetPermission(manifestPath: string): Promise<void> {
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  // A repeated prebuild starts from the manifest of the previous one.
  AndroidConfig.Permissions.removePermissions(document, [INTERNET_PERMISSION]);
  document.manifest["uses-permission"] = [
    ...(document.manifest["uses-permission"] ?? []),
    { $: { "android:name": INTERNET_PERMISSION, "tools:node": "replace" } },
  ];
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, document);
}

/**
 * The main manifest blocks INTERNET. A debug build loads its code from Metro, so the manifests of
 * the debug build types, which take precedence, restore the permission.
 */
const withDebugInternetAccess: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, "app/src");
      for (const buildType of DEBUG_BUILD_TYPES) {
        await addInternetPermission(path.join(sourceDirectory, buildType, "AndroidManifest.xml"));
      }
      return modConfig;
    },
  ]);

export default withDebugInternetAccess;
