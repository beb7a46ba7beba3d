import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Quarterbeat",
  slug: "quarterbeat-dev",
  scheme: "quarterbeat",
  icon: "../assets/icon.png",
  userInterfaceStyle: "automatic",
  platforms: ["ios", "android", "web"],
  web: { favicon: "../assets/icon.png" },
  extra: { serverUrl: process.env.APP_SERVER_URL },
};

export default config;
