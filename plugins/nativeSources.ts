import { readFileSync } from "node:fs";
import path from "node:path";

import {
  CodeGenerator,
  type ConfigPlugin,
  IOSConfig,
  withAppDelegate,
  withMainActivity,
} from "expo/config-plugins";

import { withAndroidFiles } from "./androidFiles";

interface NativeSources {
  /** Files of plugins/android or plugins/ios, which are compiled with the app. */
  fileNames: string[];
  /** Each `newSrc` is inserted above the line that matches `anchor`. */
  insertions: { tag: string; anchor: RegExp; newSrc: string }[];
}

function readSource(platform: "android" | "ios", fileName: string): string {
  return readFileSync(path.join(__dirname, platform, fileName), "utf8");
}

function insertCode(contents: string, insertions: NativeSources["insertions"]): string {
  return insertions.reduce(
    (src, insertion) =>
      CodeGenerator.mergeContents({ ...insertion, src, offset: 0, comment: "//" }).contents,
    contents,
  );
}

/** Adds Kotlin files to the app's package and the calls to them to MainActivity. */
export const withKotlinSources: ConfigPlugin<NativeSources> = (config, sources) => {
  for (const fileName of sources.fileNames) {
    config = withAndroidFiles(config, () => ({
      [`java/app/purrtide/${fileName}`]: readSource("android", fileName),
    }));
  }
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = insertCode(modConfig.modResults.contents, sources.insertions);
    return modConfig;
  });
};

/** Adds Swift files to the app target and the calls to them to AppDelegate. */
export const withSwiftSources: ConfigPlugin<NativeSources> = (config, sources) => {
  for (const fileName of sources.fileNames) {
    config = IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
      filePath: fileName,
      contents: readSource("ios", fileName),
      overwrite: true,
    });
  }
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = insertCode(modConfig.modResults.contents, sources.insertions);
    return modConfig;
  });
};
