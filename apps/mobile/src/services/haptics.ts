import { selectionAsync } from "expo-haptics";
import { Platform } from "react-native";

export function confirmByTouch(): void {
  if (Platform.OS !== "web") selectionAsync();
}
