import { CodeGenerator, withAppDelegate, type ConfigPlugin } from "expo/config-plugins";

const EXCLUSION_SOURCE = `    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(resourceValues)`;

/** Excludes Documents, which holds the database and the photos, from backups at every launch. */
const withICloudBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    // mergeContents throws when a new Expo template lacks the anchor.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: "icloud-backup-exclusion",
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: "//",
    }).contents;
    return modConfig;
  });

export default withICloudBackupExclusion;
