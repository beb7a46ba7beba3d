import { Appearance } from "react-native";

export type ThemeChoice = "system" | "light" | "dark";

export function applyThemeChoice(choice: ThemeChoice): void {
  Appearance.setColorScheme(choice === "system" ? "unspecified" : choice);
}
