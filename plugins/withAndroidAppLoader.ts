import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

import { withKotlinSources } from "./nativeSources";

const METADATA_NAME = "org.unimodules.core.AppLoader#react-native-headless";
const METADATA_ATTRIBUTES = {
  "android:name": METADATA_NAME,
  "android:value": "app.purrtide.RetainingAppLoader",
  // The manifest of expo-modules-core declares the same name.
  "tools:replace": "android:value",
};

const withAppLoaderMetadata: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(application, METADATA_NAME);
    application["meta-data"] = [...(application["meta-data"] ?? []), { $: METADATA_ATTRIBUTES }];
    return modConfig;
  });

/** Makes expo-task-manager start JavaScript through android/RetainingAppLoader.kt. */
const withAndroidAppLoader: ConfigPlugin = (config) =>
  withKotlinSources(withAppLoaderMetadata(config), {
    fileNames: ["RetainingAppLoader.kt"],
    insertions: [],
  });

export default withAndroidAppLoader;
