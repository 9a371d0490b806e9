import path from "node:path";

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from "expo/config-plugins";

const RESOURCE_NAME = "xml/data_extraction_rules";
const STORAGE_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

const withRulesResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const rules = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: "." } })) };
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, `app/src/main/res/${RESOURCE_NAME}.xml`),
        xml: { "data-extraction-rules": { "cloud-backup": rules, "device-transfer": rules } },
      });
      return modConfig;
    },
  ]);

/** From Android 12, `allowBackup: false` no longer stops a device-to-device transfer. These rules do. */
const withDataExtractionRules: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesResource(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = `@${RESOURCE_NAME}`;
    return modConfig;
  });

export default withDataExtractionRules;
