import { readFileSync } from "node:fs";
import path from "node:path";

import { CodeGenerator, type ConfigPlugin, withMainActivity } from "expo/config-plugins";

import { type AndroidFiles, withAndroidFiles } from "./androidFiles";

const INSERTIONS = [
  {
    tag: "purrtide-launch-intent",
    anchor: /super\.onCreate\(null\)/,
    newSrc: "    resolveLaunchLink(intent, isRestored = savedInstanceState != null)",
  },
  {
    tag: "purrtide-new-intent",
    anchor: /override fun onCreate\(/,
    newSrc: `  override fun onNewIntent(intent: android.content.Intent) {
    resolveLaunchLink(intent, isRestored = false)
    super.onNewIntent(intent)
  }`,
  },
];

function createAndroidFiles(): AndroidFiles {
  const source = readFileSync(path.join(__dirname, "android/LaunchIntent.kt"));
  return { "java/app/purrtide/LaunchIntent.kt": source };
}

/** Passes each of MainActivity's intents through android/LaunchIntent.kt. */
const withAndroidLaunchIntent: ConfigPlugin = (config) =>
  withMainActivity(withAndroidFiles(config, createAndroidFiles), (modConfig) => {
    for (const insertion of INSERTIONS) {
      modConfig.modResults.contents = CodeGenerator.mergeContents({
        ...insertion,
        src: modConfig.modResults.contents,
        offset: 0,
        comment: "//",
      }).contents;
    }
    return modConfig;
  });

export default withAndroidLaunchIntent;
