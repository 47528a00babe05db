export const ANDROID_PERMISSIONS = [
  // Calls
  "android.permission.POST_NOTIFICATIONS",
  "android.permission.SCHEDULE_EXACT_ALARM",
  "android.permission.RECEIVE_BOOT_COMPLETED",
  "android.permission.WAKE_LOCK",
  // Sessions
  "android.permission.FOREGROUND_SERVICE",
  "android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK",
  "android.permission.MODIFY_AUDIO_SETTINGS",
  "android.permission.VIBRATE",
  // Sync, statistics and purchases
  "android.permission.INTERNET",
  "android.permission.ACCESS_NETWORK_STATE",
  "com.android.vending.BILLING",
  // Mindful minutes
  "android.permission.health.WRITE_MINDFULNESS",
];

/** Expo's template and the libraries declare these for features that the app does not use. */
export const BLOCKED_ANDROID_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS",
  "android.permission.FOREGROUND_SERVICE_DATA_SYNC",
  "android.permission.USE_FULL_SCREEN_INTENT",
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
];
