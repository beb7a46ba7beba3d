import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect } from "react";
import { Appearance } from "react-native";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { applyThemeChoice, type ThemeChoice } from "./applyThemeChoice";
import palettes from "./palettes.json";

export type Colour = keyof typeof palettes.light;
type Scheme = "light" | "dark";
/** Colour by meaning: accent for plans, good for progress, warn for at risk, bad for problems. */
export type Tone = "neutral" | "accent" | "good" | "warn" | "bad";

export const TONES: Record<Tone, { colour: Colour; text: string; fill: string; tint: string }> = {
  neutral: { colour: "muted", text: "text-muted", fill: "bg-track", tint: "bg-wash" },
  accent: { colour: "accent", text: "text-accent", fill: "bg-accent-fill", tint: "bg-accent-tint" },
  good: { colour: "good", text: "text-good", fill: "bg-good-fill", tint: "bg-good-tint" },
  warn: { colour: "warn", text: "text-warn", fill: "bg-warn-fill", tint: "bg-warn-tint" },
  bad: { colour: "bad", text: "text-bad", fill: "bg-bad-fill", tint: "bg-bad-tint" },
};

export const useThemeChoice = create(
  persist<{ choice: ThemeChoice }>(() => ({ choice: "system" }), {
    name: "theme",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

// One subscription for the whole app. react-native-web's `useColorScheme` keeps a copy of the scheme in
// each component, and the copies diverge when components mount during a change.
const useSystemScheme = create<Scheme>(() => (Appearance.getColorScheme() === "dark" ? "dark" : "light"));
Appearance.addChangeListener(({ colorScheme }) =>
  useSystemScheme.setState(colorScheme === "dark" ? "dark" : "light"),
);

export function useScheme(): Scheme {
  const systemScheme = useSystemScheme();
  const { choice } = useThemeChoice();
  return choice === "system" ? systemScheme : choice;
}

/** Applies the theme choice to what the system draws: the keyboard, pickers, scrollbars and system bars. */
export function useNativeAppearance(): void {
  const { choice } = useThemeChoice();
  useEffect(() => applyThemeChoice(choice), [choice]);
}

/** For what takes a colour and no class, such as a chart. */
export function usePalette(): Record<Colour, string> {
  return palettes[useScheme()];
}
