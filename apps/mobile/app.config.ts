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

/** The system's document viewer offers to save a photo, which crashes an app with no text for adding to the library. */
const IOS_PERMISSION_TEXTS = {
  "pt-BR": {
    NSCameraUsageDescription: "O Cotalume usa a câmera para fotografar os documentos do cliente em uma venda.",
    NSFaceIDUsageDescription: "O Cotalume usa o Face ID para desbloquear a sua conta.",
    NSPhotoLibraryAddUsageDescription: "O Cotalume salva a foto de um documento na galeria quando você pede.",
    NSPhotoLibraryUsageDescription:
      "O Cotalume usa as fotos que você escolher como documentos do cliente em uma venda.",
  },
  en: {
    NSCameraUsageDescription: "Cotalume uses the camera to photograph the client's documents in a sale.",
    NSFaceIDUsageDescription: "Cotalume uses Face ID to unlock your account.",
    NSPhotoLibraryAddUsageDescription: "Cotalume saves the photo of a document to your library when you ask.",
    NSPhotoLibraryUsageDescription: "Cotalume uses the photos that you choose as the client's documents in a sale.",
  },
};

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
  return {
    ...config,
    android: { ...config.android, blockedPermissions: BLOCKED_PERMISSIONS },
    ios: { ...config.ios, infoPlist: { ...config.ios?.infoPlist, ...IOS_PERMISSION_TEXTS["pt-BR"] } },
    locales: { "pt-BR": { ios: IOS_PERMISSION_TEXTS["pt-BR"] }, en: { ios: IOS_PERMISSION_TEXTS.en } },
  };
}
