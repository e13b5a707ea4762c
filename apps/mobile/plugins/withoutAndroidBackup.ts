import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from "expo/config-plugins";

const RULES_NAME = "data_extraction_rules";
const DOMAINS = ["root", "file", "database", "sharedpref", "external"];

const everything = {
  exclude: DOMAINS.map((domain) => ({ $: { domain, path: "." } })),
};

// From Android 12, allowBackup="false" no longer stops a device-to-device transfer.
const withoutAndroidBackup: ConfigPlugin = (config) => {
  const withRulesFile = withDangerousMod(config, [
    "android",
    async (mod) => {
      await XML.writeXMLAsync({
        path: `${mod.modRequest.platformProjectRoot}/app/src/main/res/xml/${RULES_NAME}.xml`,
        xml: {
          "data-extraction-rules": {
            "cloud-backup": everything,
            "device-transfer": everything,
          },
        },
      });
      return mod;
    },
  ]);
  return withAndroidManifest(withRulesFile, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults,
    );
    application.$["android:dataExtractionRules"] = `@xml/${RULES_NAME}`;
    return mod;
  });
};

export default withoutAndroidBackup;
