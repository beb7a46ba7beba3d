import { join } from "node:path";

import type { ExpoConfig } from "expo/config";

const asset = (name: string): string => join(__dirname, "assets", name);
const appId = process.env.APP_ID ?? "app.quarterbeat";

const config: ExpoConfig = {
  name: "Quarterbeat",
  slug: "quarterbeat",
  scheme: "quarterbeat",
  version: "1.0.0",
  icon: asset("icon.png"),
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: appId, supportsTablet: true },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: asset("beats.png"), backgroundColor: "#4338ca" },
  },
  web: { output: "single", themeColor: "#4338ca" },
  plugins: [
    "expo-secure-store",
    "expo-font",
    ["expo-splash-screen", { image: asset("beats.png"), imageWidth: 200, backgroundColor: "#4338ca" }],
  ],
  extra: { serverUrl: process.env.APP_SERVER_URL ?? "" },
};

export default config;
