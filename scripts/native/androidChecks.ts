import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import path from "node:path";

import { LINK_SESSIONS } from "@/src/constants/links";
import { CALL_SOUND_FILE_NAMES } from "@/src/constants/sounds";

import { assertFileContains, assertFilesEqual, type Checks, findCaptures } from "./check";
import { resolveNativeModules } from "./prebuild";

/** Independent of plugins/permissions.ts, so that a permission added by any plugin is noticed. */
const ALLOWED_PERMISSIONS = [
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.FOREGROUND_SERVICE",
  "android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK",
  "android.permission.INTERNET",
  "android.permission.MODIFY_AUDIO_SETTINGS",
  "android.permission.POST_NOTIFICATIONS",
  "android.permission.RECEIVE_BOOT_COMPLETED",
  "android.permission.SCHEDULE_EXACT_ALARM",
  "android.permission.VIBRATE",
  "android.permission.WAKE_LOCK",
  "android.permission.health.WRITE_MINDFULNESS",
  "com.android.vending.BILLING",
];

const REQUESTED_PERMISSION = /<uses-permission android:name="([^"]+)"(?![^>]*tools:node="remove")/g;

export function createAndroidChecks(projectDirectory: string): Checks {
  const main = path.join(projectDirectory, "android/app/src/main");
  const manifest = `${main}/AndroidManifest.xml`;
  const shortcuts = `${main}/res/xml/shortcuts.xml`;
  const gradleProperties = path.join(projectDirectory, "android/gradle.properties");

  return {
    "call sounds are raw resources with a keep rule": () => {
      for (const name of Object.values(CALL_SOUND_FILE_NAMES)) {
        const source = path.join(projectDirectory, `assets/sounds/calls/${name}.wav`);
        assertFilesEqual(`${main}/res/raw/${name}.wav`, source);
        assertFileContains(`${main}/res/raw/purrtide_keep.xml`, `@raw/${name}`);
      }
    },
    "the small icon is a drawable with a keep rule": () => {
      const source = path.join(projectDirectory, "assets/images/icons/notification-icon.png");
      assertFilesEqual(`${main}/res/drawable-xxxhdpi/notification_icon.png`, source);
      assertFileContains(`${main}/res/raw/purrtide_keep.xml`, "@drawable/notification_icon");
    },
    "the manifest requests exactly the allowed permissions": () => {
      assert.deepEqual(findCaptures(manifest, REQUESTED_PERMISSION), ALLOWED_PERMISSIONS);
    },
    "the manifest declares links, playback, the health rationale and no backup": () => {
      assertFileContains(
        manifest,
        '<data android:scheme="purrtide"/>',
        'android:foregroundServiceType="mediaPlayback"',
        "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE",
        'android:allowBackup="false"',
      );
    },
    "the widget has a receiver, a preview and a 30-minute update period": () => {
      assertFileContains(manifest, '<receiver android:name=".widget.ThreeBreaths"');
      assertFileContains(
        `${main}/res/xml/widgetprovider_threebreaths.xml`,
        'android:previewImage="@drawable/threebreaths_preview"',
        'android:updatePeriodMillis="1800000"',
      );
    },
    "the launcher activity has shortcuts and an App Action for each session": () => {
      assertFileContains(manifest, 'android:resource="@xml/shortcuts"/></activity>');
      assertFileContains(
        shortcuts,
        '<capability android:name="actions.intent.OPEN_APP_FEATURE">',
        "purrtide://start?source=voice{&amp;session}",
        "purrtide://start?session=three-breaths&amp;source=shortcut",
        ...LINK_SESSIONS.map((session) => `android:shortcutId="${session}"`),
      );
    },
    "every resource that the shortcuts reference is defined": () => {
      const names = findCaptures(shortcuts, /"@(?:string|array)\/(\w+)"/g);
      assertFileContains(
        `${main}/res/values/shortcuts.xml`,
        ...names.flatMap((name) => [`<string name="${name}">`, `<string-array name="${name}">`]),
      );
    },
    "MainActivity resolves the link of its first and later intents": () => {
      assertFileContains(`${main}/java/app/purrtide/LaunchIntent.kt`, "fun resolveLaunchLink(");
      assertFileContains(
        `${main}/java/app/purrtide/MainActivity.kt`,
        "resolveLaunchLink(intent, isRestored = savedInstanceState != null)",
        "resolveLaunchLink(intent, isRestored = false)",
      );
    },
    "a replayed intent loses its link and its notification": () => {
      assertFileContains(
        `${main}/java/app/purrtide/LaunchIntent.kt`,
        "intent.data = null",
        'intent.removeExtra("notification")',
      );
    },
    "the background task uses the loader that keeps the React host": () => {
      assertFileContains(`${main}/java/app/purrtide/RetainingAppLoader.kt`, "@Keep class");
      assertFileContains(
        manifest,
        `<meta-data android:name="org.unimodules.core.AppLoader#react-native-headless"
          android:value="app.purrtide.RetainingAppLoader" tools:replace="android:value"/>`,
      );
    },
    "MainActivity, not the manifest, restricts the orientation": () => {
      assert.deepEqual(findCaptures(manifest, /screenOrientation="(?!unspecified)(\w+)"/g), []);
      assertFileContains(
        `${main}/java/app/purrtide/Orientation.kt`,
        "fun updateRequestedOrientation(",
      );
      assertFileContains(
        `${main}/java/app/purrtide/MainActivity.kt`,
        "updateRequestedOrientation(this) // @generated end purrtide-launch-orientation",
        "super.onConfigurationChanged(newConfig) updateRequestedOrientation(this)",
      );
    },
    "Gradle has the storage size and Health Connect's minimum SDK": () => {
      assertFileContains(gradleProperties, "AsyncStorage_db_size_in_MB=250", "minSdkVersion=26");
    },
    "Gradle's extra Maven repository contains Notifee's core library": () => {
      const [url = ""] = findCaptures(gradleProperties, /extraMavenRepos=\[\{"url":"([^"]+)"/g);
      const library = path.join(projectDirectory, "android/app", url, "app/notifee/core");
      assert.ok(existsSync(library), `${library} does not exist.`);
    },
    "the local modules are autolinked": () => {
      const modules = resolveNativeModules(projectDirectory, "android");
      assert.match(modules, /app\.purrtide\.billing\.BillingModule/);
      assert.match(modules, /app\.purrtide\.focus\.FocusModule/);
    },
  };
}
