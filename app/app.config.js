const { ios: usageDescriptions } = require("./assets/locales/en.json");
const { version } = require("./package.json");

const APPLICATION_ID = "app.coldre";
const BUILD_NUMBER = 1;

/** Declared by Expo's template or by a library, and never used. */
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.DOWNLOAD_WITHOUT_NOTIFICATION",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.READ_MEDIA_IMAGES",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "com.google.android.c2dm.permission.RECEIVE",
];

/** The address is compiled into the app, so a release must not be built without it. */
function validateUrl(variableName, url) {
  const isRelease = process.env.NODE_ENV === "production";
  if ((url || isRelease) && !/^https:\/\/[^/\s]+/.test(url ?? "")) {
    throw new Error(
      `${variableName} must be an https:// address, not "${url ?? ""}"`,
    );
  }
  return url;
}

module.exports = {
  name: "Coldre",
  slug: "coldre",
  scheme: "coldre",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: {
    en: "./assets/locales/en.json",
    "pt-BR": "./assets/locales/pt-BR.json",
  },
  extra: {
    apiUrl: validateUrl("API_URL", process.env.API_URL)?.replace(/\/+$/, ""),
    legalUrls: {
      terms: validateUrl("TERMS_URL", process.env.TERMS_URL),
      privacy: validateUrl("PRIVACY_URL", process.env.PRIVACY_URL),
    },
  },
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      backgroundImage: "./assets/adaptive-background.png",
      foregroundImage: "./assets/adaptive-foreground.png",
      monochromeImage: "./assets/adaptive-foreground.png",
    },
  },
  plugins: [
    "expo-background-task",
    [
      "expo-build-properties",
      {
        android: {
          // The notification adapter relies on channels.
          minSdkVersion: 26,
          usesCleartextTraffic: false,
          // react-native-pdf ships its own copy of this library.
          packagingOptions: { pickFirst: ["**/libc++_shared.so"] },
        },
      },
    ],
    ["expo-dev-client", { addGeneratedScheme: false }],
    "expo-iap",
    [
      "expo-image-picker",
      {
        photosPermission: usageDescriptions.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ["expo-localization", { supportedLocales: ["en", "pt-BR"] }],
    [
      "expo-notifications",
      {
        icon: "./assets/notification-icon.png",
        color: "#7c3aed",
        enableRemoteNotifications: false,
      },
    ],
    [
      "expo-secure-store",
      { faceIDPermission: usageDescriptions.NSFaceIDUsageDescription },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 112,
        backgroundColor: "#f8fafc",
        dark: { backgroundColor: "#0f172a" },
      },
    ],
    ["expo-sqlite", { useSQLCipher: true }],
    "react-native-quick-crypto",
  ],
};
