import type { ThemeChoice } from "./applyThemeChoice";

/** global.css maps the attribute to `color-scheme`. */
export function applyThemeChoice(choice: ThemeChoice): void {
  document.documentElement.dataset.theme = choice;
}
