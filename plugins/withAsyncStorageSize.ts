import { AndroidConfig, type ConfigPlugin, withGradleProperties } from "expo/config-plugins";

/** The largest backup that the app accepts takes about 115 MB once imported. */
const DATABASE_SIZE_MB = 250;

/** Raises Android's default limit of 6 MB, which a long history exceeds. */
const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(DATABASE_SIZE_MB),
    );
    return modConfig;
  });

export default withAsyncStorageSize;
