import assert from "node:assert/strict";
import path from "node:path";

import { IOSConfig } from "expo/config-plugins";

import { LINK_SESSIONS, LINK_SOURCES, START_LINK_BASE } from "@/src/constants/links";
import { CALL_SOUND_FILE_NAMES } from "@/src/constants/sounds";

import { assertFileContains, assertFilesEqual, type Checks, findCaptures } from "./check";
import { resolveNativeModules } from "./prebuild";

const APP_GROUP = "<string>group.app.purrtide</string>";

/** An object id in project.pbxproj with the name that follows it. */
interface Reference {
  value: string;
  comment: string;
}

function assertTargetBuilds(
  projectDirectory: string,
  targetName: string,
  phaseName: "Sources" | "Resources" | "Embed Foundation Extensions",
  fileNames: string[],
): void {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
  const [, target] = IOSConfig.Target.findNativeTargetByName(project, targetName);
  const phases: Reference[] = target.buildPhases;
  const phaseId = phases.find(({ comment }) => comment === phaseName)?.value ?? "";
  const sections: Record<string, { files: Reference[] }>[] = Object.values(
    project.hash.project.objects,
  );
  const files = sections.flatMap((section) => section[phaseId]?.files ?? []);
  for (const fileName of fileNames) {
    const isListed = files.some(({ comment }) => comment.startsWith(`${fileName} in `));
    assert.ok(isListed, `The phase "${phaseName}" of ${targetName} lacks ${fileName}.`);
  }
}

export function createIosChecks(projectDirectory: string): Checks {
  const app = path.join(projectDirectory, "ios/Purrtide");
  const widgets = path.join(projectDirectory, "ios/ExpoWidgetsTarget");

  return {
    "call sounds are resources of the app target": () => {
      const fileNames = Object.values(CALL_SOUND_FILE_NAMES).map((name) => `${name}.wav`);
      assertTargetBuilds(projectDirectory, "Purrtide", "Resources", fileNames);
      for (const fileName of fileNames) {
        const source = path.join(projectDirectory, "assets/sounds/calls", fileName);
        assertFilesEqual(`${app}/${fileName}`, source);
      }
    },
    "the intents are sources of the app target": () => {
      const fileNames = ["SessionIntents.swift", "FocusFilterIntent.swift"];
      assertTargetBuilds(projectDirectory, "Purrtide", "Sources", fileNames);
      assertFileContains(`${app}/AppDelegate.swift`, "registerFocusFilter()");
    },
    "the intents use the sessions and sources that the link parser accepts": () => {
      const intents = `${app}/SessionIntents.swift`;
      const intentSources = LINK_SOURCES.filter((source) => source !== "widget");
      assertFileContains(intents, `"${START_LINK_BASE}?session=`);
      assert.deepEqual(findCaptures(intents, /case \w+ = "(.+)"/g), [...LINK_SESSIONS].sort());
      assert.deepEqual(findCaptures(intents, /source: "(\w+)"/g), intentSources.sort());
    },
    "the app embeds the widget target": () => {
      assertTargetBuilds(projectDirectory, "ExpoWidgetsTarget", "Sources", ["ThreeBreaths.swift"]);
      assertTargetBuilds(projectDirectory, "Purrtide", "Embed Foundation Extensions", [
        "ExpoWidgetsTarget.appex",
      ]);
    },
    "the widget target has Home Screen and Lock Screen families and the Live Activity": () => {
      assertFileContains(
        `${widgets}/ThreeBreaths.swift`,
        "[.systemSmall, .systemMedium, .accessoryCircular, .accessoryRectangular]",
      );
      assertFileContains(`${widgets}/index.swift`, "WidgetLiveActivity()");
      assertFileContains(`${app}/Info.plist`, "<key>NSSupportsLiveActivities</key><true/>");
    },
    "the entitlements are HealthKit, the App Group and the push key of expo-widgets": () => {
      assert.deepEqual(findCaptures(`${app}/Purrtide.entitlements`, /<key>(.+)<\/key>/g), [
        "aps-environment",
        "com.apple.developer.healthkit",
        "com.apple.security.application-groups",
      ]);
      assertFileContains(`${app}/Purrtide.entitlements`, APP_GROUP);
      assertFileContains(`${widgets}/ExpoWidgetsTarget.entitlements`, APP_GROUP);
    },
    "the only permission prompts are for health and the development launcher": () => {
      assert.deepEqual(findCaptures(`${app}/Info.plist`, /<key>(\w+)UsageDescription</g), [
        "NSHealthShare",
        "NSHealthUpdate",
        // expo-dev-launcher removes this key from release builds.
        "NSLocalNetwork",
      ]);
    },
    "Info.plist declares links, background modes and split view": () => {
      assertFileContains(
        `${app}/Info.plist`,
        "<string>purrtide</string>",
        "<string>audio</string>",
        "<string>processing</string>",
        "<string>com.expo.modules.backgroundtask.processing</string>",
        "<key>UIRequiresFullScreen</key><false/>",
      );
    },
    "iPhones are locked to portrait and iPads rotate": () => {
      assertFileContains(
        `${app}/Info.plist`,
        `<key>UISupportedInterfaceOrientations</key>
        <array><string>UIInterfaceOrientationPortrait</string></array>`,
        `<key>UISupportedInterfaceOrientations~ipad</key>
        <array>
          <string>UIInterfaceOrientationPortrait</string>
          <string>UIInterfaceOrientationPortraitUpsideDown</string>
          <string>UIInterfaceOrientationLandscapeLeft</string>
          <string>UIInterfaceOrientationLandscapeRight</string>
        </array>`,
      );
    },
    "the app uses the scene life cycle": () => {
      assertFileContains(`${app}/Info.plist`, "<string>EXExpoAppSceneDelegate</string>");
      assertFileContains(`${app}/AppDelegate.swift`, "ExpoReactNativeFactoryProvider");
    },
    "a launch without a scene starts JavaScript": () => {
      assertTargetBuilds(projectDirectory, "Purrtide", "Sources", ["BackgroundLaunch.swift"]);
      assertFileContains(`${app}/AppDelegate.swift`, "startJavaScriptUnlessSceneConnects(");
    },
    "the debug and release configurations link ActivityKit and WidgetKit weakly": () => {
      const frameworks = findCaptures(`${app}.xcodeproj/project.pbxproj`, /-weak_framework (\w+)/g);
      assert.deepEqual(frameworks, ["ActivityKit", "ActivityKit", "WidgetKit", "WidgetKit"]);
    },
    "the local modules are autolinked": () => {
      const modules = resolveNativeModules(projectDirectory, "apple");
      assert.match(modules, /"PurrtideBilling"/);
      assert.match(modules, /"PurrtideFocus"/);
    },
  };
}
