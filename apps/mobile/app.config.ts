import type { ConfigContext, ExpoConfig } from "expo/config";

/** Android permissions that Expo's template or a library declares, and that the app does not use. */
const BLOCKED_PERMISSIONS = [
  // The template, expo-file-system and expo-image-picker. The system's pickers need no storage permission.
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  // NetInfo's details of the Wi-Fi network.
  "android.permission.ACCESS_WIFI_STATE",
  // expo-application's install referrer.
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  // expo-notifications' push messages. Reminders are local notifications.
  "android.permission.WAKE_LOCK",
  "com.google.android.c2dm.permission.RECEIVE",
  // expo-notifications' launcher badges.
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

function assertHttpsApiUrl(apiUrl = ""): void {
  if (!apiUrl.startsWith("https://") || !URL.canParse(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL="${apiUrl}" must be an https address in a release build`);
  }
}

/** Extends app.json. Expo sets NODE_ENV to "production" when it builds or bundles a release. */
export default function buildConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  if (process.env.NODE_ENV === "production") {
    assertHttpsApiUrl(process.env.EXPO_PUBLIC_API_URL);
  }
  return { ...config, android: { ...config.android, blockedPermissions: BLOCKED_PERMISSIONS } };
}
