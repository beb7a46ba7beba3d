import { useEffect } from "react";
import { Platform } from "react-native";

import { go, navigationRef } from "./go";

function openSearch(event: KeyboardEvent): void {
  if (event.key !== "k" || !(event.ctrlKey || event.metaKey)) return;
  event.preventDefault();
  if (navigationRef.getCurrentRoute()?.name !== "Search") go("Search");
}

export function useSearchShortcut(): void {
  useEffect(() => {
    if (Platform.OS !== "web") return;
    // In the capture phase, because text fields stop their key events from bubbling.
    window.addEventListener("keydown", openSearch, true);
    return () => window.removeEventListener("keydown", openSearch, true);
  }, []);
}
