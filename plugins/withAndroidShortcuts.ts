import { AndroidConfig, type ConfigPlugin, withAndroidManifest, XML } from "expo/config-plugins";

import { LINK_SESSIONS, type LinkSession, START_LINK_BASE } from "../src/constants/links";
import { QUICK_PRESETS } from "../src/constants/quickPresets";
import { createStartLink } from "../src/lib/links/createStartLink";
import { withAndroidFiles } from "./androidFiles";

const CAPABILITY = "actions.intent.OPEN_APP_FEATURE";
const METADATA_NAME = "android.app.shortcuts";

const SESSION_LABELS: Record<LinkSession, string> = {
  "three-breaths": "Three breaths",
  "before-a-call": QUICK_PRESETS.beforeCall.title,
  "cant-sleep": QUICK_PRESETS.cantSleep.title,
  "screen-break": QUICK_PRESETS.screenBreak.title,
  "between-tasks": QUICK_PRESETS.betweenTasks.title,
  "wind-down": "Wind down",
};

/** Launchers show at most four shortcuts. */
const LAUNCHER_SESSIONS: LinkSession[] = [
  "three-breaths",
  "before-a-call",
  "cant-sleep",
  "wind-down",
];

function getResourceName(session: LinkSession): string {
  return `shortcut_${session.replaceAll("-", "_")}`;
}

function createIntentAttributes(packageName: string): Record<string, string> {
  return {
    "android:action": "android.intent.action.VIEW",
    "android:targetPackage": packageName,
    "android:targetClass": `${packageName}.MainActivity`,
  };
}

function createLauncherShortcut(session: LinkSession, packageName: string): XML.XMLObject {
  const link = createStartLink(session, "shortcut");
  return {
    $: {
      "android:shortcutId": `launcher-${session}`,
      "android:shortcutShortLabel": `@string/${getResourceName(session)}`,
      "android:icon": "@mipmap/ic_launcher",
    },
    intent: { $: { ...createIntentAttributes(packageName), "android:data": link } },
  };
}

/** Assistant matches the spoken name and substitutes `shortcutId` in the capability's URL. */
function createVoiceInventoryItem(session: LinkSession): XML.XMLObject {
  const resourceName = getResourceName(session);
  return {
    $: { "android:shortcutId": session, "android:shortcutShortLabel": `@string/${resourceName}` },
    "capability-binding": {
      $: { "android:key": CAPABILITY },
      "parameter-binding": {
        $: { "android:key": "feature", "android:value": `@array/${resourceName}` },
      },
    },
  };
}

function createShortcutsXml(packageName: string): string {
  return XML.format({
    shortcuts: {
      $: { "xmlns:android": "http://schemas.android.com/apk/res/android" },
      capability: {
        $: { "android:name": CAPABILITY },
        intent: {
          $: createIntentAttributes(packageName),
          "url-template": { $: { "android:value": `${START_LINK_BASE}?source=voice{&session}` } },
          parameter: { $: { "android:name": "feature", "android:key": "session" } },
        },
      },
      shortcut: [
        ...LAUNCHER_SESSIONS.map((session) => createLauncherShortcut(session, packageName)),
        ...LINK_SESSIONS.map(createVoiceInventoryItem),
      ],
    },
  });
}

function createLabelsXml(): string {
  return XML.format({
    resources: {
      string: LINK_SESSIONS.map((session) => ({
        $: { name: getResourceName(session) },
        _: SESSION_LABELS[session],
      })),
      // `XML.format` escapes strings but not array items.
      "string-array": LINK_SESSIONS.map((session) => ({
        $: { name: getResourceName(session) },
        item: XML.escapeAndroidString(SESSION_LABELS[session]),
      })),
    },
  });
}

const withShortcutsMetadata: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    // Expo's manifest type has no meta-data on an activity.
    Object.assign(activity, {
      "meta-data": [{ $: { "android:name": METADATA_NAME, "android:resource": "@xml/shortcuts" } }],
    });
    return modConfig;
  });

/** Declares the launcher shortcuts and the App Actions that Google Assistant uses. */
const withAndroidShortcuts: ConfigPlugin = (config) => {
  const packageName = AndroidConfig.Package.getPackage(config);
  if (packageName === null) {
    throw new Error("withAndroidShortcuts requires android.package in the app config.");
  }
  return withAndroidFiles(withShortcutsMetadata(config), () => ({
    "res/xml/shortcuts.xml": createShortcutsXml(packageName),
    "res/values/shortcuts.xml": createLabelsXml(),
  }));
};

export default withAndroidShortcuts;
