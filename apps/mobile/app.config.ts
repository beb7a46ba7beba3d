import { join } from "node:path";

import type { ExpoConfig } from "expo/config";

import firebaseFiles from "./firebaseFiles";

const ACCENT = "#4338ca";
const PICKER_ACCENT = { light: ACCENT, dark: "#a5b4fc" };
const asset = (name: string): string => join(__dirname, "assets", name);

const {
  APP_ID = "app.quarterbeat",
  APP_SERVER_URL,
  APP_BUILD_NUMBER = "1",
  APP_OPENS_WEB_LINKS,
} = process.env;
const server = APP_SERVER_URL ? new URL(APP_SERVER_URL) : undefined;
const linkHosts = server && APP_OPENS_WEB_LINKS ? [server.hostname] : [];

/** The screens that mail links to. Other paths, such as an unsubscribe link, must stay in the browser. */
const LINKED_PATH_PREFIXES = [
  "/dashboard",
  "/feed",
  "/inbox",
  "/items",
  "/join",
  "/kpis",
  "/okrs",
  "/one-on-ones",
  "/people",
  "/projects",
  "/report",
  "/settings",
  "/team",
  "/week",
];

const crashlytics: ExpoConfig["plugins"] =
  firebaseFiles.ios || firebaseFiles.android
    ? [
        "@react-native-firebase/app",
        "@react-native-firebase/crashlytics",
        ["expo-build-properties", { ios: { useFrameworks: "dynamic" } }],
      ]
    : [];

const config: ExpoConfig = {
  name: "Quarterbeat",
  slug: "quarterbeat",
  scheme: "quarterbeat",
  version: "1.0.0",
  icon: asset("icon.png"),
  primaryColor: ACCENT,
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: APP_BUILD_NUMBER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    googleServicesFile: firebaseFiles.ios,
    associatedDomains: linkHosts.length > 0 ? linkHosts.map((host) => `applinks:${host}`) : undefined,
  },
  android: {
    package: APP_ID,
    versionCode: Number(APP_BUILD_NUMBER),
    adaptiveIcon: { foregroundImage: asset("beats.png"), backgroundColor: ACCENT },
    // A backup would copy a company's stored reads to the person's own cloud account.
    allowBackup: false,
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
    googleServicesFile: firebaseFiles.android,
    intentFilters: linkHosts.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: LINKED_PATH_PREFIXES.map((pathPrefix) => ({ scheme: "https", host, pathPrefix })),
    })),
  },
  web: { output: "single", themeColor: ACCENT },
  plugins: [
    ["expo-secure-store", { faceIDPermission: false }],
    "expo-font",
    ["expo-splash-screen", { image: asset("beats.png"), imageWidth: 200, backgroundColor: ACCENT }],
    ["expo-notifications", { icon: asset("beats.png"), color: ACCENT, defaultChannel: "default" }],
    ["@react-native-community/datetimepicker", { android: { datePicker: { colorAccent: PICKER_ACCENT } } }],
    ...crashlytics,
  ],
  extra: { serverUrl: server?.origin ?? "" },
};

export default config;
