import { readFileSync } from "node:fs";
import path from "node:path";

import { CodeGenerator, type ConfigPlugin, IOSConfig, withAppDelegate } from "expo/config-plugins";

const SWIFT_FILE_NAMES = ["FocusFilterIntent.swift", "SessionIntents.swift"];

const withFocusFilterRegistration: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: "    registerFocusFilter()",
      tag: "purrtide-focus-filter",
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "    //",
    }).contents;
    return modConfig;
  });

/** Adds the intents to the app target, because Xcode extracts no intent metadata from a pod. */
const withAppIntents: ConfigPlugin = (config) => {
  for (const fileName of SWIFT_FILE_NAMES) {
    config = IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
      filePath: fileName,
      contents: readFileSync(path.join(__dirname, "ios", fileName), "utf8"),
      overwrite: true,
    });
  }
  return withFocusFilterRegistration(config);
};

export default withAppIntents;
