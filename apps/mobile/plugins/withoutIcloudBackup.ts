import {
  CodeGenerator,
  type ConfigPlugin,
  withAppDelegate,
} from "expo/config-plugins";

// Documents/SQLite is expo-sqlite's default directory. The flag covers every file in it.
const EXCLUDE_RECORDS = `    do {
      var records = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: records, withIntermediateDirectories: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try records.setResourceValues(values)
    } catch {
      NSLog("Could not exclude the records from backup: %@", error.localizedDescription)
    }`;

const withoutIcloudBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_RECORDS,
      tag: "without-icloud-backup",
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "    //",
    }).contents;
    return mod;
  });

export default withoutIcloudBackup;
