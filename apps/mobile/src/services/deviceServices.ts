import Constants from "expo-constants";
import { Platform } from "react-native";

import type { Services } from "./services";

export const deviceServices: Services = {
  serverUrl: Platform.OS === "web" ? "" : (Constants.expoConfig?.extra?.serverUrl ?? ""),
};
