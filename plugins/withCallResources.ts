import { copyFileSync, readFileSync } from "node:fs";
import path from "node:path";

import { type ConfigPlugin, IOSConfig, withXcodeProject } from "expo/config-plugins";

import { CALL_SOUND_FILE_NAMES } from "../src/constants/sounds";
import { type AndroidFiles, withAndroidFiles } from "./androidFiles";

const SOUNDS_DIRECTORY = "assets/sounds/calls";
const SMALL_ICON_PATH = "assets/images/icons/notification-icon.png";
const SOUND_NAMES = Object.values(CALL_SOUND_FILE_NAMES);

// Notifee looks these resources up by name, so the resource shrinker finds no reference to them.
const KEPT_RESOURCES = [
  ...SOUND_NAMES.map((name) => `@raw/${name}`),
  "@drawable/notification_icon",
];
const KEEP_RULE = `<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="${KEPT_RESOURCES.join(",")}" />
`;

function createAndroidFiles(projectRoot: string): AndroidFiles {
  const files: AndroidFiles = {
    // Not keep.xml: the release bundler generates a file of that name, which would replace it.
    "res/raw/purrtide_keep.xml": KEEP_RULE,
    "res/drawable-xxxhdpi/notification_icon.png": readFileSync(
      path.join(projectRoot, SMALL_ICON_PATH),
    ),
  };
  for (const name of SOUND_NAMES) {
    files[`res/raw/${name}.wav`] = readFileSync(
      path.join(projectRoot, SOUNDS_DIRECTORY, `${name}.wav`),
    );
  }
  return files;
}

const withIosSounds: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    const groupName = IOSConfig.XcodeUtils.getProjectName(projectRoot);
    for (const name of SOUND_NAMES) {
      const filepath = `${groupName}/${name}.wav`;
      copyFileSync(
        path.join(projectRoot, SOUNDS_DIRECTORY, `${name}.wav`),
        path.join(platformProjectRoot, filepath),
      );
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        project: modConfig.modResults,
        filepath,
        groupName,
        isBuildFile: true,
      });
    }
    return modConfig;
  });

/** Bundles the notification sounds on both platforms, and Android's small notification icon. */
const withCallResources: ConfigPlugin = (config) =>
  withIosSounds(withAndroidFiles(config, createAndroidFiles));

export default withCallResources;
